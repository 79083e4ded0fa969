import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {resetEmulators} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {createReport} from '../support/reports';
import {createUser} from '../support/users';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

function listAnnouncements(pattern) {
  return announce.mock.calls
    .map(([message]) => message)
    .filter(message => pattern.test(message));
}

beforeEach(async () => {
  await resetEmulators();
  announce.mockClear();
});

test('announces a lost connection once, however many screens are mounted', async () => {
  const user = await createUser();
  await createReport(user);
  const {navigate, setDevice} = await renderApp({user, route: 'Dashboard'});
  await screen.findByLabelText('Registered · 1');
  navigate('Contributions');
  await screen.findByLabelText(/^More options/);
  announce.mockClear();

  setDevice({isOnline: false});
  await screen.findByText(/You are offline/);

  expect(listAnnouncements(/offline/)).toHaveLength(1);
});

test('announces that a screen is unavailable offline', async () => {
  const {navigate, setDevice} = await renderApp({user: await createUser()});
  setDevice({isOnline: false});

  navigate('Statistics');
  await screen.findByText(/unavailable offline/);

  expect(announce).toHaveBeenCalledWith(
    expect.stringMatching(/unavailable offline/),
    {queue: true},
  );
});
