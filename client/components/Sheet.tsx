import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** False when the content is a list, which scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet, visible while mounted, that stays above the keyboard. It covers toasts, and iOS shows
 * no dialog or menu over it: show an error inside it.
 */
export function Sheet({ title, subtitle, onClose, isScrollable = true, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const bottomPadding = { paddingBottom: useSafeAreaInsets().bottom + spacing.lg };
  return (
    <Overlay
      label={title}
      placement="flex-end"
      onClose={onClose}
      panelStyle={[styles.sheet, !isScrollable && bottomPadding]}
    >
      <Row style={styles.header}>
        <Column fills>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </Column>
        <IconButton icon="x" label={t('common.close')} onPress={onClose} />
      </Row>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, bottomPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
