import * as v from 'valibot';

import {
  MAX_DIFFICULTY,
  MAX_MEASUREMENT_NOTE_LENGTH,
  MAX_NUMERIC_VALUE,
  MAX_PHOTO_COUNT,
  MAX_SET_COUNT,
  MAX_WEIGHT_NOTE_LENGTH,
  MAX_WORKOUT_NOTE_LENGTH,
} from '@/constants/limits';
import { FIT_TEST_UNITS } from '@/lib/fitTests/types';
import { SCHEDULE_OPTIONS } from '@/lib/program/schedules';
import { ENTRY_STATUSES, INTENSITIES, PROGRAM_STATUSES, SCHEDULE_IDS, SESSIONS } from '@/lib/program/types';
import type { Settings } from '@/lib/settings/types';

import { ArchiveError, type RecordLocation } from './errors';
import {
  createIntegerSchema,
  createTextSchema,
  id,
  index,
  instant,
  localDate,
  localDateTime,
  localTime,
  name,
  positiveValue,
  units,
} from './fieldSchemas';
import type { Rows, TableName } from './notebook';

const workoutKey = { programId: id, dayIndex: index, workoutIndex: index };
const optionalValue = v.nullable(positiveValue);

export const SETTINGS_SCHEMA: v.GenericSchema<Settings> = v.object({
  units,
  reminderOn: v.boolean(),
  reminderTime: localTime,
  vibrate: v.boolean(),
  weightGoal: v.nullable(v.object({ weight: positiveValue, units, direction: v.picklist(['down', 'up']) })),
  lastBackup: v.nullable(
    v.object({ date: localDate, method: v.picklist(['saved', 'shared']), suggestionKey: v.nullable(id) }),
  ),
});

const ROW_SCHEMAS: { [Name in TableName]: v.GenericSchema<Rows[Name]> } = {
  programs: v.pipe(
    v.object({
      id,
      scheduleId: v.picklist(SCHEDULE_IDS),
      bonus: v.boolean(),
      startDate: localDate,
      status: v.picklist(PROGRAM_STATUSES),
      createdAt: instant,
    }),
    v.check(({ scheduleId, bonus }) => !bonus || SCHEDULE_OPTIONS[scheduleId].hasBonus),
  ),
  workoutEntries: v.pipe(
    v.object({
      id,
      ...workoutKey,
      workoutName: name,
      status: v.picklist(ENTRY_STATUSES),
      performedDate: localDate,
      performedTime: v.nullable(localTime),
      intensity: v.nullable(v.picklist(INTENSITIES)),
      difficulty: v.nullable(createIntegerSchema(1, MAX_DIFFICULTY)),
      session: v.nullable(v.picklist(SESSIONS)),
      note: createTextSchema(MAX_WORKOUT_NOTE_LENGTH),
      isBackfilled: v.boolean(),
    }),
    v.check((entry) => entry.status === 'done' || (entry.intensity === null && entry.difficulty === null)),
  ),
  dismissedPrompts: v.object({ programId: id, promptId: id }),
  exercises: v.object({
    id,
    workoutName: name,
    name,
    isWeighted: v.boolean(),
    setCount: createIntegerSchema(1, MAX_SET_COUNT),
    sortIndex: index,
    isHidden: v.boolean(),
  }),
  setResults: v.object({
    ...workoutKey,
    exerciseId: id,
    setIndex: createIntegerSchema(0, MAX_SET_COUNT - 1),
    date: localDate,
    reps: v.nullable(createIntegerSchema(0, MAX_NUMERIC_VALUE)),
    weight: optionalValue,
    units,
    createdAt: instant,
  }),
  measurementDays: v.object({
    id,
    programId: v.nullable(id),
    date: localDate,
    units,
    weight: optionalValue,
    chest: optionalValue,
    arm: optionalValue,
    waist: optionalValue,
    hips: optionalValue,
    thigh: optionalValue,
    photoFileNames: v.pipe(v.array(id), v.maxLength(MAX_PHOTO_COUNT)),
    note: createTextSchema(MAX_MEASUREMENT_NOTE_LENGTH),
    createdAt: instant,
  }),
  fitTestDefinitions: v.object({ id, name: v.nullable(name), unit: v.picklist(FIT_TEST_UNITS) }),
  fitTests: v.object({ id, programId: v.nullable(id), date: localDate, units, createdAt: instant }),
  fitTestResults: v.object({
    fitTestId: id,
    definitionId: id,
    sortIndex: index,
    value: v.nullable(v.pipe(v.number(), v.minValue(-MAX_NUMERIC_VALUE), v.maxValue(MAX_NUMERIC_VALUE))),
  }),
  weightEntries: v.object({
    id,
    recordedAt: localDateTime,
    weight: positiveValue,
    units,
    note: createTextSchema(MAX_WEIGHT_NOTE_LENGTH),
    createdAt: instant,
  }),
};

export function parseRecord<Output>(
  schema: v.GenericSchema<Output>,
  value: unknown,
  location?: RecordLocation,
): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) throw new ArchiveError('invalidRecord', v.summarize(result.issues), location);
  return result.output;
}

/** Validates `values`, which are the rows of `table` from `firstIndex` on. */
export function parseRows<Name extends TableName>(
  table: Name,
  values: readonly unknown[],
  firstIndex: number,
): Rows[Name][] {
  return values.map((value, offset) =>
    parseRecord<Rows[Name]>(ROW_SCHEMAS[table], value, { table, index: firstIndex + offset }),
  );
}
