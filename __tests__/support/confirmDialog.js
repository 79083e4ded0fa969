import {fireEvent, screen} from '@testing-library/react-native';

/** Presses the button of a confirmation that has the same name as the button that opened it. */
export async function confirmDialog(name) {
  await screen.findByRole('button', {name: 'Cancel'});
  fireEvent.press(screen.getAllByRole('button', {name}).at(-1));
}
