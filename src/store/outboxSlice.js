import {createSlice} from '@reduxjs/toolkit';
import {endSession} from './sessionSlice';

const initialState = {
  draftsByConversationId: {},
  // Messages that the server has not confirmed, newest first.
  unsentMessages: [],
};

/** Chat text that exists only on this phone. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    setMessageDraft(state, {payload: {conversationId, text}}) {
      if (text === '') {
        delete state.draftsByConversationId[conversationId];
      } else {
        state.draftsByConversationId[conversationId] = text;
      }
    },
    addUnsentMessage(state, {payload: message}) {
      state.unsentMessages.unshift(message);
      delete state.draftsByConversationId[message.conversationId];
    },
    removeUnsentMessage(state, {payload: messageId}) {
      state.unsentMessages = state.unsentMessages.filter(
        message => message.id !== messageId,
      );
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
  selectors: {
    selectMessageDraft: (state, conversationId) =>
      state.draftsByConversationId[conversationId] ?? '',
    selectUnsentMessages: state => state.unsentMessages,
  },
});

export const {setMessageDraft, addUnsentMessage, removeUnsentMessage} =
  outboxSlice.actions;
export const {selectMessageDraft, selectUnsentMessages} = outboxSlice.selectors;
