import {MINUTE_MS} from '@tidypin/domain';
import {mergeDraft} from '../../../src/store/draftsSlice';
import {
  deleteQueuedReport,
  discardPhoto,
  eraseUserQueue,
  importPhoto,
} from '../../../src/store/queue';
import {getResizedUri} from '../../support/queue/createProcessServices';
import {createQueueHarness} from '../../support/queue/createQueueHarness';
import {advanceTime, setUpFakeClock} from '../../support/queue/fakeClock';

setUpFakeClock();

function listFiles(app) {
  return [...app.phone.files.keys()];
}

describe('MediaStore.upload', () => {
  test('receives only the resized copy of report and cleanup photos', async () => {
    const app = await createQueueHarness();

    const report = await app.sendReport({sourceUris: ['a.jpg', 'b.jpg']});
    await app.cleanReport(report, 'after.jpg');
    await advanceTime();

    const uploads = [...app.server.uploads.values()];
    expect(uploads.map(({content}) => content)).toEqual(
      ['a.jpg', 'b.jpg', 'after.jpg'].map(getResizedUri),
    );
  });

  test('receives nothing when resizing fails', async () => {
    const app = await createQueueHarness();
    const error = new Error('Cannot decode the image');
    jest
      .spyOn(app.getServices().imageResizer, 'resizePhoto')
      .mockRejectedValue(error);

    await expect(app.sendReport()).rejects.toBe(error);
    await advanceTime();

    expect(listFiles(app)).toEqual([]);
    expect(app.requests).toEqual([]);
  });
});

describe('a local photo', () => {
  test('is deleted only after its report is accepted', async () => {
    const app = await createQueueHarness();
    app.addFault('submitReport', 'lost-response');
    const report = await app.sendReport();
    await advanceTime();
    expect(listFiles(app)).toEqual(report.photoFileNames);

    await advanceTime(MINUTE_MS);

    expect(listFiles(app)).toEqual([]);
  });

  test('is deleted with its item', async () => {
    const app = await createQueueHarness({isOnline: false});
    const report = await app.sendReport();

    await app.dispatch(deleteQueuedReport(report.id));

    expect(listFiles(app)).toEqual([]);
  });

  test('stays when it is removed from an edit that is not saved', async () => {
    const app = await createQueueHarness({isOnline: false});
    const report = await app.sendReport();

    await app.dispatch(discardPhoto(report.photoFileNames[0]));

    expect(listFiles(app)).toEqual(report.photoFileNames);
  });

  test('is deleted when a saved edit replaces it', async () => {
    const app = await createQueueHarness({isOnline: false});
    const {clientId} = await app.sendReport();

    const editedReport = await app.sendReport({clientId});

    expect(listFiles(app)).toEqual(editedReport.photoFileNames);
  });

  test("is deleted at launch unless an account's item or draft uses it", async () => {
    const app = await createQueueHarness({isOnline: false});
    const report = await app.sendReport();
    const draftFileName = await app.dispatch(importPhoto('draft.jpg'));
    app.dispatch(
      mergeDraft({userId: 'maya', fields: {photoFileNames: [draftFileName]}}),
    );
    await app.dispatch(importPhoto('orphan.jpg'));
    app.switchAccount('tomas');
    await advanceTime();

    await app.restartApp();

    expect(listFiles(app)).toEqual([...report.photoFileNames, draftFileName]);
  });
});

test("eraseUserQueue erases one user's items and photos, and no other's", async () => {
  const app = await createQueueHarness({isOnline: false});
  const erasedReport = await app.sendReport();
  app.switchAccount('tomas');
  const keptReport = await app.sendReport();

  await app.dispatch(eraseUserQueue('maya'));

  const storedQueue = app.phone.storedValues.get('tidypin:queue');
  expect(storedQueue).not.toContain(erasedReport.id);
  expect(storedQueue).toContain(keptReport.id);
  expect(listFiles(app)).toEqual(keptReport.photoFileNames);
});
