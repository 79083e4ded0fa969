import {createSlice} from '@reduxjs/toolkit';
import {selectUserId} from './sessionSlice';

/** The report that each user is writing. Like the queue, it persists after sign-out. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {byUserId: {}},
  reducers: {
    mergeDraft(state, {payload: {userId, fields}}) {
      state.byUserId[userId] = {...state.byUserId[userId], ...fields};
    },
    removeDraft(state, {payload: userId}) {
      delete state.byUserId[userId];
    },
  },
});

export const {mergeDraft, removeDraft} = draftsSlice.actions;

export function selectDraft(state, userId = selectUserId(state)) {
  return state.drafts.byUserId[userId];
}

export function hasDraftContent(draft) {
  return (
    draft !== undefined &&
    (draft.photoFileNames.length > 0 || draft.comment !== '')
  );
}
