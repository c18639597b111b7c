import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/settings/types';
import { describeRefusal } from '@/lib/weightImport/messages';
import type { Refusal } from '@/lib/weightImport/types';

import { pressButton, waitForText } from '../support/navigation';
import type { ScreenState } from '../support/screenState';

const DAILY_LINES = Array.from({ length: 412 }, (_, index) => {
  const date = new Date(Date.UTC(2025, 9, 19 + index)).toISOString().slice(0, 10);
  return `${date} 07:${10 + (index % 40)},${(199 - index * 0.03 + (index % 3) * 0.4).toFixed(1)},`;
});
const PROBLEM_LINES = [
  '2026-12-05,n/a,',
  '2031-12-06,186.2,',
  '2026-12-07,1864,',
  '2026-12-08,186,4',
  'Total,186.9,',
  `2025-10-01,199.4,${'A long note. '.repeat(30)}`,
];

const CLEAN_FILE = ['Date,Weight (lb),Note', ...DAILY_LINES].join('\n');
const UNITLESS_FILE = ['Date,Weight,Note', ...DAILY_LINES, '2026-12-05,n/a,'].join('\n');
const MIXED_FILE = [CLEAN_FILE, ...PROBLEM_LINES, ...DAILY_LINES.slice(0, 2)].join('\n');

const REFUSED_FILES: [name: string, content: string | Uint8Array, refusal: Refusal][] = [
  ['too-large', 'x'.repeat(10_500_000), { reason: 'tooLarge' }],
  ['too-many-rows', `Date,kg\n${'2026-01-05,68\n'.repeat(100_001)}`, { reason: 'tooManyRows' }],
  ['not-utf8', new Uint8Array([0xff, 0xfe, 0x44, 0x00]), { reason: 'notUtf8' }],
  ['empty', '', { reason: 'empty' }],
  ['no-header', '2026-01-05,68', { reason: 'noHeader' }],
  ['no-date-column', 'Week,Weight\n1,68', { reason: 'noDateColumn' }],
  ['no-weight-column', 'Date,Steps\n2026-01-05,8200', { reason: 'noWeightColumn' }],
  ['several-weight-columns', 'Date,Weight,Weight', { reason: 'severalWeightColumns' }],
  ['several-people', 'Date,User,kg\n2026-01-05,Sam,68\n2026-01-05,Alex,92', { reason: 'severalPeople' }],
  [
    'unclosed-quote',
    'Date,kg,Note\n2026-01-05,68,"a\n2026-01-06,68,',
    { reason: 'unclosedQuote', lineNumber: 2 },
  ],
];

async function openImport(page: Page, t: Translate): Promise<void> {
  await pressButton(page, t('settings.title'));
  await pressButton(page, t('dataSettings.importWeights'));
  await waitForText(page, t('weightImport.intro.title'));
}

async function pickFile(
  page: Page,
  t: Translate,
  content: string | Uint8Array,
  name = 'weight.csv',
): Promise<void> {
  await page.evaluate((document) => window.preview?.fakes.documentPicker.queueDocument(document), {
    name,
    content,
  });
  await pressButton(page, t('weightImport.chooseFile'));
}

async function openFile(
  page: Page,
  t: Translate,
  content: string | Uint8Array,
  name?: string,
): Promise<void> {
  await openImport(page, t);
  await pickFile(page, t, content, name);
}

function pressImport(page: Page, t: Translate): Promise<void> {
  return pressButton(page, t('weightImport.importCount', { count: DAILY_LINES.length }));
}

async function pauseWrites(page: Page): Promise<void> {
  await page.evaluate(() => void window.preview?.fakes.faults.pauseWrites());
}

async function importCleanFile(page: Page, t: Translate): Promise<void> {
  await openFile(page, t, CLEAN_FILE);
  await pressImport(page, t);
  await waitForText(page, t('weightImport.imported.message'));
}

const openersByName: Record<string, ScreenState['open']> = {
  intro: openImport,
  reading: async (page, t) => {
    await openImport(page, t);
    await pauseWrites(page);
    await pickFile(page, t, CLEAN_FILE);
    await waitForText(page, t('weightImport.reading'));
  },
  'read-failure': async (page, t) => {
    await openImport(page, t);
    await page.evaluate(() => window.preview?.fakes.faults.failWrite(1));
    await pickFile(page, t, CLEAN_FILE);
    await waitForText(page, t('weightImport.readFailure.title'));
  },
  'unit-question': async (page, t) => {
    await openFile(page, t, UNITLESS_FILE);
    await waitForText(page, t('weightImport.sections.new'));
  },
  'both-questions': async (page, t) => {
    await openFile(page, t, 'Date,Weight\n02/04/2026,86.9\n03/04/2026,86.5');
    await waitForText(page, t('weightImport.questions.unit'));
  },
  'mixed-date-orders': async (page, t) => {
    await openFile(page, t, 'Date,kg\n02/04/2026,86.9\n19/04/2026,86.5\n04/20/2026,86.1');
    await page.getByRole('radio', { name: t('weightImport.questions.dmy') }).click();
    await waitForText(page, t('weightImport.sections.skipped'));
  },
  preview: async (page, t) => {
    await openFile(page, t, MIXED_FILE, 'Measurement-Summary-2025-10-19-to-2026-12-04 (1).csv');
    await waitForText(page, t('weightImport.sections.duplicateDetail'));
  },
  'all-entries': async (page, t) => {
    await openFile(page, t, CLEAN_FILE);
    await pressButton(page, t('weightImport.rows.showAll', { rowCount: DAILY_LINES.length }));
    await page.getByRole('dialog').first().waitFor();
  },
  'all-unreadable-rows': async (page, t) => {
    await openFile(page, t, MIXED_FILE);
    await page.getByRole('button', { name: t('weightImport.rows.showAll', { rowCount: 5 }) }).click();
    await page.getByRole('dialog').first().waitFor();
  },
  'preview-error': async (page, t) => {
    await openImport(page, t);
    await page.evaluate(() => window.preview?.fakes.faults.failReads(/weight_entries/));
    await pickFile(page, t, CLEAN_FILE);
    await waitForText(page, t('common.readError.title'));
  },
  'nothing-new': async (page, t) => {
    await importCleanFile(page, t);
    await pressButton(page, t('common.done'));
    await pressButton(page, t('dataSettings.importWeights'));
    await pickFile(page, t, CLEAN_FILE);
    await waitForText(page, t('weightImport.nothingNew.allDuplicates'));
  },
  'nothing-readable': async (page, t) => {
    await openFile(page, t, 'Date,kg\n5 Jan,68.4\n12 Jan,68.1');
    await waitForText(page, t('weightImport.nothingNew.allSkipped'));
  },
  'no-weights': async (page, t) => {
    await openFile(page, t, 'Date,kg');
    await waitForText(page, t('weightImport.nothingNew.noWeights'));
  },
  importing: async (page, t) => {
    await openFile(page, t, CLEAN_FILE);
    await waitForText(page, t('weightImport.sections.new'));
    await pauseWrites(page);
    await pressImport(page, t);
    await waitForText(page, t('weightImport.importing'));
  },
  'import-failed': async (page, t) => {
    await openFile(page, t, CLEAN_FILE);
    await waitForText(page, t('weightImport.sections.new'));
    await page.evaluate(() => window.preview?.fakes.faults.setStorageFull(true));
    await pressImport(page, t);
    await waitForText(page, t('errors.storageFull'));
  },
  imported: importCleanFile,
};

export const states: ScreenState[] = [
  ...Object.entries(openersByName).map(([name, open]): ScreenState => ({ name, scenario: 'day-1', open })),
  ...REFUSED_FILES.map(([name, content, refusal]): ScreenState => ({
    name: `refusal-${name}`,
    scenario: 'day-1',
    open: async (page, t) => {
      await openFile(page, t, content);
      await waitForText(page, describeRefusal(refusal, t).title);
    },
  })),
];
