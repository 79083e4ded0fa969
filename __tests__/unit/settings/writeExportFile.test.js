import {writeExportFile} from '../../../src/screens/settings/writeExportFile';

const PAGES = [
  {
    records: {
      profile: [{displayName: 'Maya "K."\n'}],
      blocks: [],
      messages: [{id: 1}],
    },
    nextCursor: 1,
  },
  {records: {messages: [{id: 2}, {id: 3}]}, nextCursor: 2},
  {records: {messages: [], abuseFlags: [{id: 4}]}, nextCursor: null},
];

async function exportPages({
  signal = new AbortController().signal,
  onProgress = jest.fn(),
} = {}) {
  let fileText = 'An earlier export';
  await writeExportFile({
    fetchPage: async cursor => PAGES[cursor ?? 0],
    fileSystem: {
      async writeCacheFile(fileName, text) {
        fileText = text;
      },
      async appendCacheFile(fileName, text) {
        fileText += text;
      },
    },
    fileName: 'export.json',
    signal,
    onProgress,
  });
  return fileText;
}

test('joins sections that span pages into one JSON object', async () => {
  expect(JSON.parse(await exportPages())).toEqual({
    profile: [{displayName: 'Maya "K."\n'}],
    blocks: [],
    messages: [{id: 1}, {id: 2}, {id: 3}],
    abuseFlags: [{id: 4}],
  });
});

test('reports the record count after each page', async () => {
  const onProgress = jest.fn();

  await exportPages({onProgress});

  expect(onProgress.mock.calls.flat()).toEqual([
    {recordCount: 0, isComplete: false},
    {recordCount: 2, isComplete: false},
    {recordCount: 4, isComplete: false},
    {recordCount: 5, isComplete: true},
  ]);
});

test('writes no page after an abort', async () => {
  const controller = new AbortController();

  const fileText = await exportPages({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(fileText).toBe('');
});
