import Mustache from 'mustache';

import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';
import type { Language } from '@/lib/settings/types';

import { type PhotosSection, type Report, type ReportSection } from '../model';
import { renderChart } from './chart';
import { LOGO_SVG, renderBars, renderDayGrid } from './graphics';
import { REPORT_STYLES } from './styles';
import { renderCalendar, renderTable } from './tables';

export interface HtmlOptions {
  language: Language;
  /** "Created Mar 10, 2027" */
  createdLabel: string;
  missingPhotoLabel: string;
  /** Oswald 600 as TrueType. */
  fontBase64: string;
  /** Resolves to a JPEG image, or to null for a photo that cannot be read. */
  readPhotoBase64: (fileName: string) => Promise<string | null>;
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Counts completed work, in table rows. */
type WorkCounter = (rowCount: number) => Promise<void>;

/** The work between two yields to the event loop. Resizing one photo counts as one batch. */
const BATCH_ROW_COUNT = 200;

/** A table of up to half a page is not split between pages. */
const MAX_SHORT_TABLE_ROW_COUNT = 15;

const PAGE_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
<style>
@font-face { font-family: Oswald; font-weight: 600; src: url(data:font/ttf;base64,{{{fontBase64}}}); }
${REPORT_STYLES}</style>
</head>
<body class="{{kind}}">
<header>
<div class="masthead">${LOGO_SVG}<p class="wordmark">ROUND<span>BOOK</span></p><p class="caption">{{createdLabel}}</p></div>
<h1>{{title}}</h1>
<p class="subtitle">{{subtitle}}{{#summary}} · <span>{{.}}</span>{{/summary}}</p>
</header>
<main>
{{{sectionsHtml}}}</main>
</body>
</html>
`;

const SECTION_TEMPLATE = `<section class="type-{{type}}{{#startsPage}} starts-page{{/startsPage}}{{#isShortTable}} short-table{{/isShortTable}}">
{{#title}}<h2>{{.}}</h2>{{/title}}
{{{bodyHtml}}}
{{#caption}}<p class="caption">{{.}}</p>{{/caption}}
</section>
`;

const STATISTICS_TEMPLATE = `{{#statistics.length}}<dl class="statistics">
{{#statistics}}<div><dt>{{label}}</dt><dd>{{value}}</dd></div>{{/statistics}}</dl>{{/statistics.length}}`;

const PHOTOS_TEMPLATE = `<div class="photos">{{#photos}}<figure>
{{#base64}}<img alt="{{title}}: {{label}}" src="data:image/jpeg;base64,{{{base64}}}">{{/base64}}
{{^base64}}<p class="caption">{{missingPhotoLabel}}</p>{{/base64}}
<figcaption class="caption">{{label}}</figcaption></figure>{{/photos}}</div>`;

function getWorkSize(section: ReportSection): number {
  if (section.type === 'photos') return section.photos.length * BATCH_ROW_COUNT;
  return section.type === 'table' ? section.rowCount : 0;
}

function createWorkCounter(report: Report, onProgress: HtmlOptions['onProgress']): WorkCounter {
  const totalSize = report.sections.reduce((sum, section) => sum + getWorkSize(section), 0);
  let completedSize = 0;
  let reportedSize = 0;
  return async (rowCount) => {
    completedSize += rowCount;
    if (completedSize - reportedSize < BATCH_ROW_COUNT) return;
    reportedSize = completedSize;
    onProgress(completedSize / totalSize);
    await yieldToEventLoop();
  };
}

async function renderPhotos(
  { title, photos }: PhotosSection,
  { readPhotoBase64, missingPhotoLabel }: HtmlOptions,
  countWork: WorkCounter,
): Promise<string> {
  const photoViews = [];
  // One at a time, because each photo is decoded at full size.
  for (const { fileName, label } of photos) {
    photoViews.push({ label, base64: await readPhotoBase64(fileName) });
    await countWork(BATCH_ROW_COUNT);
  }
  return Mustache.render(PHOTOS_TEMPLATE, { title, missingPhotoLabel, photos: photoViews });
}

async function renderBody(
  section: ReportSection,
  options: HtmlOptions,
  countWork: WorkCounter,
): Promise<string> {
  switch (section.type) {
    case 'statistics':
      return Mustache.render(STATISTICS_TEMPLATE, section);
    case 'table':
      return renderTable(section, () => countWork(1));
    case 'chart':
      return renderChart(section);
    case 'dayGrid':
      return renderDayGrid(section);
    case 'calendar':
      return renderCalendar(section);
    case 'bars':
      return renderBars(section);
    case 'photos':
      return renderPhotos(section, options, countWork);
  }
}

function isCompact(section: ReportSection | undefined): boolean {
  return section !== undefined && section.type !== 'statistics' && section.isCompact === true;
}

/** Groups the sections into page rows: two adjacent compact sections, or one section. */
function groupIntoRows(sections: readonly ReportSection[]): ReportSection[][] {
  const rows: ReportSection[][] = [];
  for (const section of sections) {
    const lastRow = rows.at(-1);
    if (lastRow?.length === 1 && isCompact(lastRow[0]) && isCompact(section)) lastRow.push(section);
    else rows.push([section]);
  }
  return rows;
}

/** Renders one self-contained page without scripts. Mustache escapes every text of the report. */
export async function renderHtml(report: Report, options: HtmlOptions): Promise<string> {
  const countWork = createWorkCounter(report, options.onProgress);
  let sectionsHtml = '';
  for (const row of groupIntoRows(report.sections)) {
    let rowHtml = '';
    for (const section of row) {
      const bodyHtml = await renderBody(section, options, countWork);
      const isShortTable = section.type === 'table' && section.rowCount <= MAX_SHORT_TABLE_ROW_COUNT;
      rowHtml += Mustache.render(SECTION_TEMPLATE, { ...section, bodyHtml, isShortTable });
    }
    sectionsHtml += row.length > 1 ? `<div class="pair">${rowHtml}</div>` : rowHtml;
  }
  return Mustache.render(PAGE_TEMPLATE, {
    ...options,
    kind: report.kind,
    title: report.title,
    subtitle: report.subtitle,
    summary: report.summary,
    sectionsHtml,
  });
}
