import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Sharing } from '../types';
import { resolveFile } from './filePaths';

export const sharing: Sharing = {
  shareFile: async (file, { mimeType, message }) => {
    const { uri } = resolveFile(file);
    // expo-sharing sends no text, and React Native's Share sends no file on Android.
    if (Platform.OS === 'ios') await Share.share({ url: uri, message });
    else await shareAsync(uri, { mimeType });
  },
  shareText: async (message) => {
    await Share.share({ message });
  },
};
