import { createChartLayout } from './chartLayout';
import { toChartTime } from './chartPoints';

const PLOT = { left: 0, top: 0, right: 114, bottom: 100 };

function createPoints(valuesByDate) {
  return Object.entries(valuesByDate).map(([date, value]) => ({ time: toChartTime(date), value }));
}

function createLayout(valuesByDate) {
  return createChartLayout({ points: createPoints(valuesByDate) }, PLOT);
}

it('returns null without points', () => {
  expect(createLayout({})).toBeNull();
});

it('draws one point as a centered dot without a line', () => {
  expect(createLayout({ '2027-01-01': 180.4 })).toMatchObject({ dots: [{ x: 57, y: 50 }], linePath: null });
});

it('draws equal values as a centered line', () => {
  expect(createLayout({ '2027-01-01': 180.4, '2027-01-05': 180.4 }).linePath).toBe('M7,50L107,50');
});

it('spaces the points by elapsed time', () => {
  const { dots } = createLayout({ '2027-01-01': 180, '2027-01-02': 181, '2027-01-11': 179 });
  expect(dots.map(({ x }) => x)).toEqual([7, 17, 107]);
});

it('labels the value axis with round numbers that enclose the values', () => {
  const { valueTicks } = createLayout({ '2027-01-01': 186.4, '2027-03-01': 171.3 });
  expect(valueTicks.map(({ label }) => label)).toEqual(['170', '175', '180', '185', '190']);
});

it('labels no negative value when every value is zero', () => {
  const { valueTicks } = createLayout({ '2027-01-01': 0, '2027-01-02': 0 });
  expect(valueTicks.map(({ label }) => label)).toEqual(['0', '1']);
});

it('labels the first, middle and last date', () => {
  const { dateTicks } = createLayout({ '2026-12-05': 186, '2027-01-10': 180 });
  expect(dateTicks.map(({ date }) => date)).toEqual(['2026-12-05', '2026-12-23', '2027-01-10']);
});

it('labels one date when all points share it', () => {
  const { dateTicks } = createLayout({ '2027-01-10T07:05': 180, '2027-01-10T21:40': 182 });
  expect(dateTicks.map(({ date }) => date)).toEqual(['2027-01-10']);
});

it('draws the line through the trend when there is one', () => {
  const points = createPoints({ '2027-01-01': 179, '2027-01-02': 181 });
  const trend = createPoints({ '2027-01-01': 180, '2027-01-02': 180 });
  expect(createChartLayout({ points, trend }, PLOT).linePath).toBe('M7,50L107,50');
});

it('draws at most 120 dots for a hundred years of points', () => {
  const points = Array.from({ length: 36_500 }, (_, time) => ({ time, value: 180 + Math.sin(time) }));
  expect(createChartLayout({ points }, PLOT).dots.length).toBeLessThanOrEqual(120);
});
