import { createExercise, createSet } from '../../../tests/support/worksheets';
import { createDraft, parseDraft, stepDraft, type SetDraft } from './setDraft';
import type { Worksheet } from './types';
import { getSetRows } from './worksheetRows';

const DRAFT: SetDraft = { reps: '10', weight: '20', isWeighted: true, units: 'imperial' };

function createDrafts(fields: Partial<Worksheet>, units: SetDraft['units'] = 'imperial') {
  const worksheet = {
    exercises: [createExercise()],
    results: [],
    earlierSets: [],
    earlierBestSets: [],
    ...fields,
  };
  return getSetRows(worksheet).map((row) => createDraft(row, units));
}

describe('createDraft', () => {
  it('starts at 10 reps and no weight without a result', () => {
    expect(createDrafts({})).toMatchObject([{ reps: '10', weight: '' }]);
  });

  it('prefills each set from the same set of last time, and an added set from the last one', () => {
    const earlierSets = [createSet({ setIndex: 1, reps: 8 }), createSet({ reps: 12 })];

    const drafts = createDrafts({ exercises: [createExercise({ setCount: 3 })], earlierSets });

    expect(drafts.map(({ reps }) => reps)).toEqual(['12', '8', '8']);
  });

  it('prefills a second set from the first when there is no earlier workout', () => {
    const drafts = createDrafts({
      exercises: [createExercise({ setCount: 2 })],
      results: [createSet({ reps: 7 })],
    });

    expect(drafts[1]).toMatchObject({ reps: '7', weight: '20' });
  });

  it('converts the prefilled weight to the current units', () => {
    expect(createDrafts({ earlierSets: [createSet()] }, 'metric')).toMatchObject([
      { weight: '9.1', units: 'metric' },
    ]);
  });

  it('keeps a logged set in its own units', () => {
    expect(createDrafts({ results: [createSet()] }, 'metric')).toMatchObject([
      { weight: '20', units: 'imperial' },
    ]);
  });

  it('prefills no weight when the exercise is no longer weighted', () => {
    const drafts = createDrafts({
      exercises: [createExercise({ isWeighted: false })],
      earlierSets: [createSet()],
    });

    expect(drafts).toMatchObject([{ weight: '', isWeighted: false }]);
  });
});

describe('stepDraft', () => {
  it.each([
    ['adds 1 rep', {}, 'reps', 1, '11'],
    ['stops at 0 reps', { reps: '0' }, 'reps', -1, '0'],
    ['adds 2.5 lb', {}, 'weight', 1, '22.5'],
    ['subtracts 1 kg', { weight: '9.1', units: 'metric' }, 'weight', -1, '8.1'],
    ['empties a weight that reaches 0', { weight: '2' }, 'weight', -1, ''],
    ['starts an empty weight at one step', { weight: '' }, 'weight', 1, '2.5'],
    ['stops at a weight of 1000', { weight: '999' }, 'weight', 1, '1000'],
  ] as const)('%s', (_name, fields, field, direction, expectedText) => {
    expect(stepDraft({ ...DRAFT, ...fields }, field, direction)[field]).toBe(expectedText);
  });
});

describe('parseDraft', () => {
  it('accepts 0 reps and an empty weight', () => {
    expect(parseDraft({ ...DRAFT, reps: '0', weight: '' })).toEqual({
      reps: 0,
      weight: null,
      units: 'imperial',
    });
  });

  it.each([{ reps: '' }, { reps: '8.5' }, { reps: '1001' }, { weight: '22,5' }, { weight: '0' }])(
    'rejects %j',
    (fields) => {
      expect(parseDraft({ ...DRAFT, ...fields })).toBeNull();
    },
  );
});
