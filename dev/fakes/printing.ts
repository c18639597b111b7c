import type { FileLocation, Files } from '@/services/files';
import type { PaperSize, Printing } from '@/services/types';

import { takeQueuedResult, type Fake } from './fake';

export interface PrintingControls {
  printedPages: { html: string; paperSize: PaperSize }[];
  writtenPdfs: { html: string; paperSize: PaperSize; target: FileLocation }[];
  failNextCall: () => void;
}

/** Only the phone can lay out a PDF, so the fake writes one blank page. */
const BLANK_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

export function createFakePrinting(files: Files): Fake<Printing, PrintingControls> {
  const printedPages: PrintingControls['printedPages'] = [];
  const writtenPdfs: PrintingControls['writtenPdfs'] = [];
  const failures: Error[] = [];
  return {
    service: {
      printHtml: async (html, paperSize) => {
        takeQueuedResult(failures);
        printedPages.push({ html, paperSize });
      },
      writePdf: async (html, paperSize, target) => {
        takeQueuedResult(failures);
        await files.writeFile(target, BLANK_PDF);
        writtenPdfs.push({ html, paperSize, target });
      },
    },
    controls: {
      printedPages,
      writtenPdfs,
      failNextCall: () => void failures.push(new Error('Injected print failure')),
    },
  };
}
