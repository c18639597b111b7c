import type { LocalDate } from '@/lib/dates/localDates';

import type { ExportKind } from './types';

export const MIME_TYPES = { html: 'text/html', csv: 'text/csv', pdf: 'application/pdf' } as const;

export type ReportFormat = keyof typeof MIME_TYPES;

/** A PDF is made from the HTML file when it is shared. */
export const STORED_FORMATS = ['html', 'csv'] as const;

const LETTER_REGION_CODES = 'US CA MX PR BZ CL CO CR DO GT NI PA PH SV VE'.split(' ');

export function getExportBaseName(kind: ExportKind, today: LocalDate): string {
  return kind === 'worksheet' ? `worksheet-${today}` : `${kind}-report-${today}`;
}

export function getStoredFileNames(baseName: string): string[] {
  return STORED_FORMATS.map((format) => `${baseName}.${format}`);
}

export function isReportFileName(fileName: string): boolean {
  return Object.keys(MIME_TYPES).some((format) => fileName.endsWith(`.${format}`));
}

export function getPaperSize(regionCode: string | null): 'letter' | 'a4' {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}
