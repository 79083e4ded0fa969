import {flushStorage} from '../../../src/store/persistence';
import {
  deleteQueuedReport,
  selectQueueItemCount,
  selectQueueItems,
} from '../../../src/store/queue';
import {MAX_QUEUE_ITEM_COUNT} from '../../../src/store/queue/commitItemChanges';
import {createQueueHarness} from '../../support/queue/createQueueHarness';
import {advanceTime, setUpFakeClock} from '../../support/queue/fakeClock';

const QUEUE_KEY = 'tidypin:queue';
const STORAGE_FULL = {details: {reason: 'storage-full'}};

// What installed apps have on disk. A change of the item's shape needs a migration, not an edit here.
const VERSION_1_QUEUE = String.raw`{"ids":"[\"maya_7d1c0c1e-5b0a-4c55-9d57-0f6f3a8f2b11\"]","entities":"{\"maya_7d1c0c1e-5b0a-4c55-9d57-0f6f3a8f2b11\":{\"id\":\"maya_7d1c0c1e-5b0a-4c55-9d57-0f6f3a8f2b11\",\"userId\":\"maya\",\"reportId\":\"7d1c0c1e-5b0a-4c55-9d57-0f6f3a8f2b11\",\"report\":{\"photoFileNames\":[\"before.jpg\"],\"categoryIds\":[\"glass\",\"metal\"],\"comment\":\"Jars by the gate\",\"lat\":45.76,\"lon\":4.83,\"capturedAt\":\"2027-02-28T17:20:00.000Z\"},\"isNameHidden\":true,\"submissionStatus\":\"attempted\",\"submissionResult\":null,\"update\":{\"comment\":\"Jars by the gate\",\"isNameHidden\":true},\"cleanup\":{\"lat\":45.76,\"lon\":4.83,\"photoFileName\":\"after.jpg\",\"cleanedAt\":\"2027-02-28T17:25:00.000Z\"},\"cleanupResult\":null,\"isDeleted\":false,\"isRemovalSettled\":false,\"urlsByFileName\":{},\"attemptCount\":1,\"nextAttemptAt\":0,\"isFailed\":false,\"error\":null}}","_persist":"{\"version\":1,\"rehydrated\":true}"}`;

setUpFakeClock();

async function launchWithStoredQueue(value) {
  const app = await createQueueHarness();
  app.terminateApp();
  app.phone.storedValues.set(QUEUE_KEY, value);
  app.phone.files.set('before.jpg', 'before').set('after.jpg', 'after');
  await app.restartApp();
  await advanceTime();
  return app;
}

test('flushStorage without a slice name writes every pending change', async () => {
  const app = await createQueueHarness();

  await app.dispatch(flushStorage());

  expect(app.phone.storedValues.get('tidypin:session')).toContain('maya');
});

describe('a stored queue', () => {
  test('of version 1 opens whole and is sent', async () => {
    const app = await launchWithStoredQueue(VERSION_1_QUEUE);

    expect([...app.server.reports.values()]).toMatchObject([
      {
        reporterId: 'maya',
        photos: ['before'],
        categoryIds: ['glass', 'metal'],
        comment: 'Jars by the gate',
        lat: 45.76,
        lon: 4.83,
        capturedAt: '2027-02-28T17:20:00.000Z',
        isNameHidden: true,
        status: 'cleaned',
        cleanPhoto: 'after',
      },
    ]);
  });

  test('of a newer version is left untouched', async () => {
    const newerQueue = VERSION_1_QUEUE.replace(':1,\\"rehy', ':999,\\"rehy');

    const app = await launchWithStoredQueue(newerQueue);

    expect(app.phone.storedValues.get(QUEUE_KEY)).toBe(newerQueue);
  });

  test('that is corrupt is copied aside, and new reports can be sent', async () => {
    const corruptQueue = VERSION_1_QUEUE.slice(0, 200);
    const app = await launchWithStoredQueue(corruptQueue);

    await app.sendReport();
    await advanceTime();

    expect(app.server.reports.size).toBe(1);
    expect(app.phone.storedValues.get(`${QUEUE_KEY}:corrupt`)).toBe(
      corruptQueue,
    );
  });

  test('is preserved by a launch that cannot read it, with its photos', async () => {
    const app = await createQueueHarness({isOnline: false});
    const report = await app.sendReport();
    app.phone.unreadableKey = QUEUE_KEY;
    await app.restartApp();
    await advanceTime();

    app.phone.unreadableKey = null;
    await app.restartApp();

    expect(app.getItem(report)).toBeDefined();
    expect([...app.phone.files.keys()]).toEqual(report.photoFileNames);
  });

  test('that cannot be read refuses new reports', async () => {
    const app = await createQueueHarness();
    app.phone.unreadableKey = QUEUE_KEY;
    await app.restartApp();

    await expect(app.sendReport()).rejects.toMatchObject({
      details: {reason: 'storage-unreadable'},
    });
  });

  test('refuses a report beyond MAX_QUEUE_ITEM_COUNT', async () => {
    const app = await createQueueHarness({isOnline: false});
    for (let index = 0; index < MAX_QUEUE_ITEM_COUNT; index += 1) {
      await app.sendReport();
    }

    await expect(app.sendReport()).rejects.toMatchObject({
      details: {reason: 'queue-full'},
    });
    expect(app.select(selectQueueItemCount)).toBe(MAX_QUEUE_ITEM_COUNT);
  });
});

describe('with a full disk', () => {
  test('enqueueReport rejects, sends nothing and keeps the photos of the form', async () => {
    const app = await createQueueHarness();
    app.phone.files.set('form.jpg', 'content');
    app.phone.isDiskFull = true;

    await expect(
      app.sendReport({sourceUris: [], photoFileNames: ['form.jpg']}),
    ).rejects.toMatchObject(STORAGE_FULL);
    await advanceTime();

    expect(app.select(selectQueueItems)).toEqual([]);
    expect(app.requests).toEqual([]);
    expect(app.phone.files.has('form.jpg')).toBe(true);
  });

  test.each([
    ['a cleanup', (app, report) => app.cleanReport(report)],
    ['a deletion', (app, {id}) => app.dispatch(deleteQueuedReport(id))],
  ])('%s rejects and leaves the item unchanged', async (_, changeItem) => {
    const app = await createQueueHarness({isOnline: false});
    const report = await app.sendReport();
    const expectedItem = app.getItem(report);
    app.phone.isDiskFull = true;

    await expect(changeItem(app, report)).rejects.toMatchObject(STORAGE_FULL);

    expect(app.getItem(report)).toEqual(expectedItem);
  });

  test('a submission that cannot be recorded is not sent', async () => {
    const app = await createQueueHarness();
    const report = await app.sendReport();

    app.phone.isDiskFull = true;
    await advanceTime();

    expect(app.getRequestCount('submitReport')).toBe(0);
    expect(app.getItem(report).error).toMatchObject(STORAGE_FULL);
  });
});
