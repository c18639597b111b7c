import { getProgress } from '@/lib/program/progress';

import { dumpStorage } from '../../tests/support/storageDump';
import { createTestStores } from '../../tests/support/testStores';

describe('scenarios', () => {
  it.each([
    ['day-1', 1, 0],
    ['mid-program', 33, 34],
    ['two-workouts', 29, 31],
    ['completed', undefined, 98],
    ['ten-years', 33, 34],
  ] as const)('%s has day %s next, at %i percent', async (scenario, expectedDayIndex, expectedPercent) => {
    const { stores } = await createTestStores({ scenario });

    const { nextDay, percent } = getProgress(stores.program.getState().log);

    expect([nextDay?.dayIndex, percent]).toEqual([expectedDayIndex, expectedPercent]);
  });

  it('ten-years holds 30 programs, 3,650 weigh-ins and 520 measurement days', async () => {
    const { tables } = dumpStorage((await createTestStores({ scenario: 'ten-years' })).fakes);

    const rowCounts = [tables.programs.length, tables.weight_entries.length, tables.measurement_days.length];

    expect(rowCounts).toEqual([30, 3650, 520]);
  });

  it('stores the same data on every run', async () => {
    const first = await createTestStores({ scenario: 'mid-program' });
    const second = await createTestStores({ scenario: 'mid-program' });

    expect(dumpStorage(second.fakes)).toEqual(dumpStorage(first.fakes));
  });

  it('dates no workout in the future when seeded just after midnight', async () => {
    const { stores } = await createTestStores({ scenario: 'two-workouts', now: '2027-01-10T00:05' });

    expect(stores.program.getState().log?.entries.at(-1)?.performedTime).toBe('00:05');
  });
});
