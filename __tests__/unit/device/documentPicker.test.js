import {errorCodes, pick} from '@react-native-documents/picker';
import {documentPicker} from '../../../src/services/device/documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  pick: jest.fn(),
}));

test('returns the picked document', async () => {
  pick.mockResolvedValue([
    {uri: 'content://downloads/42', name: 'bins.csv', size: 120},
  ]);

  expect(await documentPicker.pickDocument()).toEqual({
    uri: 'content://downloads/42',
    fileName: 'bins.csv',
    sizeBytes: 120,
  });
});

test('names a document that has no metadata after its uri', async () => {
  pick.mockResolvedValue([
    {uri: 'content://downloads/42', name: null, size: null},
  ]);

  expect(await documentPicker.pickDocument()).toMatchObject({
    fileName: '42',
    sizeBytes: null,
  });
});

test.each(Object.values(errorCodes))('returns null for %s', async code => {
  pick.mockRejectedValue({code});

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('maps any other failure to file-unreadable', async () => {
  pick.mockRejectedValue({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
    message: 'No activity found',
  });

  await expect(documentPicker.pickDocument()).rejects.toMatchObject({
    details: {reason: 'file-unreadable'},
  });
});
