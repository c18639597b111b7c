import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, RowGroup } from '@/components/Card';
import { useFeedback } from '@/components/feedback/FeedbackProvider';
import type { MenuItem } from '@/components/feedback/MenuSheet';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldPair } from '@/components/fields/Field';
import { Column, Row } from '@/components/Layout';
import { SwitchRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SelectButton } from '@/components/SelectButton';
import { spacing } from '@/constants/theme';
import { useLocalization, useToday } from '@/hooks/useStores';
import type { DateRange } from '@/lib/dates/localDates';
import { formatScheduleName } from '@/lib/program/names';
import type { Program } from '@/lib/program/types';
import {
  getInitialCustomRange,
  RANGE_PRESETS,
  REPORT_KINDS,
  REPORT_OPTIONS,
  resolveProgram,
} from '@/lib/reports/selection';

import type { ChangeFilter, ReportFilter } from './useReportFilter';

interface FilterProps {
  filter: ReportFilter;
  onChange: ChangeFilter;
}

function ProgramSelect({ filter, programs, onChange }: FilterProps & { programs: Program[] }): ReactElement {
  const { t, dates } = useLocalization();
  const { showMenu } = useFeedback();
  const selectedProgram = resolveProgram(filter, programs);

  function createItem(program: Program | null): MenuItem {
    return {
      label: program ? formatScheduleName(program, t) : t('reports.allPrograms'),
      subtitle: program
        ? t('reports.filters.programDetail', {
            date: dates.formatFullDate(program.startDate),
            status: t(`program.statuses.${program.status}`),
          })
        : undefined,
      isSelected: program === selectedProgram,
      onPress: () => onChange({ programId: program?.id ?? null }),
    };
  }

  const options = REPORT_OPTIONS[filter.kind].allowsAllPrograms ? [null, ...programs] : programs;
  const label = t('reports.filters.program');
  return (
    <SelectButton
      label={label}
      value={createItem(selectedProgram).label}
      onPress={() => showMenu({ title: label, items: options.map(createItem) })}
    />
  );
}

function PeriodSelect({ filter: { period }, onChange }: FilterProps): ReactElement {
  const { t, dates } = useLocalization();
  const { showMenu } = useFeedback();
  const today = useToday();
  const isPreset = typeof period === 'string';

  const items: MenuItem[] = [
    ...RANGE_PRESETS.map((preset) => ({
      label: t(`reports.ranges.${preset}`),
      isSelected: preset === period,
      onPress: () => onChange({ period: preset }),
    })),
    {
      label: t('reports.filters.customRange'),
      isSelected: !isPreset,
      onPress: () => onChange({ period: isPreset ? getInitialCustomRange(period, today) : period }),
    },
  ];
  const label = t('reports.filters.dates');
  return (
    <SelectButton
      label={label}
      icon="calendar"
      value={isPreset ? t(`reports.ranges.${period}`) : dates.formatRange(period)}
      onPress={() => showMenu({ title: label, items })}
    />
  );
}

/** Moving one end past the other moves the other too, so the range is never reversed. */
function RangeFields({ range, onChange }: { range: DateRange; onChange: ChangeFilter }): ReactElement {
  const { t } = useLocalization();
  return (
    <Card>
      <FieldPair
        first={
          <DateTimeField
            mode="date"
            label={t('reports.filters.from')}
            value={range.from}
            onChange={(from) => onChange({ period: { from, to: from > range.to ? from : range.to } })}
          />
        }
        second={
          <DateTimeField
            mode="date"
            label={t('reports.filters.to')}
            value={range.to}
            onChange={(to) => onChange({ period: { from: to < range.from ? to : range.from, to } })}
          />
        }
      />
    </Card>
  );
}

interface ReportFiltersProps extends FilterProps {
  programs: Program[];
  hasPhotos: boolean;
}

export function ReportFilters({ filter, programs, hasPhotos, onChange }: ReportFiltersProps): ReactElement {
  const { t } = useLocalization();
  const { hasRange } = REPORT_OPTIONS[filter.kind];
  return (
    <Column gap="md" style={styles.filters}>
      <SegmentedControl
        label={t('reports.filters.report')}
        options={REPORT_KINDS.map((kind) => ({ value: kind, label: t(`reports.kinds.${kind}`) }))}
        value={filter.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <Row gap="md" wraps>
        {programs.length > 0 && <ProgramSelect filter={filter} programs={programs} onChange={onChange} />}
        {hasRange && <PeriodSelect filter={filter} onChange={onChange} />}
      </Row>
      {hasRange && typeof filter.period !== 'string' && (
        <RangeFields range={filter.period} onChange={onChange} />
      )}
      {hasPhotos && (
        <RowGroup>
          <SwitchRow
            title={t('reports.photos.include')}
            isOn={filter.includesPhotos}
            onChange={(includesPhotos) => onChange({ includesPhotos })}
          />
        </RowGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { marginBottom: spacing.md },
});
