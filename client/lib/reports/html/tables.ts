import Mustache from 'mustache';

import { splitIntoWeeks } from '@/lib/program/schedules';

import type { CalendarSection, TableColumn, TableRow, TableSection } from '../model';
import { renderCheckbox } from './graphics';

const TABLE_TEMPLATE = `<table class="{{className}}">
<thead><tr>{{#columns}}<th scope="col" class="{{className}}">{{label}}</th>{{/columns}}</tr></thead>
<tbody>
{{{rowsHtml}}}</tbody></table>`;

const ROW_TEMPLATE = `{{#groupTitle}}<tr class="group"><th colspan="{{columnCount}}">{{.}}</th></tr>{{/groupTitle}}<tr>{{#cells}}<td class="{{className}}"{{#detailLabel}} data-label="{{.}}"{{/detailLabel}}>{{{checkboxHtml}}}{{text}}</td>{{/cells}}</tr>
`;

function getColumnClassName({ type, detail }: TableColumn): string {
  return detail ? `${type} detail` : type;
}

function renderRow(columns: readonly TableColumn[], { cells, groupTitle, checkbox }: TableRow): string {
  return Mustache.render(ROW_TEMPLATE, {
    groupTitle,
    columnCount: columns.length,
    cells: columns.map((column, columnIndex) => ({
      className: getColumnClassName(column),
      detailLabel: column.detail === 'labeled' ? column.label : null,
      checkboxHtml: checkbox && columnIndex === 0 ? renderCheckbox(checkbox) : null,
      text: cells[columnIndex],
    })),
  });
}

/** Awaits `onRowRendered` after each row, so that the caller can report progress and yield. */
export async function renderTable(
  { columns, rowCount, getRow }: TableSection,
  onRowRendered: () => Promise<void>,
): Promise<string> {
  const rows: string[] = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    rows.push(renderRow(columns, getRow(rowIndex)));
    await onRowRendered();
  }
  const classNames = [
    columns.some(({ detail }) => detail) && 'has-details',
    columns.some(({ type }) => type === 'writeIn') && 'write-in',
  ];
  return Mustache.render(TABLE_TEMPLATE, {
    className: classNames.filter(Boolean).join(' '),
    columns: columns.map((column) => ({ label: column.label, className: getColumnClassName(column) })),
    rowsHtml: rows.join(''),
  });
}

const CALENDAR_TEMPLATE = `<table class="calendar">{{#weeks}}<tr>
{{#days}}<td>{{{checkboxHtml}}}<b>{{dayIndex}}</b>{{#workoutNames}}<span>{{.}}</span>{{/workoutNames}}</td>{{/days}}
</tr>{{/weeks}}</table>`;

export function renderCalendar({ days }: CalendarSection): string {
  const dayViews = days.map((day) => ({ ...day, checkboxHtml: renderCheckbox(day.checkbox) }));
  return Mustache.render(CALENDAR_TEMPLATE, {
    weeks: splitIntoWeeks(dayViews).map((week) => ({ days: week })),
  });
}
