import {fireEvent, screen} from '@testing-library/react-native';
import {expectAccessibleControls} from './expectAccessibleControls';

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, {name, disabled: false});
  // The press may close this step or sheet before the check at the end of the test.
  expectAccessibleControls();
  fireEvent.press(control);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openMenuItem(name, menuButtonName = /^Open menu/) {
  await pressButton(menuButtonName);
  // Reanimated reveals the drawer outside React, so in Jest its props always say hidden.
  fireEvent.press(
    await screen.findByLabelText(name, {includeHiddenElements: true}),
  );
}
