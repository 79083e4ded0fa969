import {screen, waitFor} from '@testing-library/react-native';
import {BIN_IMPORT_BATCH_SIZE, MAX_IMPORT_FILE_BYTES} from '@tidypin/domain';
import {EDINBURGH_BBOX, generateBinCsv} from '../support/binFiles';
import {importBinFile} from '../support/binImports';
import {pressButton, pressControl} from '../support/controls';
import {readCollection, resetEmulators} from '../support/emulators';
import {
  createOrganisationMember,
  inviteColleague,
} from '../support/organisations';
import {renderApp} from '../support/renderApp';

const RECYCLING_CSV = `Recycling points 2026
NAME;TYPE;LAT;LON
Abbey Lane;Bottle Bank;55,95;-3,16
Abbey Lane;Mixed;55,95;-3,16
Seafield Street;Paper Bank;49,7668;-7,5572`;

let member;

beforeEach(async () => {
  await resetEmulators();
  member = await createOrganisationMember({territoryBBox: EDINBURGH_BBOX});
});

async function chooseFile(content) {
  const app = await renderApp({user: member, route: 'BinImport'});
  app.services.documentPicker.setDocument({fileName: 'bins.csv', content});
  await pressButton('Choose a file');
  return app;
}

async function openPreview(content) {
  const app = await chooseFile(content);
  await pressButton('Next');
  await pressButton('Next');
  return app;
}

test('imports a file with the chosen kind and the categories of each value', async () => {
  await chooseFile(RECYCLING_CSV);
  await pressControl('radio', 'Collection point');
  await pressButton('Next');
  await pressButton(/^Mixed/);
  await pressControl('checkbox', 'Plastic');
  await pressButton('Done');
  await pressButton('Next');
  await pressButton('Import 2 bins');

  expect(await screen.findByText('2 bins added')).toBeOnTheScreen();
  const bins = await readCollection('bins');
  expect(bins.map(bin => [bin.categoryIds, bin.kind, bin.note]).sort()).toEqual(
    [
      [['glass'], 'collectionPoint', 'Abbey Lane'],
      [['plastic'], 'collectionPoint', 'Abbey Lane'],
    ],
  );
});

test('lists each rejected row with its cause', async () => {
  await openPreview(RECYCLING_CSV);

  expect(
    await screen.findByText('Row 4 · No category chosen'),
  ).toBeOnTheScreen();
  expect(
    await screen.findByText('Row 5 · Outside your territory'),
  ).toBeOnTheScreen();
});

test('keeps a pair of coordinates in its own direction', async () => {
  await chooseFile('name;position\nAbbey Lane;55.95, -3.16');

  expect(
    await screen.findByText('For example: \u206855.95, -3.16\u2069'),
  ).toBeOnTheScreen();
});

test('keeps the chosen categories when the user goes back a step', async () => {
  await chooseFile('lat,lon\n55.95,-3.16');
  await pressButton('Next');
  await pressControl('checkbox', 'Glass');

  await pressButton('Back');
  await screen.findByText('Check the columns');
  await pressButton('Next');

  expect(await screen.findByRole('checkbox', {name: 'Glass'})).toBeChecked();
});

test('names projected coordinates as the cause of a refusal', async () => {
  await chooseFile('name,geometry\nMythenquai,POINT Z (2682863.8 1246295.9 0)');

  expect(
    await screen.findByText(
      /projected coordinates in metres \(2682863.8, 1246295.9\)/,
    ),
  ).toBeOnTheScreen();
});

test('refuses an oversized file without reading it', async () => {
  const file = {
    uri: 'file:///missing.csv',
    fileName: 'bins.csv',
    sizeBytes: MAX_IMPORT_FILE_BYTES + 1,
  };
  await renderApp({
    user: member,
    route: 'BinImport',
    services: {documentPicker: {pickDocument: async () => file}},
  });

  await pressButton('Choose a file');

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
});

test('resumes after the connection drops between two batches', async () => {
  const {setDevice} = await openPreview(
    generateBinCsv(BIN_IMPORT_BATCH_SIZE + 1),
  );
  await screen.findByText('Ready to import?');
  const originalFetch = global.fetch;
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockImplementation((url, options) => {
      if (options?.body?.includes?.('"isLastBatch":true')) {
        fetchSpy.mockRestore();
        setDevice({isOnline: false});
      }
      return originalFetch(url, options);
    });

  await pressButton('Import 501 bins');
  await screen.findByText('Import paused');
  expect(screen.getByText('500 / 501')).toBeOnTheScreen();
  setDevice({isOnline: true});
  await pressButton('Try again');

  expect(await screen.findByText('501 bins added')).toBeOnTheScreen();
  expect(await readCollection('bins')).toHaveLength(501);
});

test('offers nothing to import from a file that is already imported', async () => {
  await importBinFile(member, generateBinCsv(2));

  await openPreview(generateBinCsv(2));

  expect(await screen.findByText(/already on the map/)).toBeOnTheScreen();
});

test('undoes a past import', async () => {
  await importBinFile(member, generateBinCsv(2));
  await renderApp({user: member, route: 'BinImport'});

  await pressButton('Undo');
  await pressButton('Delete these bins');

  expect(await screen.findByText('Undone')).toBeOnTheScreen();
  expect(await readCollection('bins')).toEqual([]);
});

test('shows an undo that the user stopped as partial', async () => {
  await importBinFile(member, generateBinCsv(BIN_IMPORT_BATCH_SIZE + 1));
  const {setDevice} = await renderApp({user: member, route: 'BinImport'});
  await pressButton('Undo');
  setDevice({serverState: 'stalled'});
  await pressButton('Delete these bins');

  await pressButton('Close');
  await waitFor(() =>
    expect(screen.queryByText('Undo this import?')).toBeNull(),
  );
  setDevice({serverState: 'available'});

  expect(await screen.findByText('Partly undone')).toBeOnTheScreen();
});

test('tells a member that they have been removed', async () => {
  const colleague = await inviteColleague(member);
  await renderApp({user: colleague, route: 'BinImport'});
  await screen.findByText('Add all your bins at once');

  await member.call('removeMember', {userId: colleague.id});

  expect(
    await screen.findByText('You are not a member of an organisation.'),
  ).toBeOnTheScreen();
});
