import { buildDay } from '../../../tests/support/measurementDays';
import { createEmptyDraft, getDraftStatus, parseDraft, toDraft } from './draft';

const emptyDraft = createEmptyDraft('2027-01-10', 'imperial');

test.each([
  ['nothing', {}, 'empty'],
  ['a note of spaces', { note: '  ' }, 'empty'],
  ['only a note', { note: 'Bloated' }, 'valid'],
  ['only a photo', { photoFileNames: ['front.jpg'] }, 'valid'],
  ['only a weight', { texts: { ...emptyDraft.texts, weight: '180' } }, 'valid'],
  ['a valid and an invalid field', { texts: { ...emptyDraft.texts, weight: '180', arm: '14,5' } }, 'invalid'],
])('a draft with %s has the expected status', (_description, changes, expectedStatus) => {
  expect(getDraftStatus({ ...emptyDraft, ...changes })).toBe(expectedStatus);
});

test('returns a day’s values and units unchanged through the form', () => {
  const day = buildDay('2026-06-12', { units: 'metric', weight: 80.5, arm: 36.25 });
  expect(parseDraft(toDraft(day))).toMatchObject({
    date: '2026-06-12',
    units: 'metric',
    weight: 80.5,
    arm: 36.25,
    waist: null,
  });
});
