import { colors } from '@/constants/theme';

const BASE_STYLES = `
@page { margin: 13mm; }
* { box-sizing: border-box; }
html { -webkit-text-size-adjust: 100%; text-size-adjust: 100%; }
body {
  max-width: 760px; margin: 0 auto; color: ${colors.text}; background: ${colors.surface};
  font: 13px/1.4 -apple-system, Roboto, 'Segoe UI', 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums;
}
h1, h2, .wordmark, .statistics dd { font-family: Oswald, 'Arial Narrow', sans-serif; font-weight: 600; }
h1 { margin: 8px 0 0; font-size: 36px; line-height: 1.3; overflow-wrap: anywhere; }
h2 { margin: 0 0 4px; font-size: 18px; line-height: 1.3; break-after: avoid; }
p, dl, dd, figure { margin: 0; }
svg { display: block; }
.masthead { display: flex; align-items: center; gap: 8px; }
.wordmark { margin-right: auto; font-size: 21px; letter-spacing: 0.5px; }
.wordmark span { color: ${colors.accentText}; }
.subtitle { font-size: 14px; color: ${colors.textSecondary}; overflow-wrap: anywhere; }
.subtitle span { display: inline-block; }
.caption { font-size: 12px; color: ${colors.textSecondary}; }
section > .caption { margin-top: 6px; break-before: avoid; }
section { margin-top: 22px; min-width: 0; }
.pair > section, .pair + section, section.type-statistics { margin-top: 14px; }
section.starts-page { break-before: page; }
section.type-statistics, section.type-chart, section.type-bars, section.type-dayGrid, section.short-table { break-inside: avoid; }
.pair { display: flex; gap: 28px; break-inside: avoid; }
.pair > section { flex: 1 1 0; }
.pair > section.type-chart { flex-grow: 1.7; }
.pair > section.type-table + section.type-table { flex-grow: 1.75; }
.pair td { padding-top: 3px; padding-bottom: 3px; line-height: 1.25; }

.statistics { display: flex; padding: 12px 0; border: 1px solid ${colors.border}; border-radius: 20px; }
.statistics div { flex: 1 1 0; display: flex; flex-direction: column-reverse; justify-content: flex-end; padding: 0 6px; text-align: center; }
.statistics div + div { border-left: 1px solid ${colors.border}; }
.statistics dd { font-size: 24px; line-height: 1.3; white-space: nowrap; }
.statistics dt { font-size: 12px; color: ${colors.textSecondary}; }

table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr { break-inside: avoid; }
th, td { padding: 5px 0 5px 12px; text-align: left; vertical-align: top; }
th:first-child, td:first-child { padding-left: 0; }
th { padding-top: 2px; font-size: 11px; font-weight: 600; color: ${colors.textSecondary}; vertical-align: bottom; }
td { border-top: 1px solid ${colors.border}; overflow-wrap: break-word; }
td.text { max-width: 240px; }
td.text.detail, td.date { white-space: nowrap; }
.number { text-align: right; }
th.number { white-space: pre; }
td.number { font-weight: 500; white-space: pre; }
.note { width: 24%; padding-left: 20px; }
.note:nth-child(-n + 4) { width: 52%; padding-left: 32px; }
td.note { white-space: pre-wrap; overflow-wrap: anywhere; color: ${colors.textSecondary}; }
.writeIn { width: 13%; padding-left: 0; text-align: center; }
td.writeIn { height: 36px; border: 1px solid ${colors.skippedCell}; }
.write-in th, .write-in td { padding-right: 10px; }
.write-in td { vertical-align: middle; }
.write-in { border-bottom: 1px solid ${colors.skippedCell}; }
.group { break-after: avoid; }
.group th { padding: 14px 0 5px; color: ${colors.accentText}; letter-spacing: 0.6px; text-transform: uppercase; }
.checkbox { float: left; margin: 2px 8px 0 0; }

.calendar { table-layout: fixed; }
.calendar, .write-in { width: calc(100% - 1px); }
.calendar td { height: 51px; padding: 3px 5px; border: 1px solid ${colors.skippedCell}; font-size: 10px; line-height: 1.2; }
.calendar b { display: block; font: 600 13px/1.3 Oswald, sans-serif; }
.calendar span { display: block; clear: left; margin-top: 2px; }
.calendar .checkbox { margin-right: 5px; }

.chart { width: 100%; overflow: visible; font-size: 11px; }
.chart.phone { display: none; }
.day-grid { width: 100%; max-height: 168px; margin-top: 8px; }
.bars td { padding-top: 3px; padding-bottom: 3px; border: 0; vertical-align: middle; white-space: nowrap; }
.bars td.bar { width: 100%; }

.photos { font-size: 0; orphans: 1; widows: 1; }
.photos figure { display: inline-block; width: 23.8%; margin: 2px 1.5% 2px 0; vertical-align: top; break-inside: avoid; }
.photos figure:nth-child(4n) { margin-right: 0; }
.photos img, .photos p { display: block; width: 100%; height: 204px; border-radius: 12px; object-fit: cover; object-position: 50% 20%; }
.journey .photos img, .journey .photos p { height: 168px; }
.journey .type-photos { break-inside: avoid; }
.photos p { padding: 72px 8px 0; border: 1px dashed ${colors.outline}; text-align: center; }
.photos figcaption { margin: 3px 0; }
.photos + .caption { margin-top: 0; }
`;

const SCREEN_STYLES = `
@media screen { body { padding: 32px 24px; } }
@media screen and (max-width: 640px) {
  body { padding: 20px 16px; font-size: 14px; }
  h1 { font-size: 32px; }
  section, .pair > section, .pair + section { margin-top: 24px; }
  main > section th.number { white-space: pre-line; }
  .pair { display: block; }
  .statistics { flex-wrap: wrap; row-gap: 14px; }
  .statistics div { flex-basis: 50%; }
  .statistics div:nth-child(odd) { border-left: 0; }
  .chart { display: none; }
  .chart.phone { display: block; }
  .photos figure { width: 49%; }
  .journey .photos img, .journey .photos p { height: 204px; }
  .photos figure:nth-child(2n) { margin-right: 0; }
  .calendar td { height: auto; }
  .calendar span, .writeIn { display: none; }
  .calendar .checkbox { float: none; }
  .has-details, .has-details thead, .has-details tbody { display: block; }
  .has-details tr { display: flex; flex-wrap: wrap; gap: 0 12px; padding: 8px 0; }
  .has-details tbody tr:not(.group) { border-top: 1px solid ${colors.border}; }
  .has-details tr::after { content: ''; order: 1; width: 100%; }
  .has-details th, .has-details td { flex: 1 1 0; min-width: 0; max-width: none; padding: 0; border: 0; }
  .has-details .text:not(.detail) { flex-grow: 2; }
  .has-details .date:first-child { flex-grow: 1.4; }
  .has-details th.detail, .has-details td.detail:empty { display: none; }
  .has-details td.detail { order: 2; flex: 0 1 auto; font-size: 13px; font-weight: 400; color: ${colors.textSecondary}; }
  .has-details td.detail[data-label]::before { content: attr(data-label) ': '; }
  .has-details td.note { flex-basis: 100%; padding: 0; }
}
`;

export const REPORT_STYLES = BASE_STYLES + SCREEN_STYLES;
