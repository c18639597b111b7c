import type { Units } from '@/lib/numbers/quantities';

import { splitWords } from './cellText';
import type { DateOrder } from './types';
import { getUnitsOfWord } from './weightCell';

export type ColumnRole =
  | 'date'
  | 'day'
  | 'time'
  | 'weight'
  | 'weightInGrams'
  | 'unitAsWeight'
  | 'unit'
  | 'note'
  | 'person'
  | 'measurementKind'
  | 'measurementValue'
  | 'repetitions';

export interface Heading {
  role: ColumnRole | null;
  units: Units | null;
  dateOrder: DateOrder | null;
}

/**
 * A heading must match whole, apart from its unit and its filler words. An unknown qualifier therefore
 * excludes a column: "goal weight", "weight trend" and "peso ideal" are not the weight.
 */
const ROLE_PATTERNS: [ColumnRole, RegExp][] = [
  ['date', /^((start )?date|date ?time|time ?stamp|fecha|fecha hora|dia hora|marca temporal)$/],
  ['day', /^(day|dia)$/],
  ['time', /^((start )?time|time day|hour|hora|tiempo)$/],
  ['weight', /^((body ?)?weight|(weight )?body mass|wt|weigh|peso( corporal)?|masa corporal|pesaje)$/],
  ['weightInGrams', /^(weight|peso) (g|grams|gramos)$/],
  ['unit', /^((weight )?units?|unidad(es)?( peso| medida)?)$/],
  ['note', /^(notes?|comments?|remarks?|memo|notas?|comentarios?|observacion(es)?)$/],
  ['person', /^((family )?members?|user|(user ?)?name|person|miembros?( familia)?|usuario|nombre|persona)$/],
  ['measurementKind', /^(metric|measure|type|medida|metrica|tipo)$/],
  ['measurementValue', /^(value|amount|valor|cantidad)$/],
  ['repetitions', /^(reps|repetitions|repeticiones)$/],
];

/** Filler words that are a heading when they stand alone. */
const STANDALONE_ROLES = new Map<string, ColumnRole>([
  ['log', 'note'],
  ['measurement', 'measurementKind'],
  ['medicion', 'measurementKind'],
  ['recorded at', 'date'],
  ['measured at', 'date'],
]);

const FILLER_WORDS = new Set(
  [
    'of in at and my the measurement measured recorded entry log local current actual daily morning scale',
    'de del la en y mi medicion registro registrado diario ayunas bascula',
    'd dd m mm yy yyyy aa aaaa h hh ss',
  ].flatMap((words) => words.split(' ')),
);

/** Reads the order that a heading such as "Date (dd/mm/yyyy)" states. */
function findDateOrder(label: string): DateOrder | null {
  if (/\bdd? mm? (yy|aa)/.test(label)) return 'dmy';
  return /\bmm? dd? (yy|aa)/.test(label) ? 'mdy' : null;
}

function findRole(words: string[], units: Units | null): ColumnRole | null {
  const name = words.filter((word) => !FILLER_WORDS.has(word) && getUnitsOfWord(word) === null).join(' ');
  if (name === '') return units === null ? (STANDALONE_ROLES.get(words.join(' ')) ?? null) : 'unitAsWeight';
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? null;
}

/** Reads the meaning of a column heading, or of a measurement's name, in English or Spanish. */
export function parseHeading(cell: string): Heading {
  const words = splitWords(cell);
  const namedUnits = [...new Set(words.map(getUnitsOfWord))].filter((units) => units !== null);
  // "Weight (kg/lb)" names both units and so settles neither.
  const units = namedUnits.length === 1 ? (namedUnits[0] ?? null) : null;
  return { role: findRole(words, units), units, dateOrder: findDateOrder(words.join(' ')) };
}
