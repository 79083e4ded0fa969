import {
  deleteUser,
  EmailAuthProvider,
  reauthenticateWithCredential,
  updatePassword,
} from 'firebase/auth';
import {AppError} from '../../utils/errors';
import {callFunction} from './callFunction';

/** updatePassword and deleteUser need a recent sign-in. Returns the Auth user. */
async function reauthenticateUser({auth}, password) {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user) {
    throw new AppError('unauthenticated', 'auth.currentUser is null');
  }
  await reauthenticateWithCredential(
    user,
    EmailAuthProvider.credential(user.email, password),
  );
  return user;
}

export async function changePassword(firebase, {password, newPassword}) {
  const user = await reauthenticateUser(firebase, password);
  await updatePassword(user, newPassword);
}

/** Checks the password and whether the account may be deleted. It erases nothing. */
export async function prepareAccountDeletion(
  firebase,
  {password, shouldRemoveContent},
) {
  await reauthenticateUser(firebase, password);
  await callFunction(firebase, 'prepareAccountDeletion', {shouldRemoveContent});
}

/** Signs the user out, and triggers the function that erases their records. */
export function deleteAuthUser({auth}) {
  return deleteUser(auth.currentUser);
}

/** Returns `{records, nextCursor}`; `cursor` is null for the first page. */
export function fetchExportPage(firebase, cursor) {
  return callFunction(firebase, 'exportAccountData', {cursor});
}
