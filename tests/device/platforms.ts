import { Platform } from 'react-native';

/** Declares `declareTests` only under the preset of `platform`, for behavior that the other lacks. */
export function describePlatform(platform, declareTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}
