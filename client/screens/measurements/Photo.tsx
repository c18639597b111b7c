import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { colors, radii, spacing } from '@/constants/theme';
import { useLocalization, useStores } from '@/hooks/useStores';
import { getPhotoUri } from '@/store/photos';

export const PHOTO_ASPECT_RATIO = 3 / 4;

interface PhotoPlaceholderProps {
  icon: IconName;
  caption?: string;
  style: StyleProp<ViewStyle>;
}

export function PhotoPlaceholder({ icon, caption, style }: PhotoPlaceholderProps): ReactElement {
  return (
    <View style={[styles.frame, styles.placeholder, style]}>
      <Icon name={icon} size={20} color="outline" />
      {caption ? (
        <AppText variant="caption" align="center">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

interface PhotoProps {
  fileName: string;
  /** A `thumbnail` and a `preview` are cropped to their frame. A thumbnail has no room for text. */
  variant: 'thumbnail' | 'preview' | 'full';
  style: StyleProp<ViewStyle>;
}

/** Decorative: the control around it carries the accessible name. */
export function Photo({ fileName, variant, style }: PhotoProps): ReactElement {
  const { t } = useLocalization();
  const uri = getPhotoUri(useStores(), fileName);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (failedUri === uri) {
    const caption = variant === 'thumbnail' ? undefined : t('photos.unavailable');
    return <PhotoPlaceholder icon="camera-off" caption={caption} style={style} />;
  }
  return (
    <View style={[variant !== 'full' && styles.frame, style]}>
      <Image
        testID="photo"
        source={{ uri }}
        accessibilityLabel=""
        contentFit={variant === 'full' ? 'contain' : 'cover'}
        // Zooming needs every pixel.
        allowDownscaling={variant !== 'full'}
        // A deleted photo would survive in the disk cache.
        cachePolicy="memory"
        draggable={false}
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.input, backgroundColor: colors.inset },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
});
