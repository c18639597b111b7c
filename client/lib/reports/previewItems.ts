import type { Report, ReportSection, TableSection } from './model';

/** One element of the preview's list. A table's rows are elements of their own. */
export type PreviewItem =
  | { type: 'header'; report: Report }
  | { type: 'section'; section: ReportSection }
  | { type: 'tableRow'; section: TableSection; rowIndex: number };

function countRows(section: ReportSection): number {
  return section.type === 'table' ? section.rowCount : 0;
}

export function countPreviewItems({ sections }: Report): number {
  return sections.reduce((count, section) => count + 1 + countRows(section), 1);
}

/** Finds the item by counting, so that opening a report allocates nothing per row. */
export function getPreviewItem(report: Report, itemIndex: number): PreviewItem {
  if (itemIndex === 0) return { type: 'header', report };
  let offset = itemIndex - 1;
  for (const section of report.sections) {
    if (offset === 0) return { type: 'section', section };
    if (section.type === 'table' && offset <= section.rowCount) {
      return { type: 'tableRow', section, rowIndex: offset - 1 };
    }
    offset -= 1 + countRows(section);
  }
  throw new RangeError(`itemIndex ${itemIndex} is outside 0..${countPreviewItems(report) - 1}`);
}
