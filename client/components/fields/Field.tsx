import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, minHeights, radii, spacing } from '@/constants/theme';

import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import { useAnnouncement } from '../useAnnouncement';
import { useIsLargeText } from '../useIsLargeText';

interface FieldProps {
  label: string;
  /** Right-aligned text beside the label, such as a counter. */
  detail?: string;
  children: ReactNode;
}

/** A label over a control. The control carries the same text as its accessible name. */
export function Field({ label, detail, children }: FieldProps): ReactElement {
  return (
    <Column style={styles.field}>
      <Row justify="space-between">
        <AppText variant="label">{label}</AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </Row>
      {children}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText variant="caption" color="danger" role="alert">
      {message}
    </AppText>
  );
}

/** Two fields side by side, or stacked with large text. Without `second`, its column stays empty. */
export function FieldPair({ first, second }: { first: ReactNode; second?: ReactNode }): ReactElement {
  if (useIsLargeText()) {
    return (
      <Column gap="md">
        {first}
        {second}
      </Column>
    );
  }
  return (
    <Row gap="md" align="flex-start">
      <Column fills>{first}</Column>
      <Column fills>{second}</Column>
    </Row>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: minHeights.input,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.inset,
    borderColor: colors.inset,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  focused: { backgroundColor: colors.surface, borderColor: colors.text },
  invalid: { backgroundColor: colors.dangerTint, borderColor: colors.danger },
  // The box draws the focus ring.
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: minHeights.input - 2,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
});
