import { sql, type SQL } from 'drizzle-orm';

import { MEASUREMENT_FIELDS } from '@/lib/measurements/types';

/**
 * A bit mask of the fields that a row of `measurement_days` has filled. SQLite uses an index on an
 * expression only for the identical expression, so the schema and the queries share this one.
 */
export const filledFieldMask: SQL = sql.raw(
  MEASUREMENT_FIELDS.map((field, index) => `(${field} is not null) * ${2 ** index}`).join(' + '),
);

export const ALL_FIELD_MASKS = Array.from({ length: 2 ** MEASUREMENT_FIELDS.length }, (_, mask) => mask);
