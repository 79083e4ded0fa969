import {colors} from '../../../theme';

const getOrganisationRoute = ({targetId}) => [
  'AdminOrganisation',
  {orgId: targetId},
];
const getCategoryRoute = ({targetId}) => [
  'CategoryForm',
  {categoryId: targetId},
];
const getCompetitionRoute = ({targetId}) => [
  'AdminCompetition',
  {competitionId: targetId},
];
const getUserRoute = ({targetUserId}) =>
  targetUserId && ['AdminUser', {userId: targetUserId}];

function defineAction(icon, color, getRoute) {
  return {icon, color, getRoute};
}

const {error, primary, secondary, textMuted} = colors;

/** getRoute(entry) returns the `[routeName, params]` of the record that an entry concerns. */
export const AUDIT_ACTIONS = {
  organisationVerified: defineAction(
    'check-decagram-outline',
    primary,
    getOrganisationRoute,
  ),
  organisationRejected: defineAction('domain-off', error, getOrganisationRoute),
  organisationRevoked: defineAction('domain-off', error, getOrganisationRoute),
  organisationUnpublished: defineAction(
    'map-marker-off-outline',
    error,
    getOrganisationRoute,
  ),
  territoryCorrected: defineAction(
    'vector-square',
    secondary,
    getOrganisationRoute,
  ),
  flagsDismissed: defineAction('flag-off-outline', textMuted, getUserRoute),
  flagsResolved: defineAction('flag-outline', textMuted, getUserRoute),
  reportRemoved: defineAction('map-marker-remove-outline', error, getUserRoute),
  reportStripped: defineAction('image-remove', error, getUserRoute),
  messageDeleted: defineAction('chat-remove-outline', error, getUserRoute),
  userSuspended: defineAction('account-cancel-outline', error, getUserRoute),
  userReinstated: defineAction('account-check-outline', primary, getUserRoute),
  adminGranted: defineAction('shield-check-outline', primary, getUserRoute),
  adminRevoked: defineAction('shield-off-outline', error, getUserRoute),
  categoryCreated: defineAction(
    'shape-plus-outline',
    primary,
    getCategoryRoute,
  ),
  categoryUpdated: defineAction('shape-outline', secondary, getCategoryRoute),
  categoryArchived: defineAction(
    'archive-outline',
    textMuted,
    getCategoryRoute,
  ),
  categoryRestored: defineAction('restore', primary, getCategoryRoute),
  categoriesReordered: defineAction('swap-vertical', secondary),
  competitionCreated: defineAction(
    'trophy-outline',
    primary,
    getCompetitionRoute,
  ),
  competitionUpdated: defineAction(
    'trophy-outline',
    secondary,
    getCompetitionRoute,
  ),
  competitionDeleted: defineAction('trophy-outline', error),
  sponsorCreated: defineAction('handshake-outline', primary),
  sponsorUpdated: defineAction('handshake-outline', secondary),
  sponsorDeleted: defineAction('handshake-outline', error),
};

/** A newer server can log an action that this version of the app lacks. */
export const UNKNOWN_ACTION = defineAction('history', textMuted);
