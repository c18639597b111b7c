import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MeasurementDay } from '@/lib/measurements/types';

import { Photo, PhotoPlaceholder } from './Photo';

export function DayThumbnail({ day }: { day: MeasurementDay }): ReactElement {
  const [fileName] = day.photoFileNames;
  if (fileName === undefined) return <PhotoPlaceholder icon="user" style={styles.thumbnail} />;
  return <Photo fileName={fileName} variant="thumbnail" style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 64 },
});
