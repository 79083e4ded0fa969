import {setTimeout as sleep} from 'node:timers/promises';
import {fetchRankings} from '../../src/services/firebase/rankings';
import {fetchGlobalCounts} from '../../src/services/firebase/statistics';
import {classifyError} from '../../src/utils/errors';
import {createTestServices} from '../support/createTestServices';
import {resetEmulators} from '../support/emulators';
import {createUser} from '../support/users';

const STALL_DURATION_MS = 300;

describe.each([
  ['Firestore', ({firebase}) => fetchGlobalCounts(firebase)],
  [
    'a callable',
    ({firebase}) =>
      fetchRankings(firebase, {rankingType: 'cleaner', period: 'month'}),
  ],
  ['Auth', ({firebase}) => firebase.auth.currentUser.getIdToken(true)],
  [
    'the media store',
    async ({mediaStore, imagePicker}) =>
      mediaStore.upload(await imagePicker.takePhoto(), 'photo.jpg'),
  ],
])('%s', (name, sendRequest) => {
  let user;

  beforeAll(async () => {
    await resetEmulators();
    user = await createUser();
  });

  test('is unreachable while the fake network is offline', async () => {
    const services = await createTestServices({user});

    services.network.setOnline(false);

    expect(await sendRequest(services).catch(classifyError)).toMatchObject({
      reason: 'unavailable',
    });
  });

  test('answers only after a stall has ended', async () => {
    const services = await createTestServices({user});
    services.network.setServerState('stalled');

    const request = sendRequest(services);
    expect(
      await Promise.race([request, sleep(STALL_DURATION_MS, 'pending')]),
    ).toBe('pending');

    services.network.setServerState('available');
    expect(await request).toBeTruthy();
  });
});
