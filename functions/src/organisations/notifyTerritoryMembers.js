import {isInsideBoundingBox} from '@tidypin/domain';
import {onDocumentCreated} from 'firebase-functions/firestore';
import {firestore} from '../core/firebase.js';
import {DEFAULT_OPTIONS} from '../core/options.js';
import {sendNotification} from '../notifications/sendNotification.js';
import {getGeohashPrefixes} from './geohashPrefixes.js';
import {queryMembers} from './membership.js';

const BULKY_CATEGORY_ID = 'bulky';

function isUrgent({status, isHazardous, categoryIds}) {
  return (
    status === 'uncleaned' &&
    (isHazardous || categoryIds.includes(BULKY_CATEGORY_ID))
  );
}

async function findVerifiedOrganisations(position) {
  const {docs} = await firestore
    .collection('organisations')
    .where('verified', '==', true)
    .where(
      'territoryPrefixes',
      'array-contains-any',
      getGeohashPrefixes(position),
    )
    .get();
  return docs.filter(organisation =>
    isInsideBoundingBox(position, organisation.get('territoryBBox')),
  );
}

/** A report with a hidden name has no reporterId, so this reads its contribution. */
async function findReporterId(reportId) {
  const {docs} = await firestore
    .collection('contributions')
    .where('reportId', '==', reportId)
    .get();
  return docs
    .find(contribution => contribution.get('isReporter'))
    ?.get('userId');
}

export async function handleReportCreated({reportId, report}) {
  if (!isUrgent(report)) {
    return;
  }
  const reporterId = await findReporterId(reportId);
  for (const organisation of await findVerifiedOrganisations(report)) {
    const members = await queryMembers(organisation.id).get();
    const recipients = members.docs.filter(
      member => member.id !== reporterId && !member.get('isSuspended'),
    );
    await Promise.all(
      recipients.map(member =>
        sendNotification({
          userId: member.id,
          type: 'territoryReport',
          targetId: reportId,
          eventId: reportId,
        }),
      ),
    );
  }
}

export const notifyTerritoryMembers = onDocumentCreated(
  {...DEFAULT_OPTIONS, document: 'reports/{reportId}', retry: true},
  ({data}) => handleReportCreated({reportId: data.id, report: data.data()}),
);
