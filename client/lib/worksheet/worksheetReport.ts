import type { DateFormatter } from '@/lib/dates/dateFormatter';
import type { Units } from '@/lib/numbers/quantities';
import { formatWorkoutName } from '@/lib/program/names';
import { createTableRows, type Report, type TableColumn } from '@/lib/reports/model';
import type { Translate } from '@/lib/settings/types';

import { groupSessions } from './sessions';
import { formatSet } from './setFormat';
import type { CompletedSet, Exercise, SetSession } from './types';
import { getSetRows, type SetRow } from './worksheetRows';

export const PRINTED_SESSION_COUNT = 3;
/** Blank columns fill what the results leave free. */
const VALUE_COLUMN_COUNT = 6;
/** More would make the exercise names wrap. */
const MAX_BLANK_COLUMN_COUNT = 5;
const BLANK_DATE_LABEL = '____ / ____';
const MISSING_RESULT = '–';

interface WorksheetReportData {
  workoutName: string;
  exercises: Exercise[];
  /** Newest first. */
  latestSets: CompletedSet[];
}

interface ReportOptions {
  units: Units;
  t: Translate;
  dates: DateFormatter;
}

function formatRowName({ exercise, setIndex, setCount }: SetRow, t: Translate): string {
  if (setCount === 1) return exercise.name;
  return t('worksheet.report.setName', { name: exercise.name, setNumber: setIndex + 1 });
}

function formatResults(row: SetRow, sessions: readonly SetSession[], units: Units): (string | null)[] {
  return sessions.map(({ sets }) => {
    const set = sets.find(
      ({ exerciseId, setIndex }) => exerciseId === row.exercise.id && setIndex === row.setIndex,
    );
    return set ? formatSet(set, units) : null;
  });
}

/** A paper worksheet: one row per set, the latest workouts from oldest to newest, then blank columns. */
export function createWorksheetReport(
  { workoutName, exercises, latestSets }: WorksheetReportData,
  { units, t, dates }: ReportOptions,
): Report {
  const rows = getSetRows({ exercises, results: [], earlierSets: [], earlierBestSets: [] });
  const listedIds = new Set(rows.map(({ exercise }) => exercise.id));
  const sessions = groupSessions(latestSets.filter(({ exerciseId }) => listedIds.has(exerciseId)))
    .slice(0, PRINTED_SESSION_COUNT)
    .reverse();
  const blankColumnCount = Math.min(VALUE_COLUMN_COUNT - sessions.length, MAX_BLANK_COLUMN_COUNT);
  const columns: TableColumn[] = [
    { type: 'text', label: t('worksheet.report.exercise') },
    ...sessions.map(({ date }): TableColumn => ({
      type: 'number',
      label: dates.formatDate(date),
      detail: 'labeled',
    })),
    ...Array<TableColumn>(blankColumnCount).fill({
      type: 'writeIn',
      label: BLANK_DATE_LABEL,
    }),
  ];
  const title = formatWorkoutName(workoutName, t);

  return {
    kind: 'worksheet',
    title,
    subtitle: t('reports.titles.worksheet'),
    summary: t('worksheet.report.summary', { workoutName: title, count: listedIds.size }),
    sections: [
      {
        type: 'table',
        title: t('worksheet.report.tableTitle'),
        caption: t('worksheet.report.caption'),
        columns,
        ...createTableRows(rows, (row) => ({
          cells: [
            formatRowName(row, t),
            ...formatResults(row, sessions, units).map((text) => text ?? MISSING_RESULT),
          ],
        })),
      },
    ],
    getCsvRows: () => [
      [t('worksheet.report.exercise'), t('worksheet.report.set'), ...sessions.map(({ date }) => date)],
      ...rows.map((row) => [row.exercise.name, row.setIndex + 1, ...formatResults(row, sessions, units)]),
    ],
  };
}
