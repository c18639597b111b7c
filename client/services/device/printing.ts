import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import type { PaperSize, Printing } from '../types';
import { hasErrorCode } from './errorCodes';
import { moveOutputFile } from './filePaths';

/** In points, 72 to the inch. */
const PAGE_SIZES = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
const IOS_PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** Android takes its margins from the document's `@page` rule. */
function getPrintOptions(html: string, paperSize: PaperSize): FilePrintOptions {
  return { html, ...PAGE_SIZES[paperSize], ...(Platform.OS === 'ios' && { margins: IOS_PAGE_MARGINS }) };
}

export const printing: Printing = {
  printHtml: async (html, paperSize) => {
    try {
      await printAsync(getPrintOptions(html, paperSize));
    } catch (error) {
      // iOS rejects when the user closes the dialog.
      if (!hasErrorCode(error, ['ERR_PRINT_INCOMPLETE'])) throw error;
    }
  },
  writePdf: async (html, paperSize, target) => {
    const { uri } = await printToFileAsync(getPrintOptions(html, paperSize));
    await moveOutputFile(uri, target);
  },
};
