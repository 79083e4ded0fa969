import {createSlice} from '@reduxjs/toolkit';
import {contributionsApi} from '../contributionsApi';
import {endSession} from '../sessionSlice';

const MAX_COMPLETED_ITEM_COUNT = 100;

const initialState = {
  activeItemIds: [],
  // One entry for each change that is being written to storage.
  lockedItemIds: [],
  // The report that is open in the edit form.
  editedReportId: null,
  // Items that have left the queue, newest first.
  completedItems: [],
  // Sent reports that the user deleted, which does not go through the queue.
  removedReportIds: [],
};

function removeFirstOccurrence(values, value) {
  const index = values.indexOf(value);
  if (index !== -1) {
    values.splice(index, 1);
  }
}

/** The queue's progress flags. They are not persisted, so a restart leaves no item "uploading". */
export const queueActivitySlice = createSlice({
  name: 'queueActivity',
  initialState,
  reducers: {
    activateItem(state, {payload: itemId}) {
      state.activeItemIds.push(itemId);
    },
    deactivateItem(state, {payload: itemId}) {
      removeFirstOccurrence(state.activeItemIds, itemId);
    },
    lockItem(state, {payload: itemId}) {
      state.lockedItemIds.push(itemId);
    },
    unlockItem(state, {payload: itemId}) {
      removeFirstOccurrence(state.lockedItemIds, itemId);
    },
    setEditedReportId(state, {payload: reportId}) {
      state.editedReportId = reportId;
    },
    addCompletedItem(state, {payload: item}) {
      state.completedItems = [
        item,
        ...state.completedItems.filter(({id}) => id !== item.id),
      ].slice(0, MAX_COMPLETED_ITEM_COUNT);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(endSession, () => initialState)
      .addMatcher(
        contributionsApi.endpoints.removeReport.matchFulfilled,
        (state, {meta}) => {
          state.removedReportIds.push(meta.arg.originalArgs);
        },
      ),
  selectors: {
    selectActiveItemIds: state => state.activeItemIds,
    selectCompletedItems: state => state.completedItems,
    selectRemovedReportIds: state => state.removedReportIds,
    selectIsItemLocked: (state, item) =>
      state.lockedItemIds.includes(item.id) ||
      state.editedReportId === item.reportId,
  },
});

export const {
  activateItem,
  deactivateItem,
  lockItem,
  unlockItem,
  setEditedReportId,
  addCompletedItem,
} = queueActivitySlice.actions;
export const {
  selectActiveItemIds,
  selectCompletedItems,
  selectRemovedReportIds,
  selectIsItemLocked,
} = queueActivitySlice.selectors;
