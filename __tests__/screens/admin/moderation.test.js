import {FlashList} from '@shopify/flash-list';
import {screen} from '@testing-library/react-native';
import {
  flagTarget,
  getMessageTarget,
  getReportTarget,
} from '../../support/admin';
import {createMessage} from '../../support/chat';
import {confirmDialog} from '../../support/confirmDialog';
import {pressButton, pressControl} from '../../support/controls';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {renderApp} from '../../support/renderApp';
import {cleanReport, createReport} from '../../support/reports';
import {scrollToText} from '../../support/scrollToText';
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

  test('loads the targets after the first 20 flags and lists each once', async () => {
    const messages = [];
    for (let index = 0; index <= 20; index += 1) {
      messages.push(
        await createMessage(user, admin, {text: `Insult ${index}`}),
      );
    }
    const userTarget = {targetType: 'user', targetId: user.id};
    await flagTarget(admin, userTarget);
    for (const message of messages) {
      await flagTarget(admin, getMessageTarget(message));
    }
    await flagTarget(await createUser(), userTarget);

    await openQueue();

    expect(await scrollToText('Insult 20')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(22);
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
