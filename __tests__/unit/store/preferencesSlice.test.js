import {
  preferencesSlice,
  setNameHidden,
} from '../../../src/store/preferencesSlice';

test("showing one user's name keeps another user's hidden", () => {
  const actions = [
    setNameHidden({userId: 'maya', isHidden: true}),
    setNameHidden({userId: 'tomas', isHidden: true}),
    setNameHidden({userId: 'tomas', isHidden: false}),
  ];

  const state = actions.reduce(preferencesSlice.reducer, undefined);

  expect(state.hiddenNameUserIds).toEqual(['maya']);
});
