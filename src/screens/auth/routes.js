import {CompleteProfileScreen} from './CompleteProfileScreen';
import {LegalDocumentScreen} from './LegalDocumentScreen';
import {ResetPasswordScreen} from './ResetPasswordScreen';
import {SignInScreen} from './SignInScreen';
import {SignUpScreen} from './SignUpScreen';

export const signedOutRoutes = [
  {name: 'SignIn', component: SignInScreen},
  {name: 'SignUp', component: SignUpScreen},
  {name: 'ResetPassword', component: ResetPasswordScreen},
];

export const profileRoute = {
  name: 'CompleteProfile',
  component: CompleteProfileScreen,
  options: {animation: 'fade'},
};

export const legalRoute = {
  name: 'LegalDocument',
  component: LegalDocumentScreen,
};
