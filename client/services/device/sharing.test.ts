import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { describePlatform } from '../../../tests/device/platforms';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const report = { directory: 'exports', fileName: 'report.html' };
const options = { mimeType: 'text/html', message: 'Waist −3.5 in' };

beforeEach(() => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
});

it('shares text alone, and resolves when the sheet is dismissed', async () => {
  await sharing.shareText('Waist −3.5 in');
  expect(Share.share).toHaveBeenLastCalledWith({ message: 'Waist −3.5 in' });
});

describePlatform('ios', () => {
  it('shares the file together with the message', async () => {
    await sharing.shareFile(report, options);
    expect(Share.share).toHaveBeenLastCalledWith({
      url: 'file:///mock/document/Exports/report.html',
      message: 'Waist −3.5 in',
    });
  });
});

describePlatform('android', () => {
  it('shares the file URI of the app’s own copy with its MIME type', async () => {
    await sharing.shareFile(report, options);
    expect(shareAsync).toHaveBeenCalledWith('file:///mock/document/Exports/report.html', {
      mimeType: 'text/html',
    });
  });
});
