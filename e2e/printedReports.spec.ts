import { writeFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { getExportBaseName } from '@/lib/reports/exportFiles';
import { EXPORT_KINDS, type ExportKind } from '@/lib/reports/types';
import type { Language } from '@/lib/settings/types';
import { createI18n } from '@/locales/i18n';

import { openPreview, SMALL_PHONE_SIZE } from './support/preview';
import { includePhotos, openReport } from './support/reports';
import { openWorksheetMenuItem } from './support/worksheet';

/** The area inside the 13 mm margins, in CSS pixels. */
const PRINTABLE_SIZES = { Letter: { width: 717, height: 957 }, A4: { width: 695, height: 1024 } };

/** Exports a report of a completed program, or a worksheet with earlier results, and returns its HTML file. */
async function exportHtml(page: Page, kind: ExportKind, language: Language): Promise<string> {
  const t = createI18n(language).getFixedT(language);
  await openPreview(page, { scenario: kind === 'worksheet' ? 'mid-program' : 'completed', language });
  if (kind === 'worksheet') await openWorksheetMenuItem(page, t, t('worksheet.report.open'));
  else await openReport(page, t, kind);
  if (kind === 'fitness' || kind === 'journey') await includePhotos(page, t);
  await page.getByRole('button', { name: t('reports.actions.export'), exact: true }).click();
  await page.getByText(t('reports.actions.exported')).waitFor();
  return page.evaluate(
    (fileName) => window.preview.fakes.files.getText({ directory: 'exports', fileName }),
    `${getExportBaseName(kind, '2027-01-10')}.html`,
  );
}

/** The text of the cells and figures whose content is wider than they are, or that leave the page. */
function findOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('h1, th, td, dd, dt, figure, section')]
      .filter(
        (element) =>
          (element.tagName !== 'SECTION' && element.scrollWidth > element.clientWidth + 1) ||
          element.getBoundingClientRect().right > window.innerWidth + 1,
      )
      .map((element) => element.textContent.trim().slice(0, 60)),
  );
}

function getBottom(page: Page, selector: string): Promise<number> {
  return page
    .locator(selector)
    .evaluate((element) => element.getBoundingClientRect().bottom + window.scrollY);
}

/** The last section that belongs on page one. */
const FIRST_PAGE_ENDS = {
  fitness: '.pair',
  weight: '.type-chart',
  workouts: '.type-calendar',
  journey: '.type-photos',
  worksheet: '.type-table',
};

for (const kind of EXPORT_KINDS) {
  for (const language of ['en', 'es'] as const) {
    test(`printed ${kind} report ${language}`, async ({ page, context }, testInfo) => {
      const html = await exportHtml(page, kind, language);
      writeFileSync(testInfo.outputPath(`${kind}.${language}.html`), html);
      const reportPage = await context.newPage();
      const requestedUrls: string[] = [];
      reportPage.on('request', (request) => requestedUrls.push(request.url()));
      await reportPage.setContent(html);

      await test.step('is one file without scripts', async () => {
        expect(requestedUrls.filter((url) => !url.startsWith('data:'))).toEqual([]);
        await expect(reportPage.locator('script')).toHaveCount(0);
      });

      await test.step('embeds Oswald 600 and no other font', async () => {
        const fonts = await reportPage.evaluate(async () =>
          [...(await document.fonts.ready)].map(({ family, weight, status }) => [family, weight, status]),
        );
        expect(fonts).toEqual([['Oswald', '600', 'loaded']]);
      });

      await test.step('is readable on a small phone', async () => {
        await reportPage.setViewportSize(SMALL_PHONE_SIZE);
        expect(await findOverflow(reportPage)).toEqual([]);
        const { violations } = await new AxeBuilder({ page: reportPage })
          .options({ resultTypes: ['violations'] })
          .withTags(['wcag2a', 'wcag2aa'])
          .setLegacyMode()
          .analyze();
        expect(violations.map(({ id }) => id)).toEqual([]);
      });

      await reportPage.emulateMedia({ media: 'print' });
      for (const [format, size] of Object.entries(PRINTABLE_SIZES)) {
        await test.step(`fits ${format} paper`, async () => {
          await reportPage.setViewportSize(size);
          await reportPage.pdf({ format, path: testInfo.outputPath(`${kind}.${language}.${format}.pdf`) });
          expect.soft(await findOverflow(reportPage)).toEqual([]);
          expect.soft(await getBottom(reportPage, FIRST_PAGE_ENDS[kind])).toBeLessThanOrEqual(size.height);
        });
      }

      await test.step('repeats table headers on each page', async () => {
        await expect(reportPage.locator('thead').last()).toHaveCSS('display', 'table-header-group');
      });
    });
  }
}
