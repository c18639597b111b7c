import { addDays, countDaysBetween, toLocalDateTime } from '@/lib/dates/localDates';
import { getLocalization, watchEnvironment } from '@/store/environment';

import { getCurrentLog, logNextWorkout, startTestProgram } from './support/programs';
import { createTestStores } from './support/testStores';

declare function setTimeZone(timeZone: string): void;

afterEach(() => jest.useRealTimers());

it('shows an entry logged at 23:30 in Los Angeles unchanged in Tokyo', async () => {
  setTimeZone('America/Los_Angeles');
  const { stores, fakes, relaunch } = await createTestStores();
  fakes.clock.setNow(new Date('2027-01-11T07:30:00Z'));
  await logNextWorkout(stores);

  setTimeZone('Asia/Tokyo');
  const { stores: tokyoStores } = await relaunch();
  const [{ performedDate, performedTime }] = getCurrentLog(tokyoStores).entries;
  const { dates } = getLocalization(tokyoStores);
  expect([dates.formatDate(performedDate), dates.formatTime(performedTime)]).toEqual(['Jan 10', '11:30 PM']);
});

describe.each([
  {
    timeZone: 'America/Los_Angeles',
    springDate: '2027-03-14',
    nextDate: '2027-03-15',
    springInstant: '2027-03-14T10:00:00Z',
  },
  {
    timeZone: 'Europe/Madrid',
    springDate: '2027-03-28',
    nextDate: '2027-03-29',
    springInstant: '2027-03-28T01:00:00Z',
  },
  {
    timeZone: 'Pacific/Auckland',
    springDate: '2027-09-26',
    nextDate: '2027-09-27',
    springInstant: '2027-09-25T14:00:00Z',
  },
])('in $timeZone', ({ timeZone, springDate, nextDate, springInstant }) => {
  beforeEach(() => setTimeZone(timeZone));

  it('reads the clock as 03:00 when daylight saving begins', () => {
    expect(toLocalDateTime(new Date(springInstant))).toBe(`${springDate}T03:00`);
  });

  it('adds one calendar day to the 23-hour day', () => {
    expect(addDays(springDate, 1)).toBe(nextDate);
  });

  it.each([
    ['2027-01-01', '2027-07-01', 181],
    ['2027-07-01', '2028-01-01', 184],
  ])('counts whole days from %s to %s across a daylight-saving change', (from, to, expectedDayCount) => {
    expect(countDaysBetween(from, to)).toBe(expectedDayCount);
  });

  it('formats a time inside the daylight-saving gap as stored', async () => {
    const { stores } = await createTestStores({ now: `${springDate}T12:00` });
    expect(getLocalization(stores).dates.formatTime('02:30')).toBe('2:30 AM');
  });

  it('formats 2026-06-12 as June 12', async () => {
    const { stores } = await createTestStores();
    expect(getLocalization(stores).dates.formatDate('2026-06-12')).toBe('Jun 12');
  });

  it('dates workouts one minute apart across midnight on consecutive days', async () => {
    const { stores, fakes } = await createTestStores({ now: `${springDate}T23:59` });
    await logNextWorkout(stores);
    fakes.clock.advance(60_000);
    await logNextWorkout(stores);
    expect(getCurrentLog(stores).entries.map(({ performedDate }) => performedDate)).toEqual([
      springDate,
      nextDate,
    ]);
  });

  it('backfills the 23-hour day as one day', async () => {
    const { stores } = await createTestStores({ now: `${nextDate}T00:10` });
    await startTestProgram(stores, { startDate: nextDate, firstDayIndex: 2 });
    expect(getCurrentLog(stores).program.startDate).toBe(springDate);
  });

  it('moves to the new day when the app stays open overnight', async () => {
    const { stores, fakes } = await createTestStores({ now: `${springDate}T23:59` });
    jest.useFakeTimers();
    const stopWatching = watchEnvironment(stores);
    fakes.clock.advance(60_000);
    jest.advanceTimersByTime(60_000);
    stopWatching();
    expect(stores.environment.getState().today).toBe(nextDate);
  });
});
