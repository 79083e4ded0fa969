import {screen, waitFor} from '@testing-library/react-native';
import {PROJECT_ID} from '../../dev/emulators/settings';
import {auth} from '../../functions/src/core/firebase';
import {fillField, pressButton, pressControl} from '../support/controls';
import {readCollection, resetEmulators} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {createAuthUser, createUser} from '../support/users';

async function submitSignIn({email, password}) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function fillSignUpForm(email = 'noor@example.org') {
  await pressButton('Create an account');
  await fillField('Display name', 'Noor B.');
  await fillField('E-mail', email);
  await fillField('Password', 'correct-horse-7');
}

const findCaptureButton = () =>
  screen.findByRole('button', {name: 'Trash found'});
const toggleConsent = () => pressControl('checkbox', /^I accept the terms/);

beforeEach(resetEmulators);

describe('sign-in', () => {
  test('ignores spaces around the e-mail and opens the app', async () => {
    const {email, password} = await createUser();
    await renderApp();

    await submitSignIn({email: ` ${email} `, password});

    expect(await findCaptureButton()).toBeOnTheScreen();
  });

  test('a wrong password shows an inline error and keeps the form', async () => {
    const {email} = await createUser();
    await renderApp();

    await submitSignIn({email, password: 'incorrect'});

    expect(
      await screen.findByText('That e-mail or password is not right.'),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue(email)).toBeOnTheScreen();
  });

  test('an unreachable service shows an inline error', async () => {
    await renderApp({device: {serverState: 'failing'}});

    await submitSignIn({
      email: 'maya@example.org',
      password: 'correct-horse-7',
    });

    expect(
      await screen.findByText('Tidypin cannot be reached right now.'),
    ).toBeOnTheScreen();
  });

  test("switches to the profile's language", async () => {
    const user = await createUser({language: 'de'});
    await renderApp();

    await submitSignIn(user);

    expect(
      await screen.findByRole('button', {name: 'Müll gefunden'}),
    ).toBeOnTheScreen();
  });

  test('persists across a restart', async () => {
    const {restartApp} = await renderApp({user: await createUser()});

    await restartApp();

    expect(await findCaptureButton()).toBeOnTheScreen();
  });

  test('a password reset e-mails the address', async () => {
    const {email} = await createUser();
    await renderApp();
    await fillField('E-mail', email);

    await pressButton('Forgot password?');
    await pressButton('Send link');
    await screen.findByText('Check your inbox');

    const response = await fetch(
      `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
    );
    const {oobCodes} = await response.json();
    expect(oobCodes.at(-1)).toMatchObject({
      email,
      requestType: 'PASSWORD_RESET',
    });
  });
});

describe('sign-up', () => {
  test('stores the name, the searched country and the consent', async () => {
    await renderApp();
    await fillSignUpForm();
    await pressButton(/^Country/);
    await fillField('Search', 'moroc');
    await pressControl('radio', 'Morocco');
    await toggleConsent();

    await pressButton('Sign up');
    await findCaptureButton();

    expect(await readCollection('users')).toMatchObject([
      {
        displayName: 'Noor B.',
        countryCode: 'MA',
        language: 'en',
        consentAt: expect.anything(),
      },
    ]);
  });

  test('creates no account without consent', async () => {
    await renderApp();
    await fillSignUpForm();

    await pressButton('Sign up');

    expect(await screen.findByText(/^Tick the box/)).toBeOnTheScreen();
    expect((await auth.listUsers()).users).toEqual([]);
  });

  test('names an e-mail that already has an account', async () => {
    const {email} = await createUser();
    await renderApp();
    await fillSignUpForm(email);
    await toggleConsent();

    await pressButton('Sign up');

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });

  test('going back asks before it discards the input', async () => {
    await renderApp();
    await fillSignUpForm();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Noor B.')).toBeOnTheScreen();
  });

  test('the privacy notice is readable before consent', async () => {
    await renderApp();
    await pressButton('Create an account');

    await pressControl('link', 'Privacy notice');

    expect(await screen.findByText('Your rights')).toBeOnTheScreen();
  });

  test('an account whose profile write failed resumes at the profile form', async () => {
    await renderApp({user: await createAuthUser()});

    await fillField('Display name', 'Noor B.');
    await toggleConsent();
    await pressButton('Continue');

    expect(await findCaptureButton()).toBeOnTheScreen();
  });
});

describe('language', () => {
  test("defaults to the phone's", async () => {
    await renderApp({device: {languages: ['nl', 'it']}});

    expect(
      await screen.findByRole('button', {name: 'Accedi'}),
    ).toBeOnTheScreen();
  });

  test('choosing Arabic stores the choice, then restarts once after confirmation', async () => {
    const restartWithDirection = jest.fn();
    const {services} = await renderApp({
      services: {locale: {restartWithDirection}},
    });

    await pressButton(/^Language/);
    await pressControl('radio', 'العربية');
    await pressButton('إعادة التشغيل الآن');

    await waitFor(() =>
      expect(restartWithDirection.mock.calls).toEqual([[true]]),
    );
    expect(
      JSON.parse(await services.storage.getItem('tidypin:preferences'))
        .language,
    ).toBe('"ar"');
  });
});
