import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../types';
import { prepareTarget } from './filePaths';

const JPEG_QUALITY = 0.9;

export const viewCapture: ViewCapture = {
  captureView: async (view, target) => {
    // Base64 leaves no copy of the user's photos in a temporary directory that the app does not clear.
    const content = await captureRef(
      { current: view },
      { format: 'jpg', quality: JPEG_QUALITY, result: 'base64' },
    );
    prepareTarget(target).write(content, { encoding: 'base64' });
  },
};
