import type { LocalDate } from '@/lib/dates/localDates';
import { getLastEntryDate, getProgress } from '@/lib/program/progress';
import type { ProgramLog, ScheduleDay } from '@/lib/program/types';

import { getFilledTapeFields } from './totals';
import type { MeasurementDay } from './types';

const MIDWAY_DAY_INDEXES = [28, 56];

export type CheckInItem = 'measurements' | 'photos' | 'fitTest';

interface ScheduledCheckIn {
  kind: 'start' | 'midway' | 'end';
  dayIndex: number;
}

export interface CheckIn extends ScheduledCheckIn {
  /** Unique within a program. It is also the ID of the check-in's prompt. */
  id: string;
  programId: string;
  /** Empty once the check-in is recorded. */
  missingItems: CheckInItem[];
  /** The latest of the program's own measurement days that counts toward the check-in. */
  measurementDayId: string | null;
  /** The date of `measurementDayId`. */
  measurementDate: LocalDate | null;
}

interface ProgramRecords {
  /** Oldest first, with the baseline. */
  measurementDays: readonly MeasurementDay[];
  fitTests: readonly { date: LocalDate }[];
}

function getScheduledCheckIns(days: readonly ScheduleDay[]): ScheduledCheckIn[] {
  return days.flatMap<ScheduledCheckIn>(({ dayIndex, isFitTestDay }) => {
    if (dayIndex === 1) return { kind: 'start', dayIndex };
    if (isFitTestDay) return { kind: 'end', dayIndex };
    return MIDWAY_DAY_INDEXES.includes(dayIndex) ? { kind: 'midway', dayIndex } : [];
  });
}

/** The date on which the day before `dayIndex` was logged. Null for day 1. */
function getDueDate({ entries }: ProgramLog, dayIndex: number): LocalDate | null {
  return getLastEntryDate(entries.filter((entry) => entry.dayIndex === dayIndex - 1));
}

function getMissingItems(
  { kind }: ScheduledCheckIn,
  { measurementDays, fitTests }: ProgramRecords,
): CheckInItem[] {
  const missingItems: CheckInItem[] = [];
  if (!measurementDays.some((day) => getFilledTapeFields(day).length > 0)) missingItems.push('measurements');
  if (!measurementDays.some((day) => day.photoFileNames.length > 0)) missingItems.push('photos');
  if (kind !== 'midway' && fitTests.length === 0) missingItems.push('fitTest');
  return missingItems;
}

/**
 * The check-ins whose day the program has reached, in day order, leaving out those on backfilled days.
 * A record counts toward a check-in from the date it became due until the next one became due.
 */
export function getCheckIns(log: ProgramLog, records: ProgramRecords): CheckIn[] {
  const reachedDayIndex = getProgress(log).nextDay?.dayIndex ?? log.days.length;
  const lastBackfilledDayIndex = log.entries.findLast(({ isBackfilled }) => isBackfilled)?.dayIndex ?? 0;
  const dueCheckIns = getScheduledCheckIns(log.days).filter(
    ({ dayIndex }) => dayIndex > lastBackfilledDayIndex && dayIndex <= reachedDayIndex,
  );
  const dueDates = dueCheckIns.map(({ dayIndex }) => getDueDate(log, dayIndex));

  return dueCheckIns.map((checkIn, index) => {
    const [dueDate, nextDueDate] = dueDates.slice(index);
    function isInPeriod({ date }: { date: LocalDate }): boolean {
      return (!dueDate || date >= dueDate) && (!nextDueDate || date < nextDueDate);
    }
    const measurementDays = records.measurementDays.filter(isInPeriod);
    const ownDay = measurementDays.findLast(({ programId }) => programId === log.program.id);
    return {
      ...checkIn,
      id: `checkIn-${checkIn.dayIndex}`,
      programId: log.program.id,
      missingItems: getMissingItems(checkIn, {
        measurementDays,
        fitTests: records.fitTests.filter(isInPeriod),
      }),
      measurementDayId: ownDay?.id ?? null,
      measurementDate: ownDay?.date ?? null,
    };
  });
}
