import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import {setIsOnline} from '../deviceSlice';

const adapter = createEntityAdapter();

/** The items of every account on this phone, oldest first. It is persisted, also after sign-out. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: adapter.getInitialState(),
  reducers: {
    addItem: adapter.addOne,
    updateItem: adapter.updateOne,
    removeItems: adapter.removeMany,
  },
  extraReducers: builder =>
    // Going offline ends every backoff, so a reconnection retries at once, after a restart too.
    builder.addCase(setIsOnline, (state, {payload: isOnline}) => {
      if (!isOnline) {
        for (const item of Object.values(state.entities)) {
          item.nextAttemptAt = 0;
        }
      }
    }),
});

export const {addItem, updateItem, removeItems} = queueSlice.actions;
export const {selectAll: selectAllItems, selectById: selectItemById} =
  adapter.getSelectors(state => state.queue);
