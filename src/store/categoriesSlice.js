import {createSlice} from '@reduxjs/toolkit';

export const categoriesSlice = createSlice({
  name: 'categories',
  initialState: {items: []},
  reducers: {
    setCategories(state, {payload: categories}) {
      state.items = categories;
    },
  },
  selectors: {selectCategories: state => state.items},
});

export const {setCategories} = categoriesSlice.actions;
export const {selectCategories} = categoriesSlice.selectors;
