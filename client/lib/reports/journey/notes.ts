import { getDatePart, toDayNumber, type LocalDate } from '@/lib/dates/localDates';

import type { ReportContext } from '../context';
import { createTableRows, type TableSection } from '../model';
import { formatWorkoutLabel } from '../sections/programProgress';
import type { ProgramRecords } from './outcomes';

export interface JourneyNote {
  date: LocalDate;
  /** What the note was written on: "Day 12 · The Challenge", "Measurements" or "Weight Diary". */
  source: string;
  note: string;
}

function hasNote({ note }: { note: string }): boolean {
  return note !== '';
}

/** The notes of workouts, measurement days and weigh-ins, oldest first. */
export function getJourneyNotes(
  context: ReportContext,
  { log, days, weightEntries }: ProgramRecords,
): JourneyNote[] {
  const { t } = context;
  return [
    ...log.entries.filter(hasNote).map(({ performedDate, dayIndex, workoutName, note }) => ({
      date: performedDate,
      source: formatWorkoutLabel(context, dayIndex, workoutName),
      note,
    })),
    ...days
      .filter(hasNote)
      .map(({ date, note }) => ({ date, source: t('reports.sections.measurements'), note })),
    ...weightEntries.filter(hasNote).map(({ recordedAt, note }) => ({
      date: getDatePart(recordedAt),
      source: t('reports.journey.weightDiary'),
      note,
    })),
  ].sort((left, right) => toDayNumber(left.date) - toDayNumber(right.date));
}

export function createNoteTable(
  { t, dates }: ReportContext,
  notes: readonly JourneyNote[],
): TableSection | null {
  if (notes.length === 0) return null;
  return {
    type: 'table',
    title: t('reports.sections.notes'),
    columns: [
      { type: 'date', label: t('reports.columns.date') },
      { type: 'text', label: t('reports.columns.record'), detail: 'plain' },
      { type: 'note', label: t('reports.columns.note'), detail: 'plain' },
    ],
    ...createTableRows(notes, ({ date, source, note }) => ({
      cells: [dates.formatDate(date), source, note],
    })),
  };
}
