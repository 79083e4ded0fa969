import Share from 'react-native-share';
import {share} from '../../../src/services/device/share';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {
  uri: 'file:///Caches/a.csv',
  mimeType: 'text/csv',
  fileName: 'a.csv',
};

test('shares a file and does not treat cancelling as a failure', async () => {
  await share.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: FILE.uri,
    type: 'text/csv',
    filename: 'a.csv',
    failOnCancel: false,
  });
});

test('maps a failure to file-unreadable', async () => {
  Share.open.mockRejectedValue(new Error('Failed to find configured root'));

  await expect(share.shareFile(FILE)).rejects.toMatchObject({
    details: {reason: 'file-unreadable'},
  });
});
