import {v4 as createUuid} from 'uuid';
import {mergeDraft, removeDraft, selectDraft} from './draftsSlice';
import {discardPhoto} from './queue';
import {selectUserId} from './sessionSlice';

async function discardDraftPhotos(dispatch, draft) {
  const fileNames = draft?.photoFileNames ?? [];
  await Promise.all(
    fileNames.map(fileName => dispatch(discardPhoto(fileName))),
  );
}

/** Replaces the signed-in user's draft with an empty one. */
export function startDraft() {
  return (dispatch, getState) => {
    const previousDraft = selectDraft(getState());
    const fields = {
      clientId: createUuid(),
      step: 'photos',
      photoFileNames: [],
      categoryIds: [],
      comment: '',
      capturedAt: null,
      pin: null,
    };
    dispatch(mergeDraft({userId: selectUserId(getState()), fields}));
    return discardDraftPhotos(dispatch, previousDraft);
  };
}

export function discardDraft(userId) {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), userId);
    dispatch(removeDraft(userId));
    return discardDraftPhotos(dispatch, draft);
  };
}
