import type { QueryRunner } from '@/database/database';
import { insertRows } from '@/database/insertRows';
import { updateSettings } from '@/database/repositories/settings';
import { fitTestDefinitions, fitTestResults, fitTests } from '@/database/schema/fitTests';
import { measurementDays } from '@/database/schema/measurements';
import { programs, workoutEntries } from '@/database/schema/program';
import { weightEntries } from '@/database/schema/weight';
import { setResults } from '@/database/schema/worksheet';
import { getTimePart, joinDateTime, type LocalDateTime } from '@/lib/dates/localDates';
import { DEFAULT_DEFINITIONS } from '@/lib/fitTests/definitions';
import type { FitTest } from '@/lib/fitTests/types';
import type { MeasurementDay } from '@/lib/measurements/types';
import type { WorkoutEntry } from '@/lib/program/types';
import { getLocalNow, getToday } from '@/store/environment';
import { acceptAgreement } from '@/store/startup';
import { createStores } from '@/store/stores';

import type { FakeControls, FakeDevice } from '../fakes/createFakeServices';
import type { ProgramRecords, SampleMeasurementDay } from './records';
import { SCENARIOS, type ScenarioName } from './scenarios';

/** Writes each day's photos, and returns the days with their file names. */
async function writePhotos(fakes: FakeControls, days: SampleMeasurementDay[]): Promise<MeasurementDay[]> {
  const bytesByPhoto = new Map<string, Uint8Array>();
  const storedDays: MeasurementDay[] = [];
  for (const { photos, ...day } of days) {
    const photoFileNames: string[] = [];
    for (const [index, photo] of photos.entries()) {
      const key = JSON.stringify(photo);
      const bytes = bytesByPhoto.get(key) ?? (await fakes.imageCodec.drawSamplePhoto(photo));
      bytesByPhoto.set(key, bytes);
      const fileName = `sample-${day.date}-${index + 1}.jpg`;
      fakes.files.putFile({ directory: 'photos', fileName }, bytes);
      photoFileNames.push(fileName);
    }
    storedDays.push({ ...day, photoFileNames });
  }
  return storedDays;
}

/** Early in the morning, today's workout would otherwise lie in the future. */
function limitTime(entry: WorkoutEntry, now: LocalDateTime): WorkoutEntry {
  const isFuture = joinDateTime(entry.performedDate, entry.performedTime ?? '00:00') > now;
  return isFuture ? { ...entry, performedTime: getTimePart(now) } : entry;
}

async function insertProgramRecords(
  runner: QueryRunner,
  records: ProgramRecords,
  now: LocalDateTime,
): Promise<void> {
  const entries = records.entries.map((entry) => limitTime(entry, now));
  await insertRows(runner, programs, [records.program]);
  await insertRows(runner, workoutEntries, entries);
  await insertRows(runner, setResults, records.setResults);
}

async function insertFitTests(runner: QueryRunner, tests: FitTest[]): Promise<void> {
  if (tests.length === 0) return;
  const resultRows = tests.flatMap(({ id: fitTestId, results }) =>
    results.map((result, sortIndex) => ({ ...result, fitTestId, sortIndex })),
  );
  await insertRows(runner, fitTestDefinitions, DEFAULT_DEFINITIONS);
  await insertRows(runner, fitTests, tests);
  await insertRows(runner, fitTestResults, resultRows);
}

/** Stores the scenario's data on a new device, dated relative to its clock, with the agreement accepted. */
export async function seedScenario({ services, fakes }: FakeDevice, name: ScenarioName): Promise<void> {
  const stores = createStores(services);
  await acceptAgreement(stores);
  const now = getLocalNow(stores);
  const { programs: programRecords, bodies, settings } = SCENARIOS[name](getToday(stores));

  const sampleDays = bodies.flatMap((body) => body.measurementDays);
  const days = await writePhotos(fakes, sampleDays);
  const tests = bodies.flatMap((body) => body.fitTests);
  const weights = bodies.flatMap((body) => body.weights).filter(({ recordedAt }) => recordedAt <= now);
  const allSettings = { ...stores.settings.getState(), ...settings };

  await stores.database.write(async (runner) => {
    for (const records of programRecords) await insertProgramRecords(runner, records, now);
    await insertRows(runner, measurementDays, days);
    await insertFitTests(runner, tests);
    await insertRows(runner, weightEntries, weights);
    await updateSettings(runner, allSettings);
  });
  await stores.database.close();
  if (allSettings.reminderOn) fakes.notifications.setPermission('granted');
}
