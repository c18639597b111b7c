import { MAX_NUMERIC_VALUE } from '@/constants/limits';

export interface NumberRules {
  allowsZero?: boolean;
  isInteger?: boolean;
}

type NumberInputError = 'comma' | 'format' | 'tooManyDecimals' | 'notWhole' | 'zero' | 'tooLarge';

export type NumberInput =
  | { status: 'empty'; value: null }
  | { status: 'valid'; value: number }
  | { status: 'invalid'; value: null; error: NumberInputError };

const NUMBER_PATTERN = /^\d+(?:\.(\d+))?$/;
const MAX_DECIMAL_COUNT = 2;

function findError(
  text: string,
  { allowsZero = false, isInteger = false }: NumberRules,
): NumberInputError | null {
  if (text.includes(',')) return isInteger ? 'notWhole' : 'comma';
  const match = NUMBER_PATTERN.exec(text);
  if (isInteger && (!match || match[1] !== undefined)) return 'notWhole';
  if (!match) return 'format';
  if ((match[1] ?? '').length > MAX_DECIMAL_COUNT) return 'tooManyDecimals';
  if (Number(text) === 0 && !allowsZero) return 'zero';
  return Number(text) > MAX_NUMERIC_VALUE ? 'tooLarge' : null;
}

export function parseNumberInput(text: string, rules: NumberRules = {}): NumberInput {
  const trimmedText = text.trim();
  if (trimmedText === '') return { status: 'empty', value: null };
  const error = findError(trimmedText, rules);
  return error ? { status: 'invalid', value: null, error } : { status: 'valid', value: Number(trimmedText) };
}

/** Returns `text` with its comma replaced by a dot, if that makes it valid. */
export function getDotSuggestion(text: string, rules: NumberRules = {}): string | null {
  const suggestion = text.trim().replace(',', '.');
  return text.includes(',') && parseNumberInput(suggestion, rules).status === 'valid' ? suggestion : null;
}

/** The text that a form shows for a stored value. It has a dot in every language. */
export function toInputText(value: number | null): string {
  return value === null ? '' : String(value);
}
