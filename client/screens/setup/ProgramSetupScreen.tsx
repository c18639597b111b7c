import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { TabHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useAction } from '@/hooks/useAction';
import { useLocalization, useStores, useToday } from '@/hooks/useStores';
import { addDays, type LocalDate } from '@/lib/dates/localDates';
import { getEffectiveStartDate } from '@/lib/program/backfill';
import { SCHEDULE_OPTIONS } from '@/lib/program/schedules';
import { SCHEDULE_IDS, type ScheduleId } from '@/lib/program/types';
import type { RootScreenProps } from '@/navigation/routes';
import { startProgram } from '@/store/programs';

import { ScheduleOption } from './ScheduleOption';
import { StartAtSheet } from './StartAtSheet';

export function ProgramSetupScreen({ navigation }: RootScreenProps<'ProgramSetup'>): ReactElement {
  const { t, dates } = useLocalization();
  const stores = useStores();
  const today = useToday();
  const { runAction, isRunning } = useAction();
  const [scheduleId, setScheduleId] = useState<ScheduleId>('classic');
  const [isBonusOn, setIsBonusOn] = useState(false);
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const [chosenDayIndex, setChosenDayIndex] = useState(1);
  const [isStartAtOpen, setIsStartAtOpen] = useState(false);

  const { dayCount, hasBonus } = SCHEDULE_OPTIONS[scheduleId];
  const firstDayIndex = chosenDayIndex <= dayCount ? chosenDayIndex : 1;
  const startDate = getEffectiveStartDate(chosenDate ?? today, firstDayIndex, today);
  const backfilledDayCount = firstDayIndex - 1;

  async function startChosenProgram(): Promise<void> {
    // The button can receive a second tap while the screen slides away.
    if (!navigation.isFocused()) return;
    await startProgram(stores, { scheduleId, bonus: hasBonus && isBonusOn, startDate, firstDayIndex });
    stores.services.haptics.playSuccess();
    navigation.popTo('Main', { screen: 'Profile' });
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('setup.title')}
          action={<IconButton icon="x" label={t('common.close')} onPress={() => navigation.goBack()} />}
        />
      }
      footer={
        <>
          {backfilledDayCount > 0 && (
            <AppText variant="caption" align="center">
              {t('setup.backfill', {
                count: backfilledDayCount,
                range: dates.formatRange({ from: startDate, to: addDays(startDate, backfilledDayCount - 1) }),
              })}
            </AppText>
          )}
          <Button label={t('setup.start')} isBusy={isRunning} onPress={() => runAction(startChosenProgram)} />
        </>
      }
    >
      {SCHEDULE_IDS.map((id) => (
        <ScheduleOption
          key={id}
          scheduleId={id}
          isSelected={id === scheduleId}
          bonus={isBonusOn}
          onSelect={() => setScheduleId(id)}
          onBonusChange={setIsBonusOn}
        />
      ))}
      <RowGroup>
        <DateTimeField
          mode="date"
          appearance="row"
          label={t('setup.startDate')}
          value={startDate}
          maximumDate={backfilledDayCount > 0 ? addDays(today, -backfilledDayCount) : null}
          onChange={setChosenDate}
        />
        <ListRow
          title={t('setup.startAt.title')}
          value={t('program.day', { dayIndex: firstDayIndex })}
          onPress={() => setIsStartAtOpen(true)}
        />
      </RowGroup>
      <Button
        variant="link"
        size="small"
        icon="upload"
        label={t('restore.link')}
        onPress={() => navigation.navigate('Restore')}
      />
      {isStartAtOpen && (
        <StartAtSheet
          dayIndex={firstDayIndex}
          dayCount={dayCount}
          onChange={setChosenDayIndex}
          onClose={() => setIsStartAtOpen(false)}
        />
      )}
    </Screen>
  );
}
