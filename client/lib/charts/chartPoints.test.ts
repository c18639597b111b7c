import { downsamplePoints, findNearestPoint, toChartTime } from './chartPoints';

describe('toChartTime', () => {
  it('returns a whole day number for a date', () => {
    expect(toChartTime('1970-01-11')).toBe(10);
  });

  it('returns the time of day as the fraction', () => {
    expect(toChartTime('1970-01-11T18:00')).toBe(10.75);
  });
});

describe('downsamplePoints', () => {
  const outliers = { 1234: 250, 2345: 90 };
  const points = Array.from({ length: 3650 }, (_, time) => ({
    time,
    value: outliers[time] ?? 180 + Math.sin(time),
  }));

  it('keeps every point of a series within the limit', () => {
    expect(downsamplePoints(points.slice(0, 120), 120)).toHaveLength(120);
  });

  it('returns at most maxPointCount points of a long series', () => {
    expect(downsamplePoints(points, 120).length).toBeLessThanOrEqual(120);
  });

  it('keeps the minimum and the maximum', () => {
    expect(downsamplePoints(points, 120)).toEqual(
      expect.arrayContaining([
        { time: 1234, value: 250 },
        { time: 2345, value: 90 },
      ]),
    );
  });

  it('keeps the first and the last point', () => {
    const result = downsamplePoints(points, 120);
    expect([result[0].time, result.at(-1).time]).toEqual([0, 3649]);
  });

  it('keeps the points in time order', () => {
    const times = downsamplePoints(points, 120).map(({ time }) => time);
    expect(times).toEqual([...times].sort((left, right) => left - right));
  });
});

describe('findNearestPoint', () => {
  it('returns the point closest in time', () => {
    const points = [0, 1, 10].map((time) => ({ time, value: 180 }));
    expect(findNearestPoint(points, 5).time).toBe(1);
  });
});
