import { getDatePart } from '@/lib/dates/localDates';

import type { NotebookSummary, Records } from './notebook';

export function summarizeRecords(records: Records, photoCount: number): NotebookSummary {
  const dates = [
    ...records.workoutEntries.map(({ performedDate }) => performedDate),
    ...records.measurementDays.map(({ date }) => date),
    ...records.fitTests.map(({ date }) => date),
    ...records.weightEntries.map(({ recordedAt }) => getDatePart(recordedAt)),
  ];
  return {
    counts: {
      programs: records.programs.length,
      workoutEntries: records.workoutEntries.length,
      setResults: records.setResults.length,
      measurementDays: records.measurementDays.length,
      photos: photoCount,
      fitTests: records.fitTests.length,
      weightEntries: records.weightEntries.length,
    },
    latestDate: dates.sort().at(-1) ?? null,
  };
}
