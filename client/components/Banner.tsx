import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { useAnnouncement } from './useAnnouncement';

const ICON_COLORS = { neutral: 'textSecondary', danger: 'danger', success: 'success' } as const;

interface BannerProps {
  /** A `danger` banner is announced to screen readers. */
  tone?: keyof typeof ICON_COLORS;
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons under the text. */
  children?: ReactNode;
}

export function Banner({ tone = 'neutral', icon, title, message, children }: BannerProps): ReactElement {
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? `${title}. ${message ?? ''}` : null);
  return (
    <Card style={styles[tone]} role={isAlert ? 'alert' : undefined}>
      <Row gap="md" align="flex-start">
        <Icon name={icon} size={20} color={ICON_COLORS[tone]} />
        <Column fills>
          <AppText variant="bodyStrong">{title}</AppText>
          {message ? <AppText variant="caption">{message}</AppText> : null}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  neutral: {},
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.dangerBorder },
  success: { backgroundColor: colors.successTint, borderColor: colors.successTint },
});
