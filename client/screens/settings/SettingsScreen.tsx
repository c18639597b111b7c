import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card, RowGroup } from '@/components/Card';
import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { Field } from '@/components/fields/Field';
import { StackHeader } from '@/components/Headers';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useStartOver } from '@/hooks/useStartOver';
import { useCurrentLog, useLocalization, useSettings, useStores } from '@/hooks/useStores';
import { LENGTH_SYMBOLS, UNIT_SYSTEMS, WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import { LANGUAGE_SETTINGS } from '@/lib/settings/types';
import type { RootScreenProps } from '@/navigation/routes';
import { DataSettings } from '@/screens/backup/DataSettings';
import { saveLanguage, saveSettings } from '@/store/settings';

const UNIT_OPTIONS = UNIT_SYSTEMS.map((value) => ({
  value,
  label: `${WEIGHT_SYMBOLS[value]} / ${LENGTH_SYMBOLS[value]}`,
}));

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t, dates } = useLocalization();
  const stores = useStores();
  const { units, reminderOn, reminderTime } = useSettings();
  const languageSetting = useStore(stores.environment, (state) => state.languageSetting);
  const log = useCurrentLog();
  const { showError } = useFeedback();
  const startOver = useStartOver();

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <Card>
        <Field label={t('settings.language')}>
          <SegmentedControl
            label={t('settings.language')}
            options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
            value={languageSetting}
            onChange={(value) => void saveLanguage(stores, value).catch(showError)}
          />
        </Field>
        <Field label={t('settings.units')}>
          <SegmentedControl
            label={t('settings.units')}
            options={UNIT_OPTIONS}
            value={units}
            onChange={(value) => void saveSettings(stores, { units: value }).catch(showError)}
          />
        </Field>
      </Card>
      <SectionHeader title={t('settings.program')} />
      <RowGroup>
        <ListRow
          icon="bell"
          title={t('settings.reminder')}
          value={reminderOn ? dates.formatTime(reminderTime) : t('settings.reminderOff')}
          onPress={() => navigation.navigate('Reminder')}
        />
        {log ? (
          <ListRow
            icon="rotate-ccw"
            title={t('settings.startOver.title')}
            subtitle={t('settings.startOver.subtitle')}
            onPress={() => startOver(log.program)}
          />
        ) : (
          <ListRow
            icon="calendar"
            title={t('profile.noProgram.action')}
            onPress={() => navigation.navigate('ProgramSetup')}
          />
        )}
      </RowGroup>
      <DataSettings />
      <RowGroup>
        <ListRow
          icon="info"
          title={t('about.title')}
          value={stores.services.system.appVersion}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Screen>
  );
}
