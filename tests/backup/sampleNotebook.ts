import type { Notebook } from '@/lib/backup/notebook';

import { concatBytes } from '../../dev/fakes/bytes';
import { createStubJpeg } from '../../dev/fakes/images';

/** The signature of a ZIP data descriptor, at which a streaming reader would end the entry. */
export const DESCRIPTOR_SIGNATURE = Uint8Array.of(0x50, 0x4b, 0x07, 0x08);

export const FRONT_PHOTO = concatBytes([
  createStubJpeg({ width: 600, height: 800 }, 'front'),
  DESCRIPTOR_SIGNATURE,
  new Uint8Array(32).fill(7),
]);
export const SIDE_PHOTO = createStubJpeg({ width: 600, height: 800 }, 'side');
export const SAMPLE_PHOTOS = new Map([
  ['front.jpg', FRONT_PHOTO],
  ['side.jpg', SIDE_PHOTO],
]);

const createdAt = '2026-12-01T08:00:00.000Z';

/** A record in every table. `tests/fixtures/backup-v1.zip` holds this notebook and `SAMPLE_PHOTOS`. */
export function createSampleNotebook(): Notebook {
  return {
    language: 'es',
    settings: {
      units: 'metric',
      reminderOn: true,
      reminderTime: '06:30',
      vibrate: false,
      weightGoal: { weight: 78, units: 'metric', direction: 'down' },
      lastBackup: { date: '2026-12-03', method: 'saved', suggestionKey: 'lean/backup-checkIn-1' },
    },
    records: {
      programs: [
        {
          id: 'elite',
          scheduleId: 'elite',
          bonus: false,
          startDate: '2026-10-01',
          status: 'archived',
          createdAt: '2026-10-01T08:00:00.000Z',
        },
        { id: 'lean', scheduleId: 'lean', bonus: true, startDate: '2026-12-01', status: 'active', createdAt },
      ],
      workoutEntries: [
        {
          id: 'entry-1',
          programId: 'lean',
          dayIndex: 1,
          workoutIndex: 0,
          workoutName: 'Garage circuit',
          status: 'done',
          performedDate: '2026-12-01',
          performedTime: '06:40',
          intensity: 'modified',
          difficulty: 4,
          session: null,
          note: '=a, "b"\nñ 💪',
          isBackfilled: false,
        },
        {
          id: 'entry-2',
          programId: 'lean',
          dayIndex: 2,
          workoutIndex: 0,
          workoutName: 'Run',
          status: 'skipped',
          performedDate: '2026-12-02',
          performedTime: '07:00',
          intensity: null,
          difficulty: null,
          session: null,
          note: '',
          isBackfilled: false,
        },
      ],
      dismissedPrompts: [{ programId: 'lean', promptId: 'checkIn-1' }],
      exercises: [
        {
          id: 'squat',
          workoutName: 'Garage circuit',
          name: 'Goblet squat',
          isWeighted: true,
          setCount: 2,
          sortIndex: 0,
          isHidden: false,
        },
      ],
      setResults: [
        {
          programId: 'lean',
          dayIndex: 1,
          workoutIndex: 0,
          exerciseId: 'squat',
          setIndex: 0,
          date: '2026-12-01',
          reps: 12,
          weight: 22.5,
          units: 'metric',
          createdAt,
        },
      ],
      measurementDays: [
        {
          id: 'day-1',
          programId: 'lean',
          date: '2026-12-01',
          units: 'metric',
          weight: 84.2,
          chest: 104,
          arm: 36.25,
          waist: 91,
          hips: null,
          thigh: 58,
          photoFileNames: ['front.jpg', 'side.jpg'],
          note: 'Before',
          createdAt,
        },
      ],
      fitTestDefinitions: [
        { id: 'toeTouch', name: null, unit: 'length' },
        { id: 'plank', name: 'Plank', unit: 'seconds' },
      ],
      fitTests: [{ id: 'test-1', programId: 'lean', date: '2026-12-01', units: 'metric', createdAt }],
      fitTestResults: [
        { fitTestId: 'test-1', definitionId: 'toeTouch', sortIndex: 0, value: -4.5 },
        { fitTestId: 'test-1', definitionId: 'plank', sortIndex: 1, value: null },
      ],
      weightEntries: [
        {
          id: 'weight-1',
          recordedAt: '2026-12-01T07:05',
          weight: 84.2,
          units: 'metric',
          note: '',
          createdAt,
        },
        {
          id: 'weight-2',
          recordedAt: '2026-12-03T21:40',
          weight: 185.4,
          units: 'imperial',
          note: 'Hotel',
          createdAt,
        },
      ],
    },
  };
}
