import { createScheduleRows, getTopRowIndex } from '@/screens/schedule/scheduleRows';

const REGULAR_METRICS = { fontScale: 1, stacksRating: false };

function createDays(entry = null) {
  return Array.from({ length: 14 }, (_, offset) => ({
    dayIndex: offset + 1,
    state: entry ? 'done' : 'pending',
    workouts: [{ entry }],
  }));
}

it("scrolls to the week's header when it fits above the day", () => {
  const rows = createScheduleRows(createDays(), REGULAR_METRICS);
  expect(rows[getTopRowIndex(rows, 10, 300)]).toMatchObject({ type: 'week', dayIndex: 8 });
});

it('keeps only the earlier days that fit above the day', () => {
  const rows = createScheduleRows(createDays(), REGULAR_METRICS);
  expect(rows[getTopRowIndex(rows, 14, 120)]).toMatchObject({ type: 'day', dayIndex: 12 });
});

it.each([
  [false, 62],
  [true, 78],
])('with stacksRating %s, gives a rated day a height of %i', (stacksRating, expectedHeight) => {
  const rows = createScheduleRows(createDays({ difficulty: 4, note: '' }), { fontScale: 1, stacksRating });
  expect(rows[1].height).toBe(expectedHeight);
});
