import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StackHeader } from '@/components/Headers';
import { Column } from '@/components/Layout';
import { Logo, Wordmark } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useLocalization, useStores } from '@/hooks/useStores';
import { AgreementTerms } from '@/screens/startup/AgreementTerms';

export function AboutScreen(): ReactElement {
  const { t } = useLocalization();
  const { appVersion } = useStores().services.system;
  return (
    <Screen header={<StackHeader title={t('about.title')} />}>
      <Column gap="xs" style={styles.brand}>
        <Logo size={56} />
        <Wordmark variant="heading" />
        <AppText variant="caption">{t('about.version', { version: appVersion })}</AppText>
      </Column>
      <SectionHeader title={t('about.privacy.title')} />
      <Card>
        <AppText>{t('about.privacy.text')}</AppText>
        <AppText color="textSecondary">
          {t(Platform.OS === 'ios' ? 'about.privacy.iosBackup' : 'about.privacy.androidBackup')}
        </AppText>
      </Card>
      <AgreementTerms />
      <SectionHeader title={t('about.schedules.title')} />
      <Card>
        <AppText color="textSecondary">{t('about.schedules.text')}</AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center' },
});
