import { parseWeightFile } from '@/lib/weightImport/parseWeightFile';
import { resolveRows } from '@/lib/weightImport/resolveRows';
import type { Answers, WeightFile } from '@/lib/weightImport/types';

export const NO_ANSWERS: Answers = { units: null, dateOrder: null };

/** Throws if the parser refuses `text`. */
export async function parseCsv(text: string): Promise<WeightFile> {
  const result = await parseWeightFile(new TextEncoder().encode(text));
  if (result.status === 'refused') throw new Error(`The file was refused: ${result.refusal.reason}`);
  return result.file;
}

/** Parses `text` and applies `answers` on 2027-01-10. */
export async function resolveCsv(text: string, answers: Partial<Answers> = {}) {
  return resolveRows(await parseCsv(text), { ...NO_ANSWERS, ...answers }, '2027-01-10');
}
