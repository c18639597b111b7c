import Mustache from 'mustache';

import { colors } from '@/constants/theme';
import { createChartLayout } from '@/lib/charts/chartLayout';

import type { ChartSection } from '../model';

/** The SVG's size in CSS pixels in each layout, so that its labels keep their font size. */
const SIZES = {
  compact: { width: 434, height: 156 },
  wide: { width: 710, height: 230 },
  phone: { width: 330, height: 190 },
};

const VALUE_LABEL_WIDTH = 32;
const DATE_LABEL_HEIGHT = 22;
const TOP_INSET = 10;

const CHART_TEMPLATE = `<svg class="chart {{sizeName}}" viewBox="0 0 {{width}} {{height}}" role="img" aria-label="{{description}}" fill="${colors.textTertiary}">
<defs><linearGradient id="area-{{sizeName}}" x2="0" y2="1"><stop stop-color="${colors.highlightBorder}"/><stop offset="1" stop-color="${colors.surface}"/></linearGradient></defs>
{{#areaPath}}<path d="{{.}}" fill="url(#area-{{sizeName}})" opacity="0.7"/>{{/areaPath}}
{{#valueTicks}}<path d="M0 {{y}}H{{plotRight}}" stroke="${colors.border}"/><text x="{{width}}" y="{{y}}" dy="0.35em" text-anchor="end">{{label}}</text>{{/valueTicks}}
{{#dateTicks}}<text x="{{x}}" y="{{height}}" dy="-3" text-anchor="{{textAnchor}}">{{label}}</text>{{/dateTicks}}
<g fill="${colors.outline}">{{#dots}}<circle cx="{{x}}" cy="{{y}}" r="2.2"/>{{/dots}}</g>
{{#linePath}}<path d="{{.}}" fill="none" stroke="${colors.accent}" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>{{/linePath}}
{{#lineEnd}}<circle cx="{{x}}" cy="{{y}}" r="5" fill="${colors.surface}" stroke="${colors.accent}" stroke-width="2.5"/>{{/lineEnd}}
</svg>`;

function renderChartAtSize(
  { series, description, formatDate }: ChartSection,
  sizeName: keyof typeof SIZES,
): string {
  const { width, height } = SIZES[sizeName];
  const plot = {
    left: 0,
    top: TOP_INSET,
    right: width - VALUE_LABEL_WIDTH,
    bottom: height - DATE_LABEL_HEIGHT,
  };
  const layout = createChartLayout(series, plot);
  if (!layout) return '';
  return Mustache.render(CHART_TEMPLATE, {
    ...layout,
    dateTicks: layout.dateTicks.map((tick) => ({ ...tick, label: formatDate(tick.date) })),
    plotRight: plot.right,
    sizeName,
    width,
    height,
    description,
  });
}

/** Renders the chart for paper and for a phone. The style sheet shows one of the two. */
export function renderChart(section: ChartSection): string {
  return (
    renderChartAtSize(section, section.isCompact ? 'compact' : 'wide') + renderChartAtSize(section, 'phone')
  );
}
