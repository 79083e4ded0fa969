import {screen, waitFor} from '@testing-library/react-native';
import {LANGUAGE_NAMES} from '../../../src/i18n/languages';
import {getRelativeDayId, storeCompetition} from '../../support/admin';
import {confirmDialog} from '../../support/confirmDialog';
import {fillField, pressButton, pressControl} from '../../support/controls';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {renderApp} from '../../support/renderApp';
import {cleanReport, createReport} from '../../support/reports';
import {createAdmin, createUser} from '../../support/users';

let admin;

beforeEach(async () => {
  await resetEmulators();
  admin = await createAdmin();
});

describe('categories', () => {
  beforeEach(() => renderApp({user: admin, route: 'AdminCategories'}));

  test('a new one is stored with its labels, colour and icon', async () => {
    await pressButton('New category');
    for (const [language, languageName] of Object.entries(LANGUAGE_NAMES)) {
      await fillField(languageName, `Syringes ${language}`);
    }
    await pressControl('radio', 'Pink');
    await pressControl('radio', 'Syringe');
    await pressControl('switch', /Hazardous/);
    await pressButton('Save');
    await screen.findByRole('button', {name: /Syringes en/});

    expect(await readDocument('categories/syringes-en')).toMatchObject({
      labels: {zh: 'Syringes zh'},
      color: '#F79AD3',
      icon: 'needle',
      hazardous: true,
    });
  });

  test('a missing label is marked beside its field', async () => {
    await pressButton('Glass');
    await fillField('Deutsch', ' ');
    await pressButton('Save');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  test('leaving an edited form asks first', async () => {
    await pressButton('Glass');
    await pressControl('radio', 'Pink');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('an archived one can be restored', async () => {
    await pressButton('Glass');
    await pressButton('Archive');
    await confirmDialog('Archive');
    await pressButton('Restore');

    expect(await screen.findByText('Category restored')).toBeOnTheScreen();
  });

  test('a new order is stored', async () => {
    await pressButton('Change order');
    await pressButton('Move Glass up');
    await pressButton('Save');
    await screen.findByText('Saved');

    expect(await readDocument('categories/glass')).toMatchObject({order: 1});
  });
});

describe('competitions', () => {
  const openCompetition = competitionId =>
    renderApp({
      user: admin,
      route: 'AdminCompetition',
      params: {competitionId},
    });

  async function pickDaysOfNextMonth() {
    await pressButton(/^Dates/);
    await pressButton('Next month');
    await pressButton(/^\D*10 \w+ \d{4}$/);
    await pressButton(/^\D*20 \w+ \d{4}$/);
    await pressButton('Done');
  }

  test('a new one takes its dates from the calendar', async () => {
    await renderApp({user: admin, route: 'AdminCompetitions'});

    await pressButton('New competition');
    await fillField('Title', 'Spring Sweep');
    await pickDaysOfNextMonth();
    await pressButton('Save');
    await screen.findByRole('button', {name: 'Add sponsor'});

    const [{startAt, endAt}] = await readCollection('competitions');
    expect([startAt, endAt].map(time => time.toDate().getUTCDate())).toEqual([
      10, 21,
    ]);
  });

  test('an overlap message goes once the dates change', async () => {
    await storeCompetition(1, 70);
    await renderApp({user: admin, route: 'CompetitionForm'});
    await fillField('Title', 'Spring Sweep');
    await pickDaysOfNextMonth();
    await pressButton('Save');
    await screen.findByText(/^These dates overlap “City Sweep”/);

    await pickDaysOfNextMonth();

    expect(screen.queryByText(/^These dates overlap/)).toBeNull();
  });

  test('a deleted one leaves the list', async () => {
    await storeCompetition(2, 4);
    await renderApp({user: admin, route: 'AdminCompetitions'});

    await pressButton(/City Sweep.*Upcoming/);
    await pressButton('Delete');
    await confirmDialog('Delete');

    expect(await screen.findByText('No competitions yet')).toBeOnTheScreen();
  });

  test('a sponsor is saved after a failed logo upload, leaving no local file', async () => {
    const {services, setDevice} = await openCompetition(
      await storeCompetition(2, 4),
    );
    await pressButton('Add sponsor');
    await fillField('Sponsor name', 'Verdelle Farms');
    await pressButton('Choose logo');
    await screen.findByRole('button', {name: 'Replace logo'});

    setDevice({mediaFault: 'fail'});
    await pressButton('Save');
    await screen.findByText('Tidypin cannot be reached right now.');
    setDevice({mediaFault: null});
    await pressButton('Save');

    expect(
      await screen.findByRole('button', {name: 'Verdelle Farms'}),
    ).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await services.fileSystem.listPhotos()).toEqual([]),
    );
  });

  test('an ended one lists its winners, who can be messaged', async () => {
    const competitionId = await storeCompetition(-9, -2);
    const now = new Date(getRelativeDayId(-5));
    const report = await createReport(
      await createUser({displayName: 'Li Wei'}),
      {now},
    );
    await cleanReport(await createUser({displayName: 'Amina S.'}), report, {
      now,
    });
    await openCompetition(competitionId);

    expect(
      await screen.findByText('Best Cleaner · 2 points'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Best Locator · 1 point')).toBeOnTheScreen();
    await pressButton('Message Amina S.');
    expect(
      await screen.findByRole('heading', {name: 'Amina S.'}),
    ).toBeOnTheScreen();
  });
});
