import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useLocalization } from '@/hooks/useStores';
import type { MeasurementDay } from '@/lib/measurements/types';

import { Photo, PHOTO_ASPECT_RATIO, PhotoPlaceholder } from './Photo';
import { PhotoPager } from './PhotoPager';

/** One side of the comparison. Each side pages by itself, since two days may order their poses differently. */
export function ComparisonPhotos({ day }: { day: MeasurementDay }): ReactElement {
  const { t, dates } = useLocalization();
  const navigation = useNavigation();
  const [index, setIndex] = useState(0);
  const fileNames = day.photoFileNames;
  const date = dates.formatDate(day.date);

  if (fileNames.length === 0) {
    return (
      <PhotoPlaceholder
        icon="user"
        caption={t('comparison.noPhotos')}
        style={[styles.frame, styles.withoutDots]}
      />
    );
  }
  return (
    <Column style={fileNames.length === 1 && styles.withoutDots}>
      <PhotoPager
        fileNames={fileNames}
        index={index}
        onIndexChange={setIndex}
        style={styles.frame}
        renderPage={(fileName, pageIndex) => (
          <Touchable
            aria-label={t('common.labelAndValue', {
              label: date,
              value: t('photos.position', { current: pageIndex + 1, total: fileNames.length }),
            })}
            onPress={() => navigation.navigate('PhotoViewer', { fileNames, initialIndex: pageIndex })}
            style={styles.fill}
          >
            <Photo fileName={fileName} variant="preview" style={styles.fill} />
          </Touchable>
        )}
      />
      {fileNames.length > 1 && (
        <Touchable
          aria-label={t('comparison.nextPhoto', { date })}
          onPress={() => setIndex((index + 1) % fileNames.length)}
          style={styles.dots}
        >
          {fileNames.map((fileName, dotIndex) => (
            <View key={fileName} style={[styles.dot, dotIndex === index && styles.currentDot]} />
          ))}
        </Touchable>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { aspectRatio: PHOTO_ASPECT_RATIO },
  withoutDots: { marginBottom: spacing.md },
  // The negative margin keeps the dots close to their photo without shrinking the touch target.
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginVertical: -spacing.sm,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.skippedCell },
  currentDot: { width: 18, backgroundColor: colors.text },
});
