import { getFinishDate } from '@/lib/program/pace';

import { failEachWrite } from '../../tests/support/failEachWrite';
import {
  getCurrentLog,
  getCurrentProgress,
  getWorkoutKey,
  logNextWorkout,
  logWorkouts,
  startTestProgram,
} from '../../tests/support/programs';
import { createTestStores } from '../../tests/support/testStores';
import { archiveProgram, loadProgramLog, loadPrograms, resumeProgram } from './programs';
import { deleteWorkout, loadPreviousEntry } from './workoutEntries';

describe('a whole schedule', () => {
  it.each([
    ['classic', false, 90],
    ['classic', true, 110],
    ['lean', false, 90],
    ['lean', true, 110],
    ['mass', false, 90],
    ['doubles', false, 142],
    ['doubles', true, 151],
    ['elite', false, 34],
  ] as const)(
    'completes %s (bonus: %s) at 100%% with workout %i',
    async (scheduleId, bonus, workoutCount) => {
      const { stores } = await createTestStores({ scenario: 'no-program' });
      await startTestProgram(stores, { scheduleId, bonus });

      await logWorkouts(stores, workoutCount - 1);
      expect(getCurrentLog(stores).program.status).toBe('active');
      await logNextWorkout(stores);

      expect(getCurrentLog(stores).program.status).toBe('completed');
      expect(getCurrentProgress(stores)).toMatchObject({ percent: 100, nextDay: null });
    },
  );
});

describe('Start at', () => {
  it('moves the start date back so that the earlier days end yesterday', async () => {
    const { stores } = await createTestStores({ scenario: 'no-program' });
    await startTestProgram(stores, { firstDayIndex: 4 });
    const { program, entries } = getCurrentLog(stores);
    expect(program.startDate).toBe('2027-01-07');
    expect(entries.map(({ performedDate }) => performedDate)).toEqual([
      '2027-01-07',
      '2027-01-08',
      '2027-01-09',
    ]);
  });

  it('keeps a start date that is already early enough', async () => {
    const { stores } = await createTestStores({ scenario: 'no-program' });
    await startTestProgram(stores, { firstDayIndex: 4, startDate: '2026-12-20' });
    expect(getCurrentLog(stores).program.startDate).toBe('2026-12-20');
  });

  it('counts backfilled days toward the percent', async () => {
    const { stores } = await createTestStores({ scenario: 'no-program' });
    await startTestProgram(stores, { scheduleId: 'doubles', firstDayIndex: 46 });
    expect(getCurrentProgress(stores)).toMatchObject({ percent: 50, nextDay: { dayIndex: 46 } });
  });

  it('does not offer a backfilled entry as last time', async () => {
    const { stores } = await createTestStores({ scenario: 'no-program' });
    await startTestProgram(stores, { firstDayIndex: 8 });
    expect(
      await loadPreviousEntry(stores, getWorkoutKey(stores, 8), 'Total Synergistics', '2027-01-10'),
    ).toBeNull();
  });
});

describe('the finish date', () => {
  it('counts today when nothing was logged today', async () => {
    const { stores } = await createTestStores();
    expect(getFinishDate(getCurrentProgress(stores), '2027-01-10', '2027-01-10')).toBe('2027-04-09');
  });

  it('stays the same after the day is logged', async () => {
    const { stores } = await createTestStores();
    await logNextWorkout(stores);
    expect(getFinishDate(getCurrentProgress(stores), '2027-01-10', '2027-01-10')).toBe('2027-04-09');
  });

  it('counts from a start date that is ahead', async () => {
    const { stores } = await createTestStores();
    expect(getFinishDate(getCurrentProgress(stores), '2027-02-01', '2027-01-10')).toBe('2027-05-01');
  });
});

describe('archiving', () => {
  it('keeps the entries of an archived program', async () => {
    const { stores } = await createTestStores();
    await logWorkouts(stores, 2);
    await archiveProgram(stores);
    expect(stores.program.getState().log).toBeNull();
    expect((await loadProgramLog(stores, 'current-program')).entries).toHaveLength(2);
  });

  it('leaves an archived program archived when one of its entries is deleted', async () => {
    const { stores } = await createTestStores({ scenario: 'completed' });
    const key = getWorkoutKey(stores, 5);
    await archiveProgram(stores);
    await deleteWorkout(stores, key);
    expect((await loadProgramLog(stores, key.programId)).program.status).toBe('archived');
  });

  it('archives the current program when another is resumed', async () => {
    const { stores, fakes } = await createTestStores();
    fakes.clock.advance(86_400_000);
    await startTestProgram(stores, { scheduleId: 'mass' });
    await resumeProgram(stores, 'current-program');
    expect(await loadPrograms(stores)).toMatchObject([
      { scheduleId: 'mass', status: 'archived' },
      { scheduleId: 'classic', status: 'active' },
    ]);
  });

  it('resumes a fully logged program as completed', async () => {
    const { stores } = await createTestStores({ scenario: 'completed' });
    await archiveProgram(stores);
    await resumeProgram(stores, 'current-program');
    expect(getCurrentLog(stores).program.status).toBe('completed');
  });
});

describe.each(['once', 'persistent'] as const)('a write that fails %s', (mode) => {
  it('starts a backfilled program wholly or not at all', async () => {
    const { partialWrites } = await failEachWrite({
      mode,
      action: ({ stores }) => startTestProgram(stores, { firstDayIndex: 30 }),
    });
    expect(partialWrites).toEqual([]);
  });

  it('resumes a program wholly or not at all', async () => {
    const { partialWrites } = await failEachWrite({
      mode,
      prepare: ({ stores }) => startTestProgram(stores),
      action: ({ stores }) => resumeProgram(stores, 'current-program'),
    });
    expect(partialWrites).toEqual([]);
  });
});
