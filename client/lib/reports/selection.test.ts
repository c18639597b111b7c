import { getPresetRange, resolveProgram } from './selection';

it.each([
  ['all', null],
  ['last30Days', { from: '2026-12-12', to: '2027-01-10' }],
  ['last90Days', { from: '2026-10-13', to: '2027-01-10' }],
  ['thisYear', { from: '2027-01-01', to: '2027-01-10' }],
] as const)('on 2027-01-10 the preset %s is %j', (preset, expected) => {
  expect(getPresetRange(preset, '2027-01-10')).toEqual(expected);
});

describe('resolveProgram', () => {
  const programs = [
    { id: 'newest', status: 'archived' },
    { id: 'resumed', status: 'active' },
  ];

  it('defaults a report on one program to the current one, even if another is newer', () => {
    expect(resolveProgram({ kind: 'journey', programId: null }, programs)?.id).toBe('resumed');
  });

  it('falls back to all programs when a restore removed the chosen one', () => {
    expect(resolveProgram({ kind: 'fitness', programId: 'removed' }, programs)).toBeNull();
  });
});
