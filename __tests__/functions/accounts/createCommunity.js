import {createBlock, createMessage} from '../../support/chat';
import {readCollection} from '../../support/emulators';
import {createUpload} from '../../support/media';
import {APPLICATION, setOrganisationStatus} from '../../support/organisations';
import {cleanReport, createReport} from '../../support/reports';
import {createAdmin, createUser} from '../../support/users';
import {waitUntil} from '../../support/waitUntil';

/** `author` reports and sends a message; `peer` cleans the report and flags both, and the author. */
async function createActivity(author, peer) {
  const report = await createReport(author, {
    photoUrls: [await createUpload(author)],
    comment: `Comment ${author.label}`,
  });
  await peer.call('flagAbuse', {
    targetType: 'report',
    targetId: report.id,
    reason: 'notLitter',
  });
  const cleanPhotoUrl = await createUpload(peer);
  await cleanReport(peer, report, {cleanPhotoUrl});

  const {id, conversationId} = await createMessage(author, peer, {
    text: `Message ${author.label}`,
  });
  await peer.call('flagAbuse', {
    targetType: 'message',
    targetId: id,
    conversationId,
    reason: 'spam',
  });
  await peer.call('flagAbuse', {
    targetType: 'user',
    targetId: author.id,
    reason: 'spam',
  });
  return {...report, cleanPhotoUrl};
}

async function hasBothNotifications({id}) {
  return (await readCollection(`users/${id}/notifications`)).length === 2;
}

/** Creates `user`, who has every kind of record, and `otherUser`, with whom they share them. */
export async function createCommunity() {
  const user = {
    ...(await createUser({displayName: 'Zelda Quill'})),
    label: 'of the user',
  };
  const otherUser = {
    ...(await createUser({displayName: 'Tomás R.'})),
    label: 'of the other user',
  };
  const admin = await createAdmin();

  const {orgId} = await user.call('applyForOrganisation', {
    ...APPLICATION,
    contact: user.email,
  });
  await setOrganisationStatus(orgId, 'verified');
  const {code} = await user.call('createInvitation');
  await otherUser.call('redeemInvitation', {code});

  const ownReport = await createActivity(user, otherUser);
  const cleanedReport = await createActivity(otherUser, user);
  await createReport(user, {isNameHidden: true});
  const unusedPhotoUrl = await createUpload(user);
  await waitUntil(() => hasBothNotifications(user));
  await waitUntil(() => hasBothNotifications(otherUser));
  await createBlock(user, otherUser);
  await createBlock(otherUser, user);
  const unrelatedMessage = await createMessage(otherUser, admin);
  await admin.call('suspendUser', {userId: user.id, reason: 'spam'});
  await admin.call('reinstateUser', {userId: user.id});
  // A suspension deletes open invitations, so this one comes after it.
  await user.call('createInvitation');

  return {
    user,
    otherUser,
    orgId,
    ownReport,
    cleanedReport,
    unusedPhotoUrl,
    unrelatedMessage,
  };
}
