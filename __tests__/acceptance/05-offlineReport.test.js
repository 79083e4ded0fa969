import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/controls';
import {readCollection, resetEmulators} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {openLocationStep} from '../support/reportFlow';
import {createUser} from '../support/users';

beforeEach(resetEmulators);

test('acceptance 5: a report sent in airplane mode is pending, then stored exactly once after reconnecting', async () => {
  const user = await createUser();
  const {setDevice, navigate, restartApp} = await renderApp({user});
  setDevice({isOnline: false});

  await openLocationStep();
  await pressButton('Send');
  expect(await screen.findByText('Pending upload')).toBeOnTheScreen();

  await restartApp();
  navigate('Contributions');
  expect(await screen.findByText('Pending upload')).toBeOnTheScreen();
  expect(await readCollection('reports')).toEqual([]);

  setDevice({isOnline: true});

  expect(
    await screen.findByRole('button', {name: /^Plastic · Uncleaned.*\+1$/}),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Pending upload')).toBeNull();
  expect(await readCollection('reports')).toMatchObject([
    {reporterId: user.id, categoryIds: ['plastic']},
  ]);
});
