import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SelectButton } from '@/components/SelectButton';
import { Sheet } from '@/components/Sheet';
import { StateIcon } from '@/components/StateIcon';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useLocalization, useUnits } from '@/hooks/useStores';
import type { MeasurementDay } from '@/lib/measurements/types';
import { loadMeasurementPage } from '@/store/measurements';

import { DayThumbnail } from './DayThumbnail';
import { formatDaySummary } from './measurementTexts';

interface DayPickerProps {
  label: string;
  day: MeasurementDay;
  onChange: (day: MeasurementDay) => void;
}

function DayOptions({ label, day: selectedDay, onChange }: DayPickerProps): ReactElement {
  const { t, dates } = useLocalization();
  const units = useUnits();
  const { query, loadMore } = usePagedQuery([], loadMeasurementPage);
  return (
    <QueryView query={query}>
      {({ rows }) => (
        <FlatList
          role="radiogroup"
          aria-label={label}
          data={rows}
          keyExtractor={({ day }) => day.id}
          windowSize={5}
          onEndReached={loadMore}
          renderItem={({ item: { day } }) => (
            <ListRow
              role="radio"
              aria-checked={day.id === selectedDay.id}
              title={dates.formatFullDate(day.date)}
              subtitle={formatDaySummary(day, units, t)}
              subtitleLineCount={2}
              leading={<DayThumbnail day={day} />}
              trailing={<StateIcon state={day.id === selectedDay.id ? 'done' : 'pending'} />}
              onPress={() => onChange(day)}
            />
          )}
        />
      )}
    </QueryView>
  );
}

export function DayPicker({ label, day, onChange }: DayPickerProps): ReactElement {
  const { dates } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);

  function selectDay(selectedDay: MeasurementDay): void {
    setIsOpen(false);
    onChange(selectedDay);
  }

  return (
    <>
      <SelectButton label={label} value={dates.formatDate(day.date)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} isScrollable={false} onClose={() => setIsOpen(false)}>
          <DayOptions label={label} day={day} onChange={selectDay} />
        </Sheet>
      )}
    </>
  );
}
