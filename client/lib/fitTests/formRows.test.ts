import { DEFAULT_DEFINITIONS } from './definitions';
import {
  applyTypedText,
  createFormRow,
  createInitialRows,
  getAbsentDefinitions,
  parseRows,
} from './formRows';

const TOE_TOUCH = { id: 'toeTouch', name: null, unit: 'length' };
const PUSH_UPS = { id: 'pushUps', name: null, unit: 'reps' };

describe('createInitialRows', () => {
  it('separates the sign of a saved negative length from its text', () => {
    const fitTest = { results: [{ definitionId: 'toeTouch', value: -2.5 }] };
    expect(createInitialRows({ fitTest, previousFitTest: null, definitions: [TOE_TOUCH] })).toEqual([
      { definition: TOE_TOUCH, text: '2.5', isNegative: true },
    ]);
  });
});

describe('applyTypedText', () => {
  it('takes a minus before a length as its sign', () => {
    expect(applyTypedText(createFormRow(TOE_TOUCH), '-3')).toMatchObject({ text: '3', isNegative: true });
  });

  it('leaves a minus before a vertical leap in the text', () => {
    const row = createFormRow({ id: 'verticalLeap', name: null, unit: 'length' });
    expect(applyTypedText(row, '-3')).toMatchObject({ text: '-3', isNegative: false });
  });

  it('leaves a minus before repetitions in the text', () => {
    expect(applyTypedText(createFormRow(PUSH_UPS), '-3')).toMatchObject({ text: '-3', isNegative: false });
  });
});

describe('parseRows', () => {
  it.each([
    ['2.5', -2.5],
    ['0', 0],
    ['', null],
  ])('reads "%s" with the negative sign as %s', (text, expectedValue) => {
    const rows = [{ definition: TOE_TOUCH, text, isNegative: true }, createFormRow(PUSH_UPS, 18)];
    expect(parseRows(rows)[0].value).toBe(expectedValue);
  });

  it('returns null when one result is invalid', () => {
    expect(parseRows([createFormRow(PUSH_UPS, 18), { ...createFormRow(TOE_TOUCH), text: '2,5' }])).toBeNull();
  });

  it.each(['reps', 'bpm'])('returns null for a fraction of %s', (unit) => {
    expect(parseRows([createFormRow({ id: 'custom', name: 'Custom', unit }, 7.5)])).toBeNull();
  });

  it('accepts a fraction of a second', () => {
    expect(parseRows([createFormRow({ id: 'wallSquat', name: null, unit: 'seconds' }, 7.5)])[0].value).toBe(
      7.5,
    );
  });

  it('returns null when every result is blank', () => {
    expect(parseRows([createFormRow(PUSH_UPS), createFormRow(TOE_TOUCH)])).toBeNull();
  });
});

describe('getAbsentDefinitions', () => {
  it('offers a removed default test under its stored name', () => {
    const rows = DEFAULT_DEFINITIONS.filter(({ id }) => id !== 'pushUps').map((definition) =>
      createFormRow(definition),
    );
    const renamedDefinition = { ...PUSH_UPS, name: 'Press-ups' };
    expect(getAbsentDefinitions(rows, [renamedDefinition])).toEqual([renamedDefinition]);
  });
});
