import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { RowGroup } from '@/components/Card';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { StackHeader } from '@/components/Headers';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useAction } from '@/hooks/useAction';
import { useLocalization, useSettings, useStores } from '@/hooks/useStores';
import type { Settings } from '@/lib/settings/types';
import { enableReminder } from '@/store/reminder';
import { saveSettings } from '@/store/settings';

import { ReminderBanner } from './ReminderBanner';
import { ReminderPreview } from './ReminderPreview';

export function ReminderScreen(): ReactElement {
  const stores = useStores();
  const { t } = useLocalization();
  const { reminderOn, reminderTime, vibrate } = useSettings();
  const { runAction } = useAction();
  const { notifications } = stores.services;

  function saveChanges(changes: Partial<Settings>): void {
    runAction(() => saveSettings(stores, changes));
  }

  return (
    <Screen header={<StackHeader title={t('reminder.title')} />}>
      <ReminderBanner />
      <RowGroup>
        <SwitchRow
          icon="bell"
          title={t('reminder.daily')}
          isOn={reminderOn}
          onChange={(isOn) =>
            isOn ? runAction(() => enableReminder(stores)) : saveChanges({ reminderOn: false })
          }
        />
        <DateTimeField
          mode="time"
          appearance="row"
          rowIcon="clock"
          label={t('common.time')}
          value={reminderTime}
          onChange={(time) => saveChanges({ reminderTime: time })}
        />
        <SwitchRow
          icon="smartphone"
          // iOS vibrates only together with a sound.
          title={t(Platform.OS === 'ios' ? 'reminder.soundAndVibration' : 'reminder.vibrate')}
          isOn={vibrate}
          onChange={(isOn) => saveChanges({ vibrate: isOn })}
        />
      </RowGroup>
      <ReminderPreview />
      {reminderOn && notifications.hasExactAlarmSetting && (
        <>
          <SectionHeader title={t('reminder.exactAlarm.heading')} />
          <RowGroup>
            <ListRow
              icon="watch"
              title={t('reminder.exactAlarm.action')}
              subtitle={t('reminder.exactAlarm.message')}
              onPress={() => runAction(notifications.openExactAlarmSetting)}
            />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
