import {createSlice} from '@reduxjs/toolkit';
import {endSession, selectUserId} from './sessionSlice';

const CONVERSATION_PAGE_SIZE = 50;

const initialState = {
  // undefined until the first snapshot.
  conversations: undefined,
  maxCount: CONVERSATION_PAGE_SIZE,
  hasNextPage: false,
  isFetching: true,
  error: undefined,
  attemptId: 0,
  openConversationId: null,
  // The latest running attempt of each message that is being sent.
  attemptIdsByMessageId: {},
};

/** The chat state that lasts until the app closes; outboxSlice holds what is stored. */
export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    setConversations(state, {payload: conversations}) {
      state.conversations = conversations;
      state.hasNextPage = conversations.length === state.maxCount;
      state.isFetching = false;
      state.error = undefined;
    },
    setConversationsError(state, {payload: error}) {
      state.isFetching = false;
      state.error = error;
    },
    refetchConversations(state) {
      state.attemptId += 1;
      state.isFetching = true;
      state.error = undefined;
    },
    loadMoreConversations(state) {
      if (state.hasNextPage && !state.isFetching) {
        state.maxCount += CONVERSATION_PAGE_SIZE;
        state.isFetching = true;
      }
    },
    openConversation(state, {payload: conversationId}) {
      state.openConversationId = conversationId;
    },
    closeConversation(state, {payload: conversationId}) {
      if (state.openConversationId === conversationId) {
        state.openConversationId = null;
      }
    },
    startSendAttempt(state, {payload: {messageId, attemptId}}) {
      state.attemptIdsByMessageId[messageId] = attemptId;
    },
    endSendAttempt(state, {payload: {messageId, attemptId}}) {
      if (state.attemptIdsByMessageId[messageId] === attemptId) {
        delete state.attemptIdsByMessageId[messageId];
      }
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
  selectors: {
    selectOpenConversationId: state => state.openConversationId,
    selectSendAttemptId: (state, messageId) =>
      state.attemptIdsByMessageId[messageId],
  },
});

export const {
  setConversations,
  setConversationsError,
  refetchConversations,
  loadMoreConversations,
  openConversation,
  closeConversation,
  startSendAttempt,
  endSendAttempt,
} = chatSlice.actions;
export const {selectOpenConversationId, selectSendAttemptId} =
  chatSlice.selectors;
export const selectChat = chatSlice.selectSlice;

export function selectUnreadTotal(state) {
  const userId = selectUserId(state);
  const {conversations = []} = selectChat(state);
  return conversations.reduce((total, {unread}) => total + unread[userId], 0);
}
