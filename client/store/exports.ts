import {
  deleteExportRecord,
  insertExportRecord,
  selectExportRecords,
} from '@/database/repositories/exportRecords';
import { getUnusedBaseName } from '@/lib/files/fileNames';
import { renderCsv } from '@/lib/reports/csv';
import {
  getExportBaseName,
  getStoredFileNames,
  STORED_FORMATS,
  type ReportFormat,
} from '@/lib/reports/exportFiles';
import type { Report } from '@/lib/reports/model';
import type { ExportRecord } from '@/lib/reports/types';
import type { FileLocation } from '@/services/files';

import { createRecordIdentity, getToday } from './environment';
import { discardFiles } from './files';
import { renderReportHtml, type RenderOptions } from './reportRendering';
import { commitChange } from './revisions';
import type { Stores } from './stores';

/** A report's HTML and CSV files: an export, or temporary copies that were written to be shared. */
export interface ReportFiles {
  directory: 'exports' | 'temporary';
  baseName: string;
  summary: string;
}

export function getReportFile({ directory, baseName }: ReportFiles, format: ReportFormat): FileLocation {
  return { directory: format === 'pdf' ? 'temporary' : directory, fileName: `${baseName}.${format}` };
}

export function getExportFiles({ baseName, summary }: ExportRecord): ReportFiles {
  return { directory: 'exports', baseName, summary };
}

function discardReportFiles(stores: Stores, { directory, baseName }: ReportFiles): Promise<void> {
  return discardFiles(stores, directory, getStoredFileNames(baseName));
}

async function writeTemporaryFiles(
  stores: Stores,
  report: Report,
  baseName: string,
  options: RenderOptions,
): Promise<ReportFiles> {
  const { files } = stores.services;
  const reportFiles: ReportFiles = { directory: 'temporary', baseName, summary: report.summary };
  const html = await renderReportHtml(stores, report, options);
  try {
    await files.writeFile(getReportFile(reportFiles, 'html'), html);
    await files.writeFile(getReportFile(reportFiles, 'csv'), renderCsv(report.getCsvRows()));
    return reportFiles;
  } catch (error) {
    await discardReportFiles(stores, reportFiles);
    throw error;
  }
}

/** Writes the report's files for sharing, without recording an export. */
export function prepareSharedFiles(
  stores: Stores,
  report: Report,
  options: RenderOptions,
): Promise<ReportFiles> {
  return writeTemporaryFiles(stores, report, getExportBaseName(report.kind, getToday(stores)), options);
}

/** Newest first. */
export function loadExports(stores: Stores): Promise<ExportRecord[]> {
  return stores.database.read(selectExportRecords);
}

async function findUnusedExportName(stores: Stores, report: Report): Promise<string> {
  const fileNames = await stores.services.files.listFileNames('exports');
  // A record whose files are gone still holds its name.
  const recordedNames = (await loadExports(stores)).flatMap(({ baseName }) => getStoredFileNames(baseName));
  const baseName = getExportBaseName(report.kind, getToday(stores));
  return getUnusedBaseName(baseName, STORED_FORMATS, [...fileNames, ...recordedNames]);
}

/** Writes the HTML and the CSV to the exports directory and records them. A failure leaves nothing. */
export async function exportReport(
  stores: Stores,
  report: Report,
  options: RenderOptions,
): Promise<ReportFiles> {
  const { files } = stores.services;
  const identity = createRecordIdentity(stores);
  const temporaryFiles = await writeTemporaryFiles(stores, report, identity.id, options);
  const movedFileNames: string[] = [];
  try {
    const baseName = await findUnusedExportName(stores, report);
    const record: ExportRecord = { ...identity, kind: report.kind, baseName, summary: report.summary };
    const exportFiles = getExportFiles(record);
    for (const format of STORED_FORMATS) {
      const target = getReportFile(exportFiles, format);
      await files.moveFile(getReportFile(temporaryFiles, format), target);
      movedFileNames.push(target.fileName);
    }
    await commitChange(stores, ['exports'], (runner) => insertExportRecord(runner, record));
    return exportFiles;
  } catch (error) {
    await discardFiles(stores, 'exports', movedFileNames);
    await discardReportFiles(stores, temporaryFiles);
    throw error;
  }
}

export async function deleteExport(stores: Stores, record: ExportRecord): Promise<void> {
  await commitChange(stores, ['exports'], (runner) => deleteExportRecord(runner, record.id));
  await discardReportFiles(stores, getExportFiles(record));
}
