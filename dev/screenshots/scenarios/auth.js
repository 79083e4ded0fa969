import {createAuthUser} from '../../../__tests__/support/users';
import {DEMO_ACCOUNTS} from '../../seed/demoAccounts';

async function submitSignIn({fill, press}, {email, password}) {
  await fill('auth.email', email);
  await fill('auth.password', password);
  await press('button', 'auth.signIn');
}

export const scenarios = [
  {name: 'sign-in', isMain: true},
  {
    name: 'sign-in-error',
    steps: phone =>
      submitSignIn(phone, {email: 'maya@example.org', password: 'incorrect'}),
  },
  {name: 'language', steps: ({press}) => press('button', 'common.language')},
  {
    name: 'restart',
    async steps({press}) {
      await press('button', 'common.language');
      await press('radio', 'العربية');
    },
  },
  {name: 'sign-up', route: 'SignUp', isMain: true},
  {
    name: 'sign-up-invalid',
    route: 'SignUp',
    isMain: true,
    steps: ({press}) => press('button', 'auth.signUp'),
  },
  {
    name: 'sign-up-email-in-use',
    route: 'SignUp',
    async steps({fill, press}) {
      const {email, password, displayName} = DEMO_ACCOUNTS.citizen;
      await fill('auth.email', email);
      await fill('auth.password', password);
      await fill('common.displayName', displayName);
      await press('checkbox', 'auth.consent');
      await press('button', 'auth.signUp');
    },
  },
  {
    name: 'country',
    route: 'SignUp',
    async steps({press, fill}) {
      await press('button', 'common.country');
      await fill('common.search', 'land');
    },
  },
  {
    name: 'complete-profile',
    steps: async phone => submitSignIn(phone, await createAuthUser()),
  },
  {name: 'reset-password', route: 'ResetPassword'},
  {
    name: 'reset-password-sent',
    route: 'ResetPassword',
    params: {email: DEMO_ACCOUNTS.citizen.email},
    steps: ({press}) => press('button', 'auth.reset.send'),
  },
  {name: 'privacy', route: 'LegalDocument', params: {documentName: 'privacy'}},
  {name: 'terms', route: 'LegalDocument', params: {documentName: 'terms'}},
];
