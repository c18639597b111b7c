import Mustache from 'mustache';

import { colors } from '@/constants/theme';
import type { DayState } from '@/lib/program/progress';
import { DAYS_PER_WEEK, getWeekIndex } from '@/lib/program/schedules';

import type { BarsSection, Checkbox, CheckboxState, DayGridSection } from '../model';

// Everything with a fill is SVG, because printing may drop CSS backgrounds.

export const LOGO_SVG = `<svg width="28" height="28" viewBox="0 0 64 64" aria-hidden="true">
<rect width="64" height="64" rx="15" fill="${colors.accent}"/>
<g fill="${colors.surface}">
<rect x="12" y="12" width="12" height="12" rx="3.5"/><rect x="26" y="12" width="12" height="12" rx="3.5"/>
<rect x="40" y="12" width="12" height="12" rx="3.5"/><rect x="12" y="26" width="12" height="12" rx="3.5"/>
<rect x="26" y="26" width="12" height="12" rx="3.5"/>
<rect x="40" y="26" width="12" height="12" rx="3.5" fill="${colors.onAccent}"/>
<g opacity="0.4"><rect x="12" y="40" width="12" height="12" rx="3.5"/>
<rect x="26" y="40" width="12" height="12" rx="3.5"/><rect x="40" y="40" width="12" height="12" rx="3.5"/></g>
</g></svg>`;

const CHECKBOX_SHAPES: Record<CheckboxState, { fill: string; stroke: string; mark: string }> = {
  pending: { fill: 'none', stroke: colors.outline, mark: '' },
  partial: { fill: colors.partialCell, stroke: colors.partialCell, mark: 'M4.5 9.5l5-5' },
  done: { fill: colors.accent, stroke: colors.accent, mark: 'M3.8 7.2l2.2 2.2 4.2-4.6' },
  skipped: { fill: colors.skippedCell, stroke: colors.skippedCell, mark: 'M4 7h6' },
};

const CHECKBOX_TEMPLATE = `<svg class="checkbox" width="14" height="14" role="img" aria-label="{{label}}">
<rect x="0.5" y="0.5" width="13" height="13" rx="3.5" fill="{{fill}}" stroke="{{stroke}}"/>
{{#mark}}<path d="{{.}}" fill="none" stroke="${colors.onAccent}" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round"/>{{/mark}}</svg>`;

export function renderCheckbox({ state, label }: Checkbox): string {
  return Mustache.render(CHECKBOX_TEMPLATE, { label, ...CHECKBOX_SHAPES[state] });
}

const CELL_SIZE = 16;
const CELL_GAP = 4;
const CELL_PITCH = CELL_SIZE + CELL_GAP;

const CELL_COLORS: Record<DayState, string> = {
  pending: colors.inset,
  next: colors.inset,
  partial: colors.partialCell,
  done: colors.accent,
  skipped: colors.skippedCell,
};

const DAY_GRID_TEMPLATE = `<svg class="day-grid" viewBox="0 0 {{width}} {{height}}" preserveAspectRatio="xMinYMin" role="img" aria-label="{{caption}}">
{{#cells}}<rect x="{{x}}" y="{{y}}" width="${CELL_SIZE}" height="${CELL_SIZE}" rx="4.5" fill="{{fill}}"/>{{/cells}}</svg>`;

export function renderDayGrid({ states, caption }: DayGridSection): string {
  return Mustache.render(DAY_GRID_TEMPLATE, {
    caption,
    width: getWeekIndex(states.length) * CELL_PITCH - CELL_GAP,
    height: DAYS_PER_WEEK * CELL_PITCH - CELL_GAP,
    cells: states.map((state, index) => ({
      x: Math.floor(index / DAYS_PER_WEEK) * CELL_PITCH,
      y: (index % DAYS_PER_WEEK) * CELL_PITCH,
      fill: CELL_COLORS[state],
    })),
  });
}

const BARS_TEMPLATE = `<table class="bars">{{#bars}}<tr><td>{{label}}</td>
<td class="bar"><svg width="100%" height="10" aria-hidden="true"><rect width="100%" height="10" rx="5" fill="${colors.inset}"/>
<rect width="{{percent}}%" height="10" rx="5" fill="{{color}}"/></svg></td>
<td class="number">{{text}}</td></tr>{{/bars}}</table>`;

export function renderBars({ bars }: BarsSection): string {
  return Mustache.render(BARS_TEMPLATE, {
    bars: bars.map((bar) => ({ ...bar, percent: Math.round(100 * bar.fraction) })),
  });
}
