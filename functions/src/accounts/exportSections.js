// A section is `{name, createQuery(userId), createRecords?(documents)}`.
// No section exposes another person's messages, comments, photos or hidden identity.
import {serializeDocument} from '../core/documents.js';
import {firestore} from '../core/firebase.js';
import {getMediaUrl} from '../media/mediaRecords.js';
import {queryUserEntries} from '../rankings/queryUserEntries.js';
import {getReportReference} from '../reports/reportState.js';
import {queryByUser} from './queryByUser.js';

function createReportRecord(snapshot, {isReporter, isCleaner}) {
  const {reporterId, cleanerId, photoUrls, comment, cleanPhotoUrl, ...fields} =
    serializeDocument(snapshot);
  return {
    ...fields,
    ...(isReporter && {photoUrls, comment}),
    ...(isCleaner && {cleanPhotoUrl}),
  };
}

async function createContributionRecords(contributions) {
  const reports = await firestore.getAll(
    ...contributions.map(contribution =>
      getReportReference(contribution.get('reportId')),
    ),
  );
  return contributions.map((contribution, index) => ({
    ...serializeDocument(contribution),
    report: createReportRecord(reports[index], contribution.data()),
  }));
}

function defineSubcollectionSection(name) {
  return {
    name,
    createQuery: userId => firestore.collection(`users/${userId}/${name}`),
  };
}

function defineAuditSection(name, field) {
  return {
    name,
    createQuery: userId =>
      queryByUser('auditLog', field, userId).select(
        'action',
        'targetId',
        'details',
        'createdAt',
      ),
  };
}

export const EXPORT_SECTIONS = [
  {
    name: 'contributions',
    createQuery: userId => queryByUser('contributions', 'userId', userId),
    createRecords: createContributionRecords,
  },
  {
    name: 'photos',
    createQuery: userId => queryByUser('media', 'uploaderId', userId),
    createRecords: documents =>
      documents.map(document => ({
        ...serializeDocument(document),
        url: getMediaUrl(document.id),
      })),
  },
  {
    name: 'rankings',
    createQuery: queryUserEntries,
    createRecords: documents =>
      documents.map(document => ({
        periodId: document.ref.parent.parent.id,
        ...document.data(),
      })),
  },
  defineSubcollectionSection('monthlyCounts'),
  {
    name: 'conversations',
    createQuery: userId =>
      firestore
        .collection('conversations')
        .where('memberIds', 'array-contains', userId)
        .select('memberIds', 'lastMessageAt'),
  },
  {
    name: 'messages',
    createQuery: userId =>
      firestore.collectionGroup('messages').where('senderId', '==', userId),
  },
  defineSubcollectionSection('blocks'),
  defineSubcollectionSection('notifications'),
  defineSubcollectionSection('quotas'),
  {
    name: 'abuseFlags',
    createQuery: userId =>
      queryByUser('abuseFlags', 'byUserId', userId).select(
        'targetType',
        'targetId',
        'reason',
        'status',
        'createdAt',
      ),
  },
  {
    name: 'organisations',
    createQuery: userId => queryByUser('organisations', 'applicantId', userId),
  },
  {
    name: 'invitations',
    createQuery: userId => queryByUser('invitations', 'creatorId', userId),
  },
  defineAuditSection('adminActionsReceived', 'targetUserId'),
  defineAuditSection('adminActionsTaken', 'adminId'),
];
