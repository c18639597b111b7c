import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { Logo, Wordmark } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useLocalization, useStores } from '@/hooks/useStores';
import { acceptAgreement } from '@/store/startup';

import { AgreementTerms } from './AgreementTerms';

export function AgreementScreen(): ReactElement {
  const { t } = useLocalization();
  const stores = useStores();
  const { runAction, isRunning } = useAction();
  const [isDeclined, setIsDeclined] = useState(false);

  // iOS does not let an app close itself, and Android may only move it to the background.
  function declineAgreement(): void {
    setIsDeclined(true);
    stores.services.system.exitApp();
  }

  if (isDeclined) {
    return (
      <Screen>
        <EmptyState
          illustration="document"
          title={t('agreement.declined.title')}
          message={t('agreement.declined.message')}
        >
          <Button label={t('agreement.declined.action')} onPress={() => setIsDeclined(false)} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('agreement.accept')}
            isBusy={isRunning}
            onPress={() => runAction(() => acceptAgreement(stores))}
          />
          <Button variant="plain" size="small" label={t('agreement.decline')} onPress={declineAgreement} />
        </>
      }
    >
      <Column gap="sm" style={styles.brand}>
        <Logo size={72} />
        <Wordmark variant="display" />
        <AppText color="textSecondary" align="center" style={styles.tagline}>
          {t('agreement.tagline')}
        </AppText>
      </Column>
      <AgreementTerms />
      <AppText variant="caption" style={styles.consent}>
        {t('agreement.consent')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.xl },
  tagline: { maxWidth: 288 },
  consent: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
