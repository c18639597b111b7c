import { sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_MEASUREMENT_NOTE_LENGTH, MAX_PHOTO_COUNT } from '@/constants/limits';
import { TAPE_FIELDS, type MeasurementDraft } from '@/lib/measurements/types';
import { UNIT_SYSTEMS } from '@/lib/numbers/quantities';

import { filledFieldMask } from '../filledFieldMask';
import { hasMaxLength, isBetween, isOneOf, isPositiveValue } from './checks';
import { programs } from './program';

export const measurementDays = sqliteTable(
  'measurement_days',
  {
    id: text().primaryKey(),
    programId: text().references(() => programs.id),
    date: text().notNull(),
    units: text({ enum: UNIT_SYSTEMS }).notNull(),
    weight: real(),
    chest: real(),
    arm: real(),
    waist: real(),
    hips: real(),
    thigh: real(),
    photoFileNames: text({ mode: 'json' }).$type<string[]>().notNull(),
    note: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('measurement_days_date').on(table.date, table.createdAt, table.id),
    index('measurement_days_filled_fields').on(filledFieldMask, table.date, table.createdAt, table.id),
    index('measurement_days_program').on(table.programId, table.date, table.createdAt, table.id),
    check('measurement_days_units', isOneOf(table.units, UNIT_SYSTEMS)),
    check('measurement_days_weight', isPositiveValue(table.weight)),
    ...TAPE_FIELDS.map((field) => check(`measurement_days_${field}`, isPositiveValue(table[field]))),
    check(
      'measurement_days_photos',
      isBetween(sql`json_array_length(${table.photoFileNames})`, 0, MAX_PHOTO_COUNT),
    ),
    check('measurement_days_note', hasMaxLength(table.note, MAX_MEASUREMENT_NOTE_LENGTH)),
  ],
);

export const measurementDrafts = sqliteTable(
  'measurement_drafts',
  {
    id: integer().primaryKey(),
    draft: text({ mode: 'json' }).$type<MeasurementDraft>().notNull(),
  },
  (table) => [check('measurement_drafts_single_row', sql`${table.id} = 1`)],
);
