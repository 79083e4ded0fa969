import {v4 as createUuid} from 'uuid';
import {sendMessage} from '../services/firebase/messages';
import {endSendAttempt, startSendAttempt} from './chatSlice';
import {
  addUnsentMessage,
  removeUnsentMessage,
  selectMessageDraft,
} from './outboxSlice';
import {requestNotificationsOnce} from './permissionThunks';
import {selectUserId} from './sessionSlice';

/** A message that fails stays in the outbox. No reason is kept, so that a block is not revealed. */
export function sendUnsentMessage(message) {
  return async (dispatch, getState, {firebase}) => {
    const attempt = {messageId: message.id, attemptId: createUuid()};
    dispatch(startSendAttempt(attempt));
    const [{status}] = await Promise.allSettled([
      sendMessage(firebase, message),
    ]);
    if (status === 'fulfilled') {
      dispatch(removeUnsentMessage(message.id));
      dispatch(requestNotificationsOnce());
    }
    dispatch(endSendAttempt(attempt));
  };
}

/** It reads the draft from the store, so a second press finds nothing to send. */
export function sendMessageDraft({conversationId, reportId = null}) {
  return (dispatch, getState) => {
    const text = selectMessageDraft(getState(), conversationId).trim();
    if (text === '') {
      return;
    }
    const message = {
      id: createUuid(),
      conversationId,
      senderId: selectUserId(getState()),
      text,
      reportId,
      sentAt: new Date().toISOString(),
    };
    dispatch(addUnsentMessage(message));
    dispatch(sendUnsentMessage(message));
  };
}
