import { createTableRows, type Report, type ReportSection } from '../model';
import { renderHtml, type HtmlOptions } from './renderHtml';

const MARKUP = '<b>=1+1, "ñ"\n{{title}}';
const ESCAPED_MARKUP = '&lt;b&gt;&#x3D;1+1, &quot;ñ&quot;\n{{title}}';

function renderSections(sections: ReportSection[], options: Partial<HtmlOptions> = {}, text = 'Text') {
  const report: Report = {
    kind: 'weight',
    title: text,
    subtitle: text,
    summary: text,
    sections,
    getCsvRows: () => [],
  };
  return renderHtml(report, {
    language: 'es',
    createdLabel: 'Created',
    missingPhotoLabel: 'Photo unavailable',
    fontBase64: 'Zm9udA==',
    readPhotoBase64: async () => 'anBlZw==',
    onProgress: () => undefined,
    ...options,
  });
}

function createTable(texts: string[], isCompact = false): ReportSection {
  const rows = createTableRows(texts, (text) => ({ cells: [text] }));
  return { type: 'table', title: 'Table', isCompact, columns: [{ type: 'note', label: 'Note' }], ...rows };
}

it('declares UTF-8 and the language', async () => {
  expect(await renderSections([])).toMatch(/<html lang="es">\s*<head>\s*<meta charset="utf-8">/);
});

it('keeps a note with markup as text', async () => {
  expect(await renderSections([createTable([MARKUP])])).toContain(`>${ESCAPED_MARKUP}</td>`);
});

it('escapes the text of every kind of section', async () => {
  const text = '"><script>';
  const checkbox = { state: 'done', label: text } as const;
  const html = await renderSections(
    [
      { type: 'statistics', statistics: [{ label: text, value: text }], caption: text },
      {
        type: 'table',
        title: text,
        columns: [{ type: 'text', label: text, detail: 'labeled' }],
        ...createTableRows([text], () => ({ cells: [text], groupTitle: text, checkbox })),
      },
      { type: 'dayGrid', title: text, states: ['done'], caption: text },
      {
        type: 'calendar',
        title: text,
        days: [{ dayIndex: 1, workoutNames: [text], checkbox }],
        caption: text,
      },
      { type: 'bars', title: text, bars: [{ label: text, value: 1, text, fraction: 1, color: '#000' }] },
      { type: 'photos', title: text, photos: [{ fileName: text, label: text }] },
    ],
    {},
    text,
  );
  expect(html).not.toContain('<script');
});

it('shows a placeholder for a photo that cannot be read', async () => {
  const section: ReportSection = {
    type: 'photos',
    title: 'Photos',
    photos: [{ fileName: 'a.jpg', label: 'Jan 8' }],
  };
  const html = await renderSections([section], { readPhotoBase64: async () => null });
  expect(html).toContain('Photo unavailable');
  expect(html).not.toContain('<img');
});

it('pairs adjacent compact sections two at a time', async () => {
  const html = await renderSections([
    createTable(['a'], true),
    createTable(['b'], true),
    createTable(['c'], true),
  ]);
  expect(html.match(/<div class="pair">/g)).toHaveLength(1);
});

it('reports progress while it renders a long table', async () => {
  const fractions: number[] = [];
  await renderSections([createTable(Array(800).fill('a'))], {
    onProgress: (fraction) => fractions.push(fraction),
  });
  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});
