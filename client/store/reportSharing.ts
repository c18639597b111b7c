import { getUnusedBaseName } from '@/lib/files/fileNames';
import { getPaperSize, MIME_TYPES, STORED_FORMATS, type ReportFormat } from '@/lib/reports/exportFiles';
import type { Report } from '@/lib/reports/model';
import type { PaperSize } from '@/services/types';

import { getReportFile, type ReportFiles } from './exports';
import { renderReportHtml, type RenderOptions } from './reportRendering';
import type { Stores } from './stores';

function getDevicePaperSize(stores: Stores): PaperSize {
  return getPaperSize(stores.environment.getState().deviceLocale.regionCode);
}

function readHtmlFile(stores: Stores, reportFiles: ReportFiles): Promise<string> {
  return stores.services.files.readText(getReportFile(reportFiles, 'html'));
}

export async function printReport(stores: Stores, report: Report, options: RenderOptions): Promise<void> {
  const html = await renderReportHtml(stores, report, options);
  await stores.services.printing.printHtml(html, getDevicePaperSize(stores));
}

export async function printReportFiles(stores: Stores, reportFiles: ReportFiles): Promise<void> {
  const html = await readHtmlFile(stores, reportFiles);
  await stores.services.printing.printHtml(html, getDevicePaperSize(stores));
}

export async function shareReportFile(
  stores: Stores,
  reportFiles: ReportFiles,
  format: ReportFormat,
): Promise<void> {
  const { printing, sharing } = stores.services;
  const file = getReportFile(reportFiles, format);
  if (format === 'pdf') {
    await printing.writePdf(await readHtmlFile(stores, reportFiles), getDevicePaperSize(stores), file);
  }
  await sharing.shareFile(file, { mimeType: MIME_TYPES[format], message: reportFiles.summary });
}

export function shareReportSummary(stores: Stores, { summary }: ReportFiles): Promise<void> {
  return stores.services.sharing.shareText(summary);
}

/**
 * Copies the HTML and the CSV into a directory that the user picks, overwriting and deleting nothing
 * there. It rejects only if no file was copied.
 */
export async function saveReportCopy(
  stores: Stores,
  reportFiles: ReportFiles,
): Promise<{ status: 'saved' | 'savedWithoutCsv' | 'cancelled' }> {
  const pick = await stores.services.documentPicker.pickDirectory();
  if (pick.status === 'cancelled') return pick;
  const fileNames = await pick.directory.listFileNames();
  const baseName = getUnusedBaseName(reportFiles.baseName, STORED_FORMATS, fileNames);
  await pick.directory.copyFile(getReportFile(reportFiles, 'html'), `${baseName}.html`);
  try {
    await pick.directory.copyFile(getReportFile(reportFiles, 'csv'), `${baseName}.csv`);
    return { status: 'saved' };
  } catch {
    return { status: 'savedWithoutCsv' };
  }
}
