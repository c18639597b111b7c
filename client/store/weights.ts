import type { QueryRunner } from '@/database/database';
import {
  deleteWeightEntries,
  insertWeightEntries,
  selectFirstWeightEntry,
  selectLatestWeightEntry,
  selectWeightEntries,
  selectWeightEntry,
  updateWeightEntry,
} from '@/database/repositories/weightEntries';
import { getDatePart, type LocalDate } from '@/lib/dates/localDates';
import { addBaseline, getProgramRange } from '@/lib/program/programRecords';
import type { ProgramLog } from '@/lib/program/types';
import type { WeightEntry } from '@/lib/weight/types';

import { createRecordIdentity, getToday } from './environment';
import { commitChange } from './revisions';
import type { Stores } from './stores';

export type WeightValues = Omit<WeightEntry, 'id' | 'createdAt'>;

export function addWeight(stores: Stores, values: WeightValues): Promise<void> {
  const entry = { ...createRecordIdentity(stores), ...values };
  return commitChange(stores, ['weights'], (runner) => insertWeightEntries(runner, [entry]));
}

export function updateWeight(stores: Stores, id: string, values: WeightValues): Promise<void> {
  return commitChange(stores, ['weights'], (runner) => updateWeightEntry(runner, id, values));
}

export function deleteWeights(stores: Stores, ids: readonly string[]): Promise<void> {
  return commitChange(stores, ['weights'], (runner) => deleteWeightEntries(runner, ids));
}

export function loadWeightEntry(stores: Stores, id: string): Promise<WeightEntry> {
  return stores.database.read((runner) => selectWeightEntry(runner, id));
}

export function loadLatestWeightEntry(stores: Stores): Promise<WeightEntry | null> {
  return stores.database.read((runner) => selectLatestWeightEntry(runner));
}

/** The first weigh-in of `date`, which is also the one that the trend uses. */
export function loadWeightOnDate(stores: Stores, date: LocalDate): Promise<WeightEntry | null> {
  return stores.database.read((runner) => selectFirstWeightEntry(runner, { from: date, to: date }));
}

function addWeightBaseline(
  runner: QueryRunner,
  { program }: ProgramLog,
  entries: WeightEntry[],
): Promise<WeightEntry[]> {
  return addBaseline(
    program,
    entries,
    ({ recordedAt }) => getDatePart(recordedAt),
    (range) => selectLatestWeightEntry(runner, range),
  );
}

/** The program's weigh-ins, oldest first, preceded by its baseline. */
export async function readProgramWeightEntries(
  runner: QueryRunner,
  log: ProgramLog,
  today: LocalDate,
): Promise<WeightEntry[]> {
  return addWeightBaseline(runner, log, await selectWeightEntries(runner, getProgramRange(log, today)));
}

/** The first and the last element of `readProgramWeightEntries`, without reading those between. */
export async function readProgramWeightEndpoints(
  runner: QueryRunner,
  log: ProgramLog,
  today: LocalDate,
): Promise<WeightEntry[]> {
  const range = getProgramRange(log, today);
  const first = await selectFirstWeightEntry(runner, range);
  const [start] = await addWeightBaseline(runner, log, first ? [first] : []);
  if (!start) return [];
  const latest = await selectLatestWeightEntry(runner, range);
  return latest && latest.id !== start.id ? [start, latest] : [start];
}

/** Empty without a current program. */
export async function loadCurrentWeightEndpoints(stores: Stores): Promise<WeightEntry[]> {
  const { log } = stores.program.getState();
  if (!log) return [];
  return stores.database.read((runner) => readProgramWeightEndpoints(runner, log, getToday(stores)));
}
