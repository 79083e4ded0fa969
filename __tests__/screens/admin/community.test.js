import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  flagTarget,
  getMessageTarget,
  getReportTarget,
} from '../../support/admin';
import {createMessage} from '../../support/chat';
import {confirmDialog} from '../../support/confirmDialog';
import {fillField, pressButton, pressControl} from '../../support/controls';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {
  createBin,
  createOrganisationMember,
  setOrganisationStatus,
  TERRITORY_BBOX,
} from '../../support/organisations';
import {renderApp} from '../../support/renderApp';
import {cleanReport, createReport} from '../../support/reports';
import {createAdmin, createUser} from '../../support/users';

let admin;
let user;

beforeEach(async () => {
  await resetEmulators();
  [admin, user] = await Promise.all([
    createAdmin(),
    createUser({displayName: 'Tomás R.'}),
  ]);
});

describe('verification', () => {
  let orgId;

  beforeEach(async () => {
    ({orgId} = await createOrganisationMember({status: 'pending'}));
  });

  const openApplication = () =>
    renderApp({user: admin, route: 'AdminOrganisation', params: {orgId}});
  const readOrganisation = () => readDocument(`organisations/${orgId}`);

  // The sheet's button has the same name as the one that opened it.
  const submitRejection = () =>
    fireEvent.press(
      screen.getAllByRole('button', {name: 'Reject application'}).at(-1),
    );

  test('a verified application leaves the waiting count and enters the log', async () => {
    const {navigate} = await renderApp({user: admin, route: 'Admin'});

    await pressButton('Verifications · 1 · Waiting');
    await pressButton(/Riverside Council/);
    await pressButton('Verify');
    await confirmDialog('Verify');
    await screen.findByRole('button', {name: 'Revoke verification'});
    navigate('Admin');

    expect(
      await screen.findByRole('button', {name: 'Verifications · 0 · All done'}),
    ).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', {
        name: /Organisation verified.*Riverside Council.*By Ada M\./s,
      }),
    ).toBeOnTheScreen();
  });

  test('a rejection keeps its reason through a failed attempt', async () => {
    const {setDevice} = await openApplication();
    await pressButton('Reject application');
    await fillField('The reason they will read', 'No answer.');

    setDevice({isOnline: false});
    submitRejection();
    await screen.findByText('You are offline. Connect and try again.');
    setDevice({isOnline: true});
    submitRejection();

    expect(await screen.findByText('Reason: No answer.')).toBeOnTheScreen();
  });

  test("a revoked organisation's bins are taken off the map", async () => {
    const bin = await createBin({orgId});
    await setOrganisationStatus(orgId, 'revoked');
    await openApplication();

    await pressButton('Take off the map');
    await confirmDialog('Take off the map');
    await screen.findByText('Taken off the map');

    expect(await readDocument(`bins/${bin.id}`)).toMatchObject({active: false});
  });

  test('a territory is corrected on the map', async () => {
    await openApplication();

    await pressButton('Correct territory');
    await pressButton('Zoom out');
    await pressButton('Use this area');
    await screen.findByText('Territory corrected');

    const {territoryBBox} = await readOrganisation();
    expect(territoryBBox[0]).toBeLessThan(TERRITORY_BBOX[0]);
  });
});

describe('moderation queue', () => {
  const openQueue = () => renderApp({user: admin, route: 'ModerationQueue'});

  test('groups the flags of one report and names its hidden author', async () => {
    const report = await createReport(user, {
      comment: 'An insult',
      isNameHidden: true,
    });
    await flagTarget(await createUser(), getReportTarget(report));
    await flagTarget(admin, getReportTarget(report));

    await openQueue();

    expect(await screen.findByText('Offensive · 2')).toBeOnTheScreen();
    expect(screen.getAllByText('An insult')).toHaveLength(1);
    expect(
      await screen.findByRole('button', {name: 'Tomás R. · Author'}),
    ).toBeOnTheScreen();
  });

  test('removes a report and suspends its author in one step', async () => {
    const report = await createReport(user);
    await flagTarget(admin, getReportTarget(report), 'notLitter');
    await openQueue();

    await pressButton('Take action');
    await pressControl('checkbox', /Remove the report/);
    await pressControl('checkbox', /Suspend the author/);
    await pressButton('Apply and notify');
    await screen.findByText('Nothing to review');

    expect(await readDocument(`reports/${report.id}`)).toMatchObject({
      status: 'removed',
    });
    expect(await readDocument(`users/${user.id}`)).toMatchObject({
      suspensionReason: 'notLitter',
    });
  });

  test('shows the flagged message and not its thread', async () => {
    await createMessage(user, admin, {text: 'A private greeting'});
    const message = await createMessage(user, admin, {text: 'An insult'});
    await flagTarget(admin, getMessageTarget(message));

    await openQueue();

    expect(await screen.findByText('An insult')).toBeOnTheScreen();
    expect(screen.queryByText('A private greeting')).not.toBeOnTheScreen();
  });

  test('is empty after a dismissal', async () => {
    await flagTarget(admin, {targetType: 'user', targetId: user.id});
    await openQueue();

    await pressButton('Dismiss');
    await confirmDialog('Dismiss');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });
});

describe('Trash Detail', () => {
  let report;

  beforeEach(async () => {
    report = await createReport(user, {comment: 'An insult'});
  });

  const openReport = viewer =>
    renderApp({
      user: viewer,
      route: 'TrashDetail',
      params: {reportId: report.id},
    });

  test('a citizen flags a report with a reason', async () => {
    await openReport(await createUser());

    await pressButton('Report abuse');
    await pressControl('radio', 'No longer there');
    await pressButton('Send to moderators');
    await screen.findByText(/A moderator will take a look/);

    expect(await readCollection('abuseFlags')).toMatchObject([
      {targetId: report.id, reason: 'noLongerThere'},
    ]);
  });

  test('an admin strips a cleaned report that nobody flagged', async () => {
    await cleanReport(user, report);
    await openReport(admin);

    await pressButton('More options');
    await pressButton('Take action');
    await pressControl('checkbox', /Remove photos and comment/);
    await pressControl('radio', 'Offensive');
    await pressButton('Apply and notify');

    expect(
      await screen.findByRole('heading', {name: 'Plastic'}),
    ).toBeOnTheScreen();
    expect(screen.queryByText('An insult')).not.toBeOnTheScreen();
  });
});

describe('users', () => {
  const openUser = ({id}) =>
    renderApp({user: admin, route: 'AdminUser', params: {userId: id}});

  test('one found by e-mail is suspended with a reason', async () => {
    await renderApp({user: admin, route: 'AdminUsers'});
    await screen.findByRole('button', {name: /Ada M\./});

    await fillField('Search by name or e-mail', user.email);
    await waitFor(() =>
      expect(
        screen.queryByRole('button', {name: /Ada M\./}),
      ).not.toBeOnTheScreen(),
    );
    await pressButton(/Tomás R\./);
    await pressButton('Suspend account');
    await pressControl('radio', 'Spam or cheating');
    await pressButton('Apply and notify');

    expect(
      await screen.findByText('Reason: Spam or cheating'),
    ).toBeOnTheScreen();
  });

  test('a suspended one is reinstated', async () => {
    await admin.call('suspendUser', {userId: user.id, reason: 'spam'});
    await openUser(user);

    await pressButton('Reinstate account');

    expect(
      await screen.findByRole('button', {name: 'Suspend account'}),
    ).toBeOnTheScreen();
  });

  test('the last admin is told to appoint another', async () => {
    await openUser(admin);

    await pressButton('Remove admin rights');
    await confirmDialog('Remove admin rights');

    expect(
      await screen.findByText(/Appoint another admin first/),
    ).toBeOnTheScreen();
  });

  test('a demoted admin loses the screen that is open', async () => {
    await admin.call('setAdminRole', {userId: user.id, isAdmin: true});
    await openUser(user);
    await screen.findByText(user.email);

    await user.call('setAdminRole', {userId: admin.id, isAdmin: false});

    expect(
      await screen.findByText('Only an admin can do this.'),
    ).toBeOnTheScreen();
  });
});
