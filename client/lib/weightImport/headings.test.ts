import { parseHeading } from './headings';

describe('parseHeading', () => {
  it.each([
    ['WEIGHT', null],
    ['Weight(lb)', 'imperial'],
    ['weightKg', 'metric'],
    ['body_weight_lbs', 'imperial'],
    ['Peso corporal en kilos', 'metric'],
    ['Weight （kg）', 'metric'],
    ['Weight (kg/lb)', null],
  ])('takes %s for the weight, with units %s', (text, units) => {
    expect(parseHeading(text)).toMatchObject({ role: 'weight', units });
  });

  it.each([
    'weight trend',
    'Goal Weight',
    'Start weight',
    'Fat-free Body Weight(lb)',
    'Weight change (kg)',
    'Weight %',
    'Weight (st)',
    'Muscle mass (kg)',
    'Peso ideal',
  ])('gives %s no role', (text) => {
    expect(parseHeading(text).role).toBeNull();
  });

  it.each(['#date', 'dateTime', 'Date/Time', 'Fecha y hora', 'Fecha de medición', 'Timestamp'])(
    'takes %s for the date',
    (text) => {
      expect(parseHeading(text).role).toBe('date');
    },
  );
});
