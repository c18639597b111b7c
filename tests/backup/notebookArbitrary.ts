import fc from 'fast-check';

import { addDays } from '@/lib/dates/localDates';

import { concatBytes } from '../../dev/fakes/bytes';
import { DESCRIPTOR_SIGNATURE } from './sampleNotebook';

const date = fc.integer({ min: 0, max: 4000 }).map((dayCount) => addDays('2016-01-01', dayCount));
const time = fc.constantFrom('00:00', '02:30', '07:05', '23:59');
const createdAt = date.map((day) => `${day}T08:15:30.250Z`);
const units = fc.constantFrom('imperial', 'metric');
const value = fc.double({ min: 0.01, max: 1000, noNaN: true });
// sql.js ends a bound string at its first NUL character.
const note = fc.string({ unit: 'binary', maxLength: 40 }).filter((text) => !text.includes('\0'));
const name = note.filter((text) => text !== '');
const optional = fc.option;

const zipSignature = fc.constantFrom(
  DESCRIPTOR_SIGNATURE,
  Uint8Array.of(0x50, 0x4b, 0x03, 0x04),
  Uint8Array.of(0x50, 0x4b, 0x05, 0x06),
);
const photo = fc.array(fc.oneof(zipSignature, fc.uint8Array({ maxLength: 300 }))).map(concatBytes);

const outcome = fc.oneof(
  fc.constant({ status: 'skipped', intensity: null, difficulty: null }),
  fc.record({
    status: fc.constant('done'),
    intensity: optional(fc.constantFrom('normal', 'modified', 'mixed')),
    difficulty: optional(fc.integer({ min: 1, max: 5 })),
  }),
);

const settings = fc.record({
  units,
  reminderOn: fc.boolean(),
  reminderTime: time,
  vibrate: fc.boolean(),
  // drizzle rejects a value without a prototype, which neither the app nor the archive reader creates.
  weightGoal: optional(
    fc.record({ weight: value, units, direction: fc.constantFrom('down', 'up') }, { noNullPrototype: true }),
  ),
  lastBackup: fc.constant(null),
});

const workout = fc.record({
  outcome,
  entry: fc.record({
    workoutName: name,
    performedDate: date,
    performedTime: optional(time),
    session: optional(fc.constantFrom('am', 'pm')),
    note,
    isBackfilled: fc.boolean(),
  }),
  exercise: fc.record({
    workoutName: name,
    name,
    isWeighted: fc.boolean(),
    setCount: fc.integer({ min: 1, max: 10 }),
    sortIndex: fc.nat(50),
    isHidden: fc.boolean(),
  }),
  sets: fc.array(
    fc.record({ date, reps: optional(fc.nat(1000)), weight: optional(value), units, createdAt }),
    {
      maxLength: 3,
    },
  ),
});

const program = fc.record({
  schedule: fc.constantFrom(
    { scheduleId: 'classic', bonus: true },
    { scheduleId: 'doubles', bonus: false },
    { scheduleId: 'elite', bonus: false },
  ),
  startDate: date,
  createdAt,
  workouts: fc.array(workout, { maxLength: 5 }),
  promptIds: fc.subarray(['checkIn-1', 'backup-checkIn-1']),
});

const measurementDay = fc.record({
  photos: fc.array(photo, { maxLength: 4 }),
  date,
  units,
  ...Object.fromEntries(
    ['weight', 'chest', 'arm', 'waist', 'hips', 'thigh'].map((field) => [field, optional(value)]),
  ),
  note,
  createdAt,
});

const fitTest = fc.record({
  definition: fc.record({ name: optional(name), unit: fc.constantFrom('reps', 'seconds', 'bpm', 'length') }),
  result: optional(fc.integer({ min: -100_000, max: 100_000 }).map((hundredths) => hundredths / 100)),
  date,
  units,
  createdAt,
});

const weightEntry = fc.record({
  recordedAt: fc.tuple(date, time).map((parts) => parts.join('T')),
  weight: value,
  units,
  note,
  createdAt,
});

function linkProgramRecords(programs) {
  const workouts = programs.flatMap((source, programIndex) =>
    source.workouts.map((item, index) => ({
      ...item,
      id: `workout-${programIndex}-${index}`,
      key: { programId: `program-${programIndex}`, dayIndex: index + 1, workoutIndex: 0 },
    })),
  );
  return {
    programs: programs.map(({ schedule, workouts: _, promptIds, ...fields }, index) => ({
      ...schedule,
      ...fields,
      id: `program-${index}`,
      status: index === 0 ? 'active' : 'archived',
    })),
    dismissedPrompts: programs.flatMap(({ promptIds }, index) =>
      promptIds.map((promptId) => ({ programId: `program-${index}`, promptId })),
    ),
    workoutEntries: workouts.map((item) => ({ id: item.id, ...item.key, ...item.entry, ...item.outcome })),
    exercises: workouts.map(({ id, exercise }) => ({ id, ...exercise })),
    setResults: workouts.flatMap(({ id, key, sets }) =>
      sets.map((set, setIndex) => ({ ...key, ...set, exerciseId: id, setIndex })),
    ),
  };
}

/** A valid notebook, and its photos by file name. */
export const notebookArbitrary = fc
  .record({
    language: fc.constantFrom('system', 'en', 'es'),
    settings,
    programs: fc.array(program, { maxLength: 3 }),
    days: fc.array(measurementDay, { maxLength: 4 }),
    fitTests: fc.array(fitTest, { maxLength: 3 }),
    weights: fc.array(weightEntry),
  })
  .map(({ programs, days, fitTests, weights, ...preferences }) => {
    const programId = programs.length > 0 ? 'program-0' : null;
    const records = {
      ...linkProgramRecords(programs),
      measurementDays: days.map(({ photos, ...fields }, index) => ({
        ...fields,
        id: `day-${index}`,
        programId,
        photoFileNames: photos.map((_, photoIndex) => `${index}-${photoIndex}.jpg`),
      })),
      fitTestDefinitions: fitTests.map(({ definition }, index) => ({ ...definition, id: `test-${index}` })),
      fitTests: fitTests.map(({ definition, result, ...fields }, index) => ({
        ...fields,
        id: `fit-${index}`,
        programId,
      })),
      fitTestResults: fitTests.map(({ result }, index) => ({
        fitTestId: `fit-${index}`,
        definitionId: `test-${index}`,
        sortIndex: 0,
        value: result,
      })),
      weightEntries: weights.map((fields, index) => ({ ...fields, id: `weight-${index}` })),
    };
    const photoFiles = days.flatMap(({ photos }, index) =>
      photos.map((bytes, photoIndex) => [`${index}-${photoIndex}.jpg`, bytes]),
    );
    return { notebook: { ...preferences, records }, photos: new Map(photoFiles) };
  });
