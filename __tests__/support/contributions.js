import {screen, waitFor} from '@testing-library/react-native';
import {pressButton} from './controls';
import {renderApp} from './renderApp';
import {waitUntilStored} from './waitUntilStored';

export async function openContributions(user) {
  const app = await renderApp({user, route: 'Contributions'});
  await waitUntilStored(app.services, 'contributions/');
  return app;
}

// FlashList recycles its cells, so their order in the tree is not their order on screen.
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

export function expectTitles(expectedTitles) {
  return waitFor(() =>
    expect(
      screen
        .queryAllByLabelText(/^More options/)
        .sort((first, second) => getRowIndex(first) - getRowIndex(second))
        .map(({props}) => props.accessibilityLabel.split(' · ')[1]),
    ).toEqual(expectedTitles),
  );
}

export async function chooseOption(label) {
  await pressButton(/^More options/);
  await pressButton(label);
}
