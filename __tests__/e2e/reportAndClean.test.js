import {readCollection, resetEmulators} from '../support/emulators';
import {setUpBrowser} from '../support/browser';
import {offsetPosition} from '../support/reports';
import {createUser} from '../support/users';

const {openPhone} = setUpBrowser();

beforeEach(resetEmulators);

test('a new user reports trash, and a second user walks to it and cleans it', async () => {
  const reporterPhone = await openPhone();
  await reporterPhone.press('button', 'Create an account');
  await reporterPhone.fill('E-mail', 'noor@example.org');
  await reporterPhone.fill('Password', 'correct-horse-7');
  await reporterPhone.fill('Display name', 'Noor B.');
  await reporterPhone.press('checkbox', /^I accept the terms/);
  await reporterPhone.press('button', 'Sign up');

  await reporterPhone.press('button', 'Trash found');
  await reporterPhone.press('checkbox', 'Plastic');
  await reporterPhone.press('button', 'Next');
  await reporterPhone.press('button', 'Send');
  await reporterPhone.findByText('+1 Locator point');
  await reporterPhone.press('button', 'Leave for others');

  const [report] = await readCollection('reports');
  const cleanerPhone = await openPhone({
    device: {position: offsetPosition(report, 900)},
  });
  await cleanerPhone.signIn(await createUser({displayName: 'Tomás R.'}));
  await cleanerPhone.press('button', /^Pin · Plastic/);
  await cleanerPhone.press('button', /^Mark cleaned/);
  await cleanerPhone.findByText(/within 200 m/);
  await cleanerPhone.setDevice({position: offsetPosition(report, 20)});
  await cleanerPhone.press('button', 'Camera');
  await cleanerPhone.press('button', 'Confirm cleanup');
  await cleanerPhone.findByText('+2 Cleaner points');
  await cleanerPhone.press('button', 'Done');
  await cleanerPhone.findByText('No trash reported nearby — be the first.');

  expect(await readCollection('users')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        displayName: 'Noor B.',
        locatorPoints: 1,
        cleanerPoints: 0,
      }),
      expect.objectContaining({
        displayName: 'Tomás R.',
        locatorPoints: 0,
        cleanerPoints: 2,
      }),
    ]),
  );
});
