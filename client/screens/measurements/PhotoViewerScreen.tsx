import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StackHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { colors, radii } from '@/constants/theme';
import { useLocalization } from '@/hooks/useStores';
import type { RootScreenProps } from '@/navigation/routes';

import { Photo, PHOTO_ASPECT_RATIO } from './Photo';
import { PhotoPager } from './PhotoPager';
import { ZoomableView } from './ZoomableView';

const TOGGLED_SCALE = 2.5;

export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { fileNames, initialIndex } = route.params;
  const { t } = useLocalization();
  const [index, setIndex] = useState(initialIndex);
  const [scale, setScale] = useState(1);
  const isZoomed = scale > 1;

  function formatPosition(photoIndex: number): string {
    return t('photos.position', { current: photoIndex + 1, total: fileNames.length });
  }

  function showPhoto(photoIndex: number): void {
    setIndex(photoIndex);
    setScale(1);
  }

  function toggleZoom(): void {
    setScale(isZoomed ? 1 : TOGGLED_SCALE);
  }

  const zoomButton = (
    <IconButton
      icon={isZoomed ? 'zoom-out' : 'zoom-in'}
      label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
      onPress={toggleZoom}
    />
  );
  const thumbnails = (
    <Row role="radiogroup" aria-label={t('photos.title')} justify="center" gap="xs">
      {fileNames.map((fileName, photoIndex) => (
        <Touchable
          key={fileName}
          role="radio"
          aria-label={formatPosition(photoIndex)}
          aria-checked={photoIndex === index}
          onPress={() => showPhoto(photoIndex)}
          style={[styles.thumbnailButton, photoIndex === index && styles.selected]}
        >
          <Photo fileName={fileName} variant="thumbnail" style={styles.thumbnail} />
        </Touchable>
      ))}
    </Row>
  );

  return (
    <Screen
      header={<StackHeader title={formatPosition(index)} exit="close" action={zoomButton} />}
      footer={thumbnails}
      isScrollable={false}
    >
      <PhotoPager
        fileNames={fileNames}
        index={index}
        onIndexChange={showPhoto}
        isScrollEnabled={!isZoomed}
        style={styles.fill}
        renderPage={(fileName, pageIndex) => (
          <ZoomableView
            scale={pageIndex === index ? scale : 1}
            onScaleChange={setScale}
            onDoubleTap={toggleZoom}
          >
            <Photo fileName={fileName} variant="full" style={styles.fill} />
          </ZoomableView>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  thumbnailButton: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.input + 4 },
  selected: { borderColor: colors.text },
  thumbnail: { width: 48, aspectRatio: PHOTO_ASPECT_RATIO },
});
