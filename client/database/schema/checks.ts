import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { MAX_NUMERIC_VALUE } from '@/constants/limits';

// A CHECK constraint takes no bound parameters, so these helpers inline their constants.

export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams();
}

export function isBetween(expression: SQLiteColumn | SQL, minimum: number, maximum: number): SQL {
  return sql`${expression} between ${minimum} and ${maximum}`.inlineParams();
}

export function isPositiveValue(column: SQLiteColumn): SQL {
  return sql`${column} > 0 and ${column} <= ${MAX_NUMERIC_VALUE}`.inlineParams();
}

export function hasMaxLength(column: SQLiteColumn, maxLength: number): SQL {
  return sql`length(${column}) <= ${maxLength}`.inlineParams();
}
