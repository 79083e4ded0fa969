import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@tidypin/domain';
import {importBinFile} from '../../../__tests__/support/binImports';
import {createOrganisationMember} from '../../../__tests__/support/organisations';
import {getImportReference} from '../../../functions/src/binImports/references';

const STREETS = ['Rue Oberkampf', 'Quai de Valmy', 'Boulevard Voltaire'];
const TYPES = ['Verre', 'Emballages', 'Verre', 'Papier', 'Compost'];

const BIN_CSV = [
  'Adresse;Type;Latitude;Longitude',
  'Gare de Lyon-Part-Dieu;Verre;45,7606;4,8594',
  'Place Léon-Blum;Papier;;',
  'Rue de Bretagne;Textiles;48,8631;2,3622',
  ...Array.from({length: 120}, (_, index) =>
    [
      `${index + 1} ${STREETS[index % STREETS.length]}`,
      TYPES[index % TYPES.length],
      (48.867 + Math.sin(index * 2.4) * Math.sqrt(index) * 0.0026).toFixed(5),
      (2.365 + Math.cos(index * 2.4) * Math.sqrt(index) * 0.0045).toFixed(5),
    ].join(';'),
  ),
].join('\n');

const PAST_IMPORTS = [
  {fileName: 'street-bins-2027.csv', importedCount: 3217, status: 'completed'},
  {fileName: 'park-bins.csv', importedCount: 500, status: 'importing'},
  {fileName: 'recycling-points.geojson', importedCount: 100, status: 'undone'},
];

async function prepareMember() {
  return {account: await createOrganisationMember()};
}

async function prepareHistory() {
  const {account} = await prepareMember();
  for (const [index, binImport] of PAST_IMPORTS.entries()) {
    await getImportReference(account.orgId, randomUUID()).set({
      ...binImport,
      createdAt: new Date(Date.now() - index * DAY_MS),
    });
  }
  return {account};
}

function chooseFile({chooseFiles}, content) {
  return chooseFiles(
    {
      name: 'points-de-collecte.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    },
    'button',
    'binImport.chooseFile',
  );
}

async function openCategories(phone) {
  await chooseFile(phone, BIN_CSV);
  await phone.press('button', 'common.next');
}

async function openPreview(phone) {
  await openCategories(phone);
  await phone.press('button', 'common.next');
}

async function startImport(phone, device) {
  await openPreview(phone);
  await phone.setDevice(device);
  await phone.press('button', 'binImport.preview.import', {count: 120});
}

export const scenarios = [
  {name: 'empty'},
  {name: 'offline', device: {isOnline: false}},
  {name: 'history', prepare: prepareHistory, isMain: true},
  {
    name: 'undo',
    prepare: prepareHistory,
    steps: ({press}) => press('button', 'binImport.undo.action'),
  },
  {
    name: 'refused',
    steps: phone => chooseFile(phone, 'x,y\n652469.2,6862035.3'),
  },
  {name: 'columns', steps: phone => chooseFile(phone, BIN_CSV)},
  {
    name: 'columns-combined',
    isMain: true,
    steps: phone => chooseFile(phone, 'Nom;Position\nCanal;48.87, 2.36'),
  },
  {
    name: 'columns-note',
    async steps(phone) {
      await chooseFile(phone, BIN_CSV);
      await phone.press('button', /^Note/);
    },
  },
  {
    name: 'categories-same',
    async steps(phone) {
      await openCategories(phone);
      await phone.press('radio', 'binImport.categories.sameForAll');
    },
  },
  {name: 'categories', steps: openCategories},
  {
    name: 'categories-value',
    async steps(phone) {
      await openCategories(phone);
      await phone.press('button', /^Emballages/);
    },
  },
  {name: 'preview', steps: openPreview, isMain: true},
  {
    name: 'preview-existing',
    async prepare() {
      const {account} = await prepareMember();
      await importBinFile(account, BIN_CSV);
      return {account};
    },
    steps: openPreview,
  },
  {
    name: 'preview-error',
    async steps(phone) {
      await openCategories(phone);
      await phone.setDevice({serverState: 'failing'});
      await phone.press('button', 'common.next');
    },
  },
  {
    name: 'stop',
    async steps(phone) {
      await startImport(phone, {serverState: 'stalled'});
      await phone.press('button', 'common.back');
    },
  },
  {
    name: 'importing',
    steps: phone => startImport(phone, {serverState: 'stalled'}),
  },
  {
    name: 'paused',
    steps: phone => startImport(phone, {serverState: 'failing'}),
  },
  {
    name: 'done',
    async steps(phone) {
      await startImport(phone, {serverState: 'available'});
      await phone.findByText('binImport.progress.doneHelp');
    },
  },
].map(scenario => ({route: 'BinImport', prepare: prepareMember, ...scenario}));
