import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { useLocalization, useStores } from '@/hooks/useStores';
import { enableReminder, retryReminder } from '@/store/reminder';

/** Explains why the reminder will not arrive as set. Renders nothing when it will. */
export function ReminderBanner(): ReactElement | null {
  const stores = useStores();
  const { t } = useLocalization();
  const { permission, hasFailed } = useStore(stores.reminder);
  const { runAction } = useAction();

  if (hasFailed) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t('reminder.failure.title')}
        message={t('reminder.failure.message')}
      >
        <Button
          variant="secondary"
          size="small"
          label={t('common.retry')}
          onPress={() => retryReminder(stores)}
        />
      </Banner>
    );
  }

  if (permission === null || permission === 'granted') return null;
  return (
    <Banner
      tone="danger"
      icon="bell-off"
      title={t('reminder.permission.title')}
      message={t(`reminder.permission.${permission}`)}
    >
      {/* On a restored iPhone, Settings has no notification switch until the app has prompted. */}
      {permission === 'askable' && (
        <Button
          size="small"
          label={t('reminder.permission.allow')}
          onPress={() => runAction(() => enableReminder(stores))}
        />
      )}
      <Button
        variant="secondary"
        size="small"
        label={t('common.openSettings')}
        onPress={() => runAction(stores.services.system.openSettings)}
      />
    </Banner>
  );
}
