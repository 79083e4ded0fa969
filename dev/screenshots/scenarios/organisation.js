import {inviteColleague} from '../../../__tests__/support/organisations';
import {DEMO_ACCOUNTS} from '../../seed/demoAccounts';
import {defineOrganisation, MEMBER, pressEach} from '../organisationSteps';

const CITIZEN = {account: DEMO_ACCOUNTS.citizen, route: 'Organisation'};
const APPLICANT = {account: DEMO_ACCOUNTS.applicant, route: 'Organisation'};

export const scenarios = [
  {name: 'intro', ...CITIZEN, isMain: true},
  {
    name: 'join-refused',
    ...CITIZEN,
    async steps({press, fill}) {
      await press('button', 'organisation.join.title');
      await fill('organisation.join.code', 'K7M2Q-X9PRT');
      await press('button', 'organisation.join.submit');
    },
  },
  {
    name: 'apply-invalid',
    ...CITIZEN,
    route: 'OrganisationApplication',
    steps: pressEach(['button', 'organisation.application.submit']),
  },
  {
    name: 'apply-frame',
    ...CITIZEN,
    route: 'OrganisationApplication',
    isMain: true,
    steps: pressEach(['button', 'organisation.tabs.territory']),
  },
  {name: 'pending', ...APPLICANT},
  {
    name: 'pending-bins',
    ...APPLICANT,
    steps: pressEach(['tab', 'organisation.tabs.bins']),
  },
  {
    name: 'rejected',
    ...defineOrganisation({
      status: 'rejected',
      statusReason:
        'The territory covers the whole city. Frame only your district.',
    }),
  },
  {
    name: 'rejected-edit',
    ...defineOrganisation({
      status: 'rejected',
      statusReason: 'Use the full legal name.',
    }),
    steps: pressEach(['button', 'organisation.application.edit']),
  },
  {
    name: 'revoked',
    ...defineOrganisation({
      status: 'revoked',
      statusReason: 'The waste contract has ended.',
    }),
  },
  {name: 'reports', ...MEMBER, isMain: true},
  {name: 'reports-empty', ...defineOrganisation()},
  {
    name: 'reports-offline',
    ...MEMBER,
    steps: ({setDevice}) => setDevice({isOnline: false}),
  },
  {
    name: 'slow',
    ...MEMBER,
    device: {serverState: 'stalled'},
    isSlow: true,
  },
  {
    name: 'members',
    ...defineOrganisation({}, async member => {
      await inviteColleague(member, 'Elise T.');
      await inviteColleague(member, 'Karim Z.');
      await member.call('createInvitation');
    }),
    route: 'OrganisationMembers',
  },
  {
    name: 'members-remove',
    ...defineOrganisation({}, member => inviteColleague(member, 'Elise T.')),
    route: 'OrganisationMembers',
    steps: pressEach(['button', /^Remove/]),
  },
  {name: 'members-non-member', ...CITIZEN, route: 'OrganisationMembers'},
  {
    name: 'members-leave',
    ...MEMBER,
    route: 'OrganisationMembers',
    steps: pressEach(['button', 'organisation.leave.label']),
  },
];
