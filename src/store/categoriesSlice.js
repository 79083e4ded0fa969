import {createSlice} from '@reduxjs/toolkit';

export const categoriesSlice = createSlice({
  name: 'categories',
  initialState: {items: [], isLoaded: false},
  reducers: {
    setCategories(state, {payload: categories}) {
      state.items = categories;
      state.isLoaded = true;
    },
  },
  selectors: {
    selectCategories: state => state.items,
    selectAreCategoriesLoaded: state => state.isLoaded,
  },
});

export const {setCategories} = categoriesSlice.actions;
export const {selectCategories, selectAreCategoriesLoaded} =
  categoriesSlice.selectors;
