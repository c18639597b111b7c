import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { Column } from '@/components/Layout';
import { SwitchRow } from '@/components/ListRow';
import { StateIcon } from '@/components/StateIcon';
import { Touchable } from '@/components/Touchable';
import { colors, spacing } from '@/constants/theme';
import { useLocalization } from '@/hooks/useStores';
import { formatScheduleName } from '@/lib/program/names';
import { SCHEDULE_OPTIONS } from '@/lib/program/schedules';
import type { ScheduleId } from '@/lib/program/types';

interface ScheduleOptionProps {
  scheduleId: ScheduleId;
  isSelected: boolean;
  bonus: boolean;
  onSelect: () => void;
  onBonusChange: (bonus: boolean) => void;
}

export function ScheduleOption({
  scheduleId,
  isSelected,
  bonus,
  onSelect,
  onBonusChange,
}: ScheduleOptionProps): ReactElement {
  const { t } = useLocalization();
  const { dayCount, hasBonus } = SCHEDULE_OPTIONS[scheduleId];
  return (
    <RowGroup style={isSelected && styles.selected}>
      <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.option}>
        <Column fills>
          <AppText variant="subheading">{formatScheduleName({ scheduleId, bonus: false }, t)}</AppText>
          <AppText variant="caption">
            {t('program.dayCount', { count: dayCount })} · {t(`setup.descriptions.${scheduleId}`)}
          </AppText>
        </Column>
        <StateIcon state={isSelected ? 'done' : 'pending'} />
      </Touchable>
      {isSelected && hasBonus && (
        <SwitchRow
          title={t('setup.bonus.title')}
          subtitle={t('setup.bonus.subtitle')}
          isOn={bonus}
          onChange={onBonusChange}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  selected: { borderColor: colors.text, borderWidth: 2 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
