import {addMediaFaults} from '../../../dev/fakes/addMediaFaults';
import {classifyError} from '../../../src/utils/errors';

function uploadWithFault(fault) {
  const mediaStore = addMediaFaults({
    upload: async (localUri, key) => `file:///media/${key}`,
  });
  mediaStore.setFault(fault);
  return mediaStore.upload('file:///photo.jpg', 'key.jpg');
}

afterEach(() => jest.useRealTimers());

test.each([
  ['fail', true],
  ['refuse', false],
])('"%s" rejects with isTransient %s', async (fault, isTransient) => {
  expect(await uploadWithFault(fault).catch(classifyError)).toMatchObject({
    isTransient,
  });
});

test('"slow" resolves only after the slow state has begun', async () => {
  jest.useFakeTimers();
  const onUploaded = jest.fn();
  uploadWithFault('slow').then(onUploaded);

  await jest.advanceTimersByTimeAsync(15_000);
  expect(onUploaded).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();
  expect(onUploaded).toHaveBeenCalledWith('file:///media/key.jpg');
});
