import type { Answers, ParsedRow, Question, WeightFile } from './types';

/** Returns a row whose date depends on the order, preferring one that both orders can read. */
export function findOrderDependentRow({ rows }: WeightFile): ParsedRow | undefined {
  const dependentRows = rows.filter(({ dateReadings }) => dateReadings.dmy !== dateReadings.mdy);
  return dependentRows.find(({ dateReadings }) => dateReadings.dmy && dateReadings.mdy) ?? dependentRows[0];
}

/** Lists what the file does not settle. */
export function listQuestions(file: WeightFile): Question[] {
  const questions: Question[] = [];
  if (file.rows.some(({ units }) => units === null)) questions.push('unit');
  if (file.provenDateOrders.length !== 1 && findOrderDependentRow(file)) questions.push('dateOrder');
  return questions;
}

export function listOpenQuestions(questions: Question[], { units, dateOrder }: Answers): Question[] {
  return questions.filter((question) => (question === 'unit' ? units : dateOrder) === null);
}
