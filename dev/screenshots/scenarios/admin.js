import {firestore} from '../../../functions/src/core/firebase';
import {COMMUNITY_ACCOUNTS, DEMO_ACCOUNTS} from '../../seed/demoAccounts';
import {DEMO_COMPETITION_IDS, DEMO_REPORT_IDS} from '../../seed/demoIds';
import {defineQueryStates} from '../defineQueryStates';
import {replaceCollections} from '../replaceCollections';

const {admin, applicant, authority} = DEMO_ACCOUNTS;
const {jonas, marc} = COMMUNITY_ACCOUNTS;

/** Returns a `prepare` that updates one document for one picture. */
function updateTemporarily(documentPath, fields) {
  return async () => {
    const snapshot = await firestore.doc(documentPath).get();
    await snapshot.ref.update(fields);
    return {cleanUp: () => snapshot.ref.set(snapshot.data())};
  };
}

function clearTemporarily(collectionPath) {
  return () => replaceCollections({[collectionPath]: {}});
}

function selectOrganisationOf(account) {
  return async () => {
    const user = await firestore.doc(`users/${account.id}`).get();
    return {params: {orgId: user.get('orgId')}};
  };
}

const pressButton =
  name =>
  ({press}) =>
    press('button', name);

const homeScenarios = [
  {name: 'home', isMain: true},
  {name: 'home-no-flags', prepare: clearTemporarily('abuseFlags')},
  ...defineQueryStates({name: 'home'}),
].map(scenario => ({route: 'Admin', ...scenario}));

const auditScenarios = [
  {name: 'audit-log', isMain: true},
  ...defineQueryStates({name: 'audit-log'}),
  {name: 'audit-log-empty', prepare: clearTemporarily('auditLog')},
  {name: 'not-admin', account: DEMO_ACCOUNTS.citizen},
].map(scenario => ({route: 'AuditLog', ...scenario}));

const organisationScenarios = [
  {name: 'verifications', route: 'AdminOrganisations'},
  ...defineQueryStates({name: 'verifications', route: 'AdminOrganisations'}),
  {
    name: 'verifications-verified',
    route: 'AdminOrganisations',
    steps: ({press}) => press('tab', 'admin.organisations.tabs.verified'),
  },
  {
    name: 'verifications-empty',
    route: 'AdminOrganisations',
    prepare: clearTemporarily('organisations'),
  },
  {name: 'application', isMain: true},
  {name: 'application-loading', device: {serverState: 'stalled'}},
  {name: 'application-offline', device: {isOnline: false}},
  {
    name: 'application-verify',
    steps: pressButton('admin.organisations.verify'),
  },
  {
    name: 'application-reject',
    steps: pressButton('admin.organisations.refusals.rejected'),
  },
  {
    name: 'application-territory',
    steps: pressButton('admin.organisations.correctTerritory'),
  },
  {name: 'organisation-verified', prepare: selectOrganisationOf(authority)},
  {
    name: 'organisation-revoked',
    async prepare() {
      const {params} = await selectOrganisationOf(authority)();
      const revokeOrganisation = updateTemporarily(
        `organisations/${params.orgId}`,
        {status: 'revoked', statusReason: 'The contract has ended.'},
      );
      return {params, ...(await revokeOrganisation())};
    },
  },
  {name: 'organisation-rejected', prepare: selectOrganisationOf(jonas)},
  {
    name: 'organisation-missing',
    prepare: () => ({params: {orgId: 'withdrawn'}}),
  },
].map(scenario => ({
  route: 'AdminOrganisation',
  prepare: selectOrganisationOf(applicant),
  ...scenario,
}));

const moderationScenarios = [
  {name: 'moderation', isMain: true},
  ...defineQueryStates({name: 'moderation'}),
  {name: 'moderation-end', steps: ({scroll}) => scroll(2000)},
  {
    name: 'moderation-action',
    async steps({press}) {
      await press('button', /Take action/);
      await press('checkbox', /Remove the report/);
    },
  },
  {name: 'moderation-empty', prepare: clearTemporarily('abuseFlags')},
].map(scenario => ({route: 'ModerationQueue', ...scenario}));

const reportScenarios = [
  {
    name: 'report-abuse',
    account: DEMO_ACCOUNTS.newcomer,
    steps: pressButton('admin.flag.title'),
  },
  {
    name: 'report-action',
    async steps({press}) {
      await press('button', 'common.moreOptions');
      await press('button', 'admin.moderation.takeAction');
    },
  },
  {
    name: 'report-stripped',
    prepare: updateTemporarily(`reports/${DEMO_REPORT_IDS.cleaned}`, {
      photoUrls: [],
      cleanPhotoUrl: null,
      comment: null,
    }),
  },
].map(scenario => ({
  route: 'TrashDetail',
  params: {reportId: DEMO_REPORT_IDS.cleaned},
  ...scenario,
}));

const userSearchScenarios = [
  {name: 'users', isMain: true},
  {
    name: 'users-no-match',
    async steps({fill, findByText}) {
      await fill('admin.users.search', 'Zoe');
      await findByText('admin.users.emptyTitle');
    },
  },
  ...defineQueryStates({name: 'users'}),
].map(scenario => ({route: 'AdminUsers', ...scenario}));

const userScenarios = [
  {name: 'user'},
  ...defineQueryStates({name: 'user'}),
  {name: 'user-missing', params: {userId: 'deleted-user'}},
  {name: 'user-suspend', steps: pressButton('admin.users.suspend')},
  {
    name: 'user-make-admin',
    steps: pressButton('admin.users.roleButtons.adminGranted'),
  },
  {
    name: 'user-suspended',
    params: {userId: marc.id},
    prepare: updateTemporarily(`users/${marc.id}`, {
      isSuspended: true,
      suspensionReason: 'offensive',
    }),
  },
].map(scenario => ({
  route: 'AdminUser',
  params: {userId: authority.id},
  ...scenario,
}));

const categoryScenarios = [
  {name: 'categories', route: 'AdminCategories'},
  {
    name: 'categories-archived',
    route: 'AdminCategories',
    prepare: updateTemporarily('categories/paper', {isArchived: true}),
  },
  {
    name: 'categories-empty',
    route: 'AdminCategories',
    prepare: clearTemporarily('categories'),
  },
  {name: 'category-order', route: 'CategoryOrder'},
  {
    name: 'category-form',
    route: 'CategoryForm',
    params: {categoryId: 'glass'},
    isMain: true,
  },
  {
    name: 'category-archive',
    route: 'CategoryForm',
    params: {categoryId: 'glass'},
    steps: pressButton('admin.categories.archive'),
  },
  {
    name: 'category-invalid',
    route: 'CategoryForm',
    steps: pressButton('common.save'),
  },
];

const activeCompetition = {
  route: 'AdminCompetition',
  params: {competitionId: DEMO_COMPETITION_IDS.active},
};

const competitionScenarios = [
  {name: 'competitions', route: 'AdminCompetitions'},
  ...defineQueryStates({name: 'competitions', route: 'AdminCompetitions'}),
  {
    name: 'competitions-empty',
    route: 'AdminCompetitions',
    prepare: clearTemporarily('competitions'),
  },
  {name: 'competition', ...activeCompetition},
  ...defineQueryStates({name: 'competition', ...activeCompetition}),
  {
    name: 'competition-missing',
    route: 'AdminCompetition',
    params: {competitionId: 'deleted'},
  },
  {
    name: 'competition-winners',
    route: 'AdminCompetition',
    params: {competitionId: DEMO_COMPETITION_IDS.ended},
  },
  {
    name: 'competition-edit',
    ...activeCompetition,
    steps: pressButton('admin.competitions.edit'),
  },
  {
    name: 'competition-dates',
    route: 'CompetitionForm',
    steps: pressButton('admin.competitions.dates'),
  },
  {
    name: 'sponsor-invalid',
    ...activeCompetition,
    route: 'SponsorForm',
    steps: pressButton('common.save'),
  },
  {
    name: 'sponsor-edit',
    ...activeCompetition,
    async steps({press}) {
      await press('button', 'Verdelle Farms');
      await press('button', 'common.edit');
    },
  },
];

export const scenarios = [
  ...homeScenarios,
  ...auditScenarios,
  ...organisationScenarios,
  ...moderationScenarios,
  ...reportScenarios,
  ...userSearchScenarios,
  ...userScenarios,
  ...categoryScenarios,
  ...competitionScenarios,
].map(scenario => ({account: admin, ...scenario}));
