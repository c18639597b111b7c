import type { Instant } from '@/lib/dates/localDates';

export const EXPORT_KINDS = ['fitness', 'weight', 'workouts', 'journey', 'worksheet'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export interface ExportRecord {
  id: string;
  kind: ExportKind;
  /** The name, without extension, of the HTML and CSV files in the `exports` directory. */
  baseName: string;
  /** The text of "Share summary". */
  summary: string;
  createdAt: Instant;
}
