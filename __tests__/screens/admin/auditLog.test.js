import {screen} from '@testing-library/react-native';
import {writeAuditEntry} from '../../../functions/src/core/auditLog';
import {firestore} from '../../../functions/src/core/firebase';
import * as users from '../../../src/services/firebase/users';
import {resetEmulators} from '../../support/emulators';
import {onTestFinished} from '../../support/jest/onTestFinished';
import {renderApp} from '../../support/renderApp';
import {scrollToText} from '../../support/scrollToText';
import {createAdmin} from '../../support/users';

let admin;

beforeEach(async () => {
  await resetEmulators();
  admin = await createAdmin();
});

/** Logs the deletions of "Sponsor 0" and the following ones, a minute apart. */
function logSponsorDeletions(entryCount) {
  const batch = firestore.batch();
  for (let index = 0; index < entryCount; index += 1) {
    writeAuditEntry(batch, {
      adminId: admin.id,
      action: 'sponsorDeleted',
      details: {name: `Sponsor ${index}`},
      now: new Date(2024, 2, 5, 9, index),
    });
  }
  return batch.commit();
}

test('loads the entries after the first 20 at the end of the list', async () => {
  await logSponsorDeletions(21);

  await renderApp({user: admin, route: 'AuditLog'});

  expect(await scrollToText(/Sponsor 0\b/)).toBeOnTheScreen();
  expect(screen.queryByText('Show more')).toBeNull();
});

test('reads a name again after a failed read', async () => {
  await logSponsorDeletions(1);
  const spy = jest
    .spyOn(users, 'fetchPublicProfile')
    .mockRejectedValueOnce({code: 'unavailable'});
  onTestFinished(() => spy.mockRestore());

  await renderApp({user: admin, route: 'AuditLog'});

  await screen.findByText(/By Tidypin member/);
  expect(await screen.findByText(/By Ada M\./)).toBeOnTheScreen();
});
