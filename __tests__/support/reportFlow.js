import {screen} from '@testing-library/react-native';
import {pressButton, pressControl} from './controls';

/** Takes Trash Found from its button to the location step. */
export async function openLocationStep(categoryLabel = 'Plastic') {
  await pressButton('Trash found');
  await pressControl('checkbox', categoryLabel);
  await pressButton('Next');
}

export async function sendReport(categoryLabel) {
  await openLocationStep(categoryLabel);
  await pressButton('Send');
  await screen.findByText('Report sent');
}

/** Sends a plastic report and leaves the result screen without waiting for the server. */
export async function enqueueReport() {
  await openLocationStep();
  await pressButton('Send');
  await pressButton('Leave for others');
}
