import { formatSet } from './setFormat';

describe('formatSet', () => {
  it('shows reps times weight', () => {
    expect(formatSet({ reps: 10, weight: 22.5, units: 'imperial' }, 'imperial')).toBe('10 × 22.5 lb');
  });

  it('shows only the reps without a weight', () => {
    expect(formatSet({ reps: 0, weight: null, units: 'imperial' }, 'imperial')).toBe('0');
  });

  it('rounds a converted weight to one decimal', () => {
    expect(formatSet({ reps: 10, weight: 25, units: 'imperial' }, 'metric')).toBe('10 × 11.3 kg');
  });
});
