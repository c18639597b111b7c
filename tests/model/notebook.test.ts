import fc from 'fast-check';

import { getProgress } from '@/lib/program/progress';
import { deleteMeasurementDay } from '@/store/measurementEntry';
import { loadMeasurementDays } from '@/store/measurements';
import { recoverPhotos } from '@/store/photos';
import { archiveProgram, loadPrograms, resumeProgram } from '@/store/programs';
import { enableReminder, watchReminder } from '@/store/reminder';
import { saveSettings } from '@/store/settings';
import { deleteWorkout, undoWorkout } from '@/store/workoutEntries';

import { restoreBackupBytes, saveBackupBytes } from '../backup/notebooks';
import { addDay } from '../support/measurementDays';
import { getWorkoutKey, logNextWorkout, startTestProgram } from '../support/programs';
import { createTestStores, type TestStores } from '../support/testStores';
import {
  createModelWorkouts,
  getExpectedState,
  getModelWorkouts,
  type ModelNotebook,
} from './referenceModel';

interface Run {
  app: TestStores;
  stopWatching: () => void;
  model: ModelNotebook;
  backup: { bytes: Uint8Array; model: ModelNotebook } | null;
}

// Starting near the end lets a short sequence complete a program.
const PROGRAM_CHOICES = [
  { scheduleId: 'classic', bonus: false, firstDayIndex: 1 },
  { scheduleId: 'doubles', bonus: true, firstDayIndex: 1 },
  { scheduleId: 'lean', bonus: true, firstDayIndex: 89 },
  { scheduleId: 'elite', bonus: false, firstDayIndex: 27 },
] as const;

async function logWorkout({ app, model }: Run, status: 'done' | 'skipped') {
  const workout = getModelWorkouts(model).find((candidate) => candidate.status === null);
  if (!workout) return;
  workout.status = status;
  await logNextWorkout(app.stores, { status });
}

async function removeEntry({ app, model }: Run, choice: number, removeWorkout: typeof deleteWorkout) {
  const loggedWorkouts = getModelWorkouts(model).filter(({ status }) => status !== null);
  const workout = loggedWorkouts[choice % loggedWorkouts.length];
  if (!workout) return;
  workout.status = null;
  await removeWorkout(app.stores, getWorkoutKey(app.stores, workout.dayIndex, workout.workoutIndex));
}

/** Each command changes the model and the app alike. `choice` selects its target. */
const COMMANDS: Record<string, (run: Run, choice: number) => Promise<unknown>> = {
  start: async ({ app, model }, choice) => {
    const { scheduleId, bonus, firstDayIndex } = PROGRAM_CHOICES[choice % PROGRAM_CHOICES.length];
    model.currentIndex = model.programs.push(createModelWorkouts(scheduleId, bonus, firstDayIndex)) - 1;
    await startTestProgram(app.stores, { scheduleId, bonus, firstDayIndex });
  },
  log: (run) => logWorkout(run, 'done'),
  skip: (run) => logWorkout(run, 'skipped'),
  undo: (run, choice) => removeEntry(run, choice, undoWorkout),
  delete: (run, choice) => removeEntry(run, choice, deleteWorkout),
  startOver: async ({ app, model }) => {
    model.currentIndex = null;
    await archiveProgram(app.stores);
  },
  resume: async ({ app, model }, choice) => {
    if (model.programs.length === 0) return;
    model.currentIndex = choice % model.programs.length;
    const programs = (await loadPrograms(app.stores)).reverse();
    await resumeProgram(app.stores, programs[model.currentIndex].id);
  },
  changeUnits: async ({ app, model }) => {
    model.units = model.units === 'metric' ? 'imperial' : 'metric';
    await saveSettings(app.stores, { units: model.units });
  },
  addPhoto: async ({ app, model }) => {
    // `addDay` writes each photo's name as its content.
    const fileName = `${app.services.clock.getNow().getTime()}.jpg`;
    model.photos.push(fileName);
    await addDay(app.stores, '2027-01-10', { photoFileNames: [fileName] });
  },
  deletePhoto: async ({ app, model }) => {
    if (model.photos.shift() === undefined) return;
    await deleteMeasurementDay(app.stores, (await loadMeasurementDays(app.stores))[0]);
  },
  backUp: async (run) => {
    run.backup = { bytes: await saveBackupBytes(run.app), model: structuredClone(run.model) };
  },
  restore: async (run) => {
    if (!run.backup) return;
    run.model = structuredClone(run.backup.model);
    await restoreBackupBytes(run.app, run.backup.bytes);
  },
  relaunch: async (run) => {
    run.stopWatching();
    run.app = await run.app.relaunch();
    run.stopWatching = watchReminder(run.app.stores);
    await recoverPhotos(run.app.stores, () => undefined);
  },
};

function getActualState({ stores, fakes }: TestStores) {
  const { log } = stores.program.getState();
  const progress = log && getProgress(log);
  return {
    status: log?.program.status ?? null,
    nextDayIndex: progress?.nextDay?.dayIndex ?? null,
    percent: progress?.percent ?? null,
    reminder: fakes.notifications.getScheduledReminder()?.body ?? null,
    units: stores.settings.getState().units,
    photos: fakes.files
      .getFileNames('photos')
      .map((fileName) => fakes.files.getText({ directory: 'photos', fileName }))
      .sort(),
  };
}

const stepArbitrary = fc.tuple(fc.constantFrom('log', 'log', ...Object.keys(COMMANDS)), fc.nat(200));

it('agrees with the reference model after each step of a random sequence', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1, maxLength: 50, size: 'max' }), async (steps) => {
      const app = await createTestStores({ scenario: 'no-program' });
      await enableReminder(app.stores);
      const model: ModelNotebook = { programs: [], currentIndex: null, units: 'imperial', photos: [] };
      const run: Run = { app, model, backup: null, stopWatching: watchReminder(app.stores) };

      for (const [commandName, choice] of steps) {
        app.fakes.clock.advance(1000);
        await COMMANDS[commandName](run, choice);
        await new Promise(setImmediate);
        expect(getActualState(run.app)).toEqual(getExpectedState(run.model));
      }
      run.stopWatching();
    }),
    { seed: 90, numRuns: 40 },
  );
});
