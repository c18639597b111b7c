import { captureRef } from 'react-native-view-shot';

import { files } from './files';
import { viewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it('writes the decoded JPEG to the target', async () => {
  const target = { directory: 'temporary', fileName: 'comparison.jpg' };
  captureRef.mockResolvedValue('/9j/');
  await viewCapture.captureView({}, target);
  expect(captureRef.mock.calls[0][1]).toMatchObject({ format: 'jpg', result: 'base64' });
  expect([...(await files.readBytes(target))]).toEqual([0xff, 0xd8, 0xff]);
});
