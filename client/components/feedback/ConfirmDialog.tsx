import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Overlay } from '../Overlay';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay label={title} placement="center" onClose={() => onAnswer(false)} panelStyle={styles.dialog}>
      <ScrollView testID="confirm-dialog" contentContainerStyle={styles.content}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        <Column gap="sm" style={styles.actions}>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { margin: spacing.xl, borderRadius: 28 },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { marginTop: spacing.md },
});
