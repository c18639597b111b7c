import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { useFeedback } from '@/components/feedback/FeedbackProvider';
import type { MenuItem } from '@/components/feedback/MenuSheet';
import { Field } from '@/components/fields/Field';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { colors, radii, spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useLocalization, useStores } from '@/hooks/useStores';

import { Photo, PHOTO_ASPECT_RATIO } from './Photo';
import type { DraftPhotos } from './useDraftPhotos';

interface PhotoEditorProps {
  photos: DraftPhotos;
}

function PhotoButton({ photos, fileName }: PhotoEditorProps & { fileName: string }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { showMenu, askConfirmation } = useFeedback();
  const { fileNames, setFileNames } = photos;
  const index = fileNames.indexOf(fileName);
  const otherFileNames = fileNames.filter((name) => name !== fileName);
  const label = t('photos.position', { current: index + 1, total: fileNames.length });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('photos.remove.title'),
      message: t('photos.remove.message'),
      confirmLabel: t('photos.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) setFileNames(otherFileNames);
  }

  const viewItem: MenuItem = {
    icon: 'maximize-2',
    label: t('photos.view'),
    onPress: () => navigation.navigate('PhotoViewer', { fileNames, initialIndex: index }),
  };
  const makeFirstItem: MenuItem = {
    icon: 'star',
    label: t('photos.makeFirst'),
    onPress: () => setFileNames([fileName, ...otherFileNames]),
  };
  const removeItem: MenuItem = {
    icon: 'trash-2',
    label: t('photos.remove.action'),
    isDestructive: true,
    onPress: () => void confirmRemoval(),
  };
  const items = index === 0 ? [viewItem, removeItem] : [viewItem, makeFirstItem, removeItem];

  return (
    <Touchable
      aria-label={label}
      disabled={photos.isAdding}
      onPress={() => showMenu({ title: label, items })}
    >
      <Photo fileName={fileName} variant="thumbnail" style={styles.slot} />
      {index === 0 && fileNames.length > 1 && (
        <View style={styles.firstBadge}>
          <Icon name="star" size={12} />
        </View>
      )}
    </Touchable>
  );
}

function AddPhotoButton({ photos: { addFromSource, isAdding } }: PhotoEditorProps): ReactElement {
  const { t } = useLocalization();
  const { showMenu } = useFeedback();
  const items: MenuItem[] = [
    { icon: 'camera', label: t('photos.takePhoto'), onPress: () => addFromSource('camera') },
    { icon: 'image', label: t('photos.chooseFromLibrary'), onPress: () => addFromSource('library') },
  ];
  return (
    <Touchable
      aria-label={t('photos.add')}
      aria-busy={isAdding}
      disabled={isAdding}
      onPress={() => showMenu({ title: t('photos.add'), items })}
      style={[styles.slot, styles.addButton]}
    >
      {isAdding ? (
        <ActivityIndicator color={colors.accent} aria-hidden />
      ) : (
        <Icon name="camera" size={20} color="textSecondary" />
      )}
    </Touchable>
  );
}

function CameraDeniedBanner({ photos }: PhotoEditorProps): ReactElement {
  const { t } = useLocalization();
  const { system } = useStores().services;
  const { runAction } = useAction();
  return (
    <Banner
      tone="danger"
      icon="camera-off"
      title={t('photos.denied.title')}
      message={t('photos.denied.message')}
    >
      <ButtonRow>
        <Button
          grows
          variant="secondary"
          size="small"
          label={t('common.openSettings')}
          onPress={() => runAction(system.openSettings)}
        />
        <Button
          grows
          variant="secondary"
          size="small"
          label={t('photos.chooseFromLibrary')}
          onPress={() => photos.addFromSource('library')}
        />
      </ButtonRow>
    </Banner>
  );
}

export function PhotoEditor({ photos }: PhotoEditorProps): ReactElement {
  const { t } = useLocalization();
  const { fileNames } = photos;
  const freeSlotCount = MAX_PHOTO_COUNT - fileNames.length;
  // The filler spans the slots after the add button and the gaps between them, so a slot keeps its width.
  const fillerStyle = { flex: freeSlotCount - 1, marginLeft: (freeSlotCount - 2) * spacing.sm };

  return (
    <>
      {photos.isCameraDenied && <CameraDeniedBanner photos={photos} />}
      <Card>
        <Field
          label={t('photos.title')}
          detail={t('common.countOf', { current: fileNames.length, total: MAX_PHOTO_COUNT })}
        >
          <Row>
            {fileNames.map((fileName) => (
              <Column key={fileName} fills>
                <PhotoButton photos={photos} fileName={fileName} />
              </Column>
            ))}
            {freeSlotCount > 0 && (
              <Column fills>
                <AddPhotoButton photos={photos} />
              </Column>
            )}
            {freeSlotCount > 1 && (
              <Column style={fillerStyle}>
                {fileNames.length === 0 && <AppText variant="caption">{t('photos.tip')}</AppText>}
              </Column>
            )}
          </Row>
        </Field>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  slot: { aspectRatio: PHOTO_ASPECT_RATIO },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.outline,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.input,
  },
  firstBadge: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
