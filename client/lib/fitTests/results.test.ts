import { DEFAULT_DEFINITIONS, isImprovement } from './definitions';
import { compareTestResults, formatResult, formatResultChange } from './results';

function createFitTest(date, valuesById, units = 'imperial') {
  const results = Object.entries(valuesById).map(([definitionId, value]) => ({ definitionId, value }));
  return { date, units, results };
}

function formatComparisons(fitTests) {
  return compareTestResults({ fitTests, definitions: DEFAULT_DEFINITIONS }, 'imperial').map(
    ({ definition: { id, unit }, first, latest, change }) => [
      id,
      formatResult(first.result, unit),
      formatResult(latest.result, unit),
      change && formatResultChange(change, unit),
    ],
  );
}

describe('compareTestResults', () => {
  it('counts 0 as a result', () => {
    const fitTests = [
      createFitTest('2026-12-05', { pullUps: 0 }),
      createFitTest('2027-03-10', { pullUps: 7 }),
    ];
    expect(formatComparisons(fitTests)).toEqual([['pullUps', '0', '7', '+7']]);
  });

  it('ignores blank results', () => {
    const fitTests = [null, 18, 41, null].map((pushUps, index) =>
      createFitTest(`2027-01-0${index + 1}`, { pushUps, pullUps: null }),
    );
    expect(formatComparisons(fitTests)).toEqual([['pushUps', '18', '41', '+23']]);
  });

  it('converts a length and keeps its sign', () => {
    const fitTests = [
      createFitTest('2026-12-05', { toeTouch: -7.62 }, 'metric'),
      createFitTest('2027-03-10', { toeTouch: 1.5 }),
    ];
    expect(formatComparisons(fitTests)).toEqual([['toeTouch', '−3.0', '1.5', '+4.5']]);
  });

  it('does not convert repetitions', () => {
    expect(formatComparisons([createFitTest('2026-12-05', { pushUps: 18 }, 'metric')])).toEqual([
      ['pushUps', '18', '18', null],
    ]);
  });

  it('orders the tests as in the latest fit test, with removed tests last', () => {
    const fitTests = [
      createFitTest('2026-12-05', { wallSquat: 64, pullUps: 0, pushUps: 18 }),
      createFitTest('2027-03-10', { pushUps: 41, pullUps: 7 }),
    ];
    expect(formatComparisons(fitTests).map(([id]) => id)).toEqual(['pushUps', 'pullUps', 'wallSquat']);
  });
});

describe('isImprovement', () => {
  it.each([
    ['restingHeartRate', -9, true],
    ['restingHeartRate', 4, false],
    ['pushUps', 23, true],
    ['pushUps', 0, false],
    ['addedByUser', 5, false],
  ])('for %s and a change of %d returns %s', (definitionId, change, expected) => {
    expect(isImprovement(definitionId, change)).toBe(expected);
  });
});
