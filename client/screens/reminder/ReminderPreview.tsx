import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/constants/theme';
import { useCurrentLog, useLocalization, useSettings } from '@/hooks/useStores';
import { getReminderText } from '@/lib/reminder/reminderText';

export function ReminderPreview(): ReactElement {
  const { t, dates } = useLocalization();
  const { reminderTime } = useSettings();
  const log = useCurrentLog();
  const text = getReminderText(log, t);

  if (!text) {
    return (
      <Banner
        icon="info"
        title={t('reminder.preview.emptyTitle')}
        message={t(log ? 'reminder.preview.completed' : 'reminder.preview.noProgram')}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('reminder.preview.heading')} />
      <Card accessible>
        <Row gap="md">
          <Logo size={40} />
          <Column fills>
            <Row wraps justify="space-between" align="baseline">
              <AppText variant="bodyStrong">{text.title}</AppText>
              <AppText variant="caption">{dates.formatTime(reminderTime)}</AppText>
            </Row>
            <AppText variant="caption">{text.body}</AppText>
          </Column>
        </Row>
      </Card>
      <AppText variant="caption" style={styles.hint}>
        {t('reminder.preview.hint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
});
