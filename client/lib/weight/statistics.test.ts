import { computeWeightStatistics } from './statistics';

function createEntries(weights) {
  return weights.map((weight, index) => ({
    recordedAt: `2027-01-0${index + 1}T07:00`,
    weight,
    units: 'imperial',
  }));
}

it('returns null without entries', () => {
  expect(computeWeightStatistics([], 'imperial')).toBeNull();
});

it('has no change for a single entry', () => {
  expect(computeWeightStatistics(createEntries([180]), 'imperial').change).toBeNull();
});

it('finds the start, latest, lowest and highest weight and the change', () => {
  expect(computeWeightStatistics(createEntries([180, 183, 176, 178]), 'imperial')).toMatchObject({
    start: { date: '2027-01-01', weight: { value: 180 } },
    highest: { date: '2027-01-02', weight: { value: 183 } },
    lowest: { date: '2027-01-03', weight: { value: 176 } },
    latest: { date: '2027-01-04', weight: { value: 178 } },
    change: { value: -2 },
  });
});
