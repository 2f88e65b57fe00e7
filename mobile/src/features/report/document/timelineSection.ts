import { sumBy } from '@halflight/core/collections';
import { calculateWeightTrend, type StageBand } from '@halflight/core/insights';
import type { ChartGeometry } from '../../../design/charts/chartGeometry';
import { joinLabels } from '../../../i18n/labels';
import { convertToDomain, createWeightPoint, getMiddayTime } from '../../weight/weightChartPoints';
import type { Report } from '../readReport';
import { createChart, createDateAxis, createLane } from './chart';
import { listSideEffectDates } from './checkInSections';
import type { DocumentContext } from './context';
import { html, type Html } from './html';
import {
  estimateTextWidth,
  HEADING_HEIGHT,
  LANE_TITLE_HEIGHT,
  LINE_HEIGHT,
  SECTION_GAP,
} from './metrics';
import type { Block, Section } from './pagination';
import { createSection } from './section';

const WEIGHT_CHART_HEIGHT = { min: 100, max: 290 };
const MAX_SIDE_EFFECT_COUNT = 5;
const BAND_PADDING = 3;
const DOT_RADIUS = { sparse: 1.7, dense: 0.9 };
const MAX_SPARSE_DOT_COUNT = 120;

interface NamedBands {
  name: string;
  bands: readonly StageBand[];
}

/** Weight, amounts and side effects on one time axis. The chart grows to fill `freeHeight`. */
export function createTimelineSection(
  report: Report,
  freeHeight: number,
  context: DocumentContext,
): Section {
  const { t } = context;
  const heading = { title: t('timeline.title') };
  const series = listNamedBands(report);
  const hasChart = report.weightEntries.length > 0;
  // The chart already has the bands of a single series.
  const laneSeries = hasChart && series.length === 1 ? [] : series;
  const lanes = [
    ...prependTitle(t('timeline.amounts'), createAmountLanes(laneSeries, report, context)),
    ...prependTitle(t('timeline.sideEffects'), createSideEffectLanes(report, context)),
  ];

  if (!hasChart) {
    const axis = createDateAxis(convertToDomain(report.range), 'UTC', context);
    return createSection(heading, lanes.length === 0 ? [] : [...lanes, axis], context);
  }
  const fittingHeight = Math.floor(
    freeHeight - SECTION_GAP - HEADING_HEIGHT - sumBy(lanes, ({ height }) => height),
  );
  const height = Math.min(
    WEIGHT_CHART_HEIGHT.max,
    Math.max(WEIGHT_CHART_HEIGHT.min, fittingHeight),
  );
  return createSection(
    heading,
    [createWeightChart(report, series[0], height, context), ...lanes],
    context,
  );
}

function listNamedBands({ compounds, protocolsById }: Report): NamedBands[] {
  return compounds
    .flatMap(({ compound, bandSeries }) =>
      bandSeries.map(({ protocolId, bands }) => {
        const protocol = bandSeries.length > 1 && protocolId ? protocolsById.get(protocolId) : null;
        return { name: joinLabels([compound.name, protocol?.name ?? null]), bands };
      }),
    )
    .filter(({ bands }) => bands.length > 0);
}

function prependTitle(title: string, lanes: Block[]): Block[] {
  if (lanes.length === 0) return [];
  return [{ height: LANE_TITLE_HEIGHT, content: html`<h4>${title}</h4>` }, ...lanes];
}

function createWeightChart(
  { range, weightEntries }: Report,
  series: NamedBands | undefined,
  height: number,
  context: DocumentContext,
): Block {
  const { t, weightUnit, formatUnit } = context;
  const days = calculateWeightTrend(weightEntries);
  const dots = days.map(({ date, valueKg }) => createWeightPoint(date, valueKg, weightUnit));
  const trend = days.map(({ date, trendKg }) => createWeightPoint(date, trendKg, weightUnit));
  const radius = dots.length > MAX_SPARSE_DOT_COUNT ? DOT_RADIUS.dense : DOT_RADIUS.sparse;
  const labels: string[] = [
    t('timeline.weightAxis', { unit: formatUnit(weightUnit) }),
    t('timeline.weightLegend'),
  ];
  if (series) labels.push(t('timeline.bandLegend', { compound: series.name }));

  return createChart(
    {
      labels,
      height,
      domain: convertToDomain(range),
      timeZone: 'UTC',
      points: [...dots, ...trend],
      isZeroBased: false,
      renderBackground: (geometry) => renderBands(series?.bands ?? [], geometry, context),
      renderSeries: ({ createDotsPath, createLinePath }) =>
        html`<path class="dots" d="${createDotsPath(dots, radius)}" />
          <path class="trend" d="${createLinePath(trend, 'smooth')}" />`,
    },
    context,
  );
}

function createAmountLanes(
  series: readonly NamedBands[],
  { range }: Report,
  context: DocumentContext,
): Block[] {
  const domain = convertToDomain(range);
  return series.map(({ name, bands }) =>
    createLane(
      { label: name, domain, renderMarks: (geometry) => renderBands(bands, geometry, context) },
      context,
    ),
  );
}

function createSideEffectLanes({ range, checkIns }: Report, context: DocumentContext): Block[] {
  const domain = convertToDomain(range);
  return listSideEffectDates(checkIns)
    .slice(0, MAX_SIDE_EFFECT_COUNT)
    .map(({ sideEffect, dates }) => {
      const label = joinLabels([
        context.formatSideEffect(sideEffect),
        context.formatCount(dates.length),
      ]);
      const renderMarks = ({ getX, plot }: ChartGeometry): Html[] =>
        dates.map(
          (date) =>
            html`<path
              class="mark"
              d="M${getX(getMiddayTime(date))},${plot.top + 1}V${plot.bottom - 1}"
            />`,
        );
      return createLane({ label, domain, renderMarks }, context);
    });
}

/** A label is rotated in a narrow band, and omitted rather than truncated into another number. */
function renderBands(
  bands: readonly StageBand[],
  { getX, plot }: ChartGeometry,
  { formatAmount }: DocumentContext,
): Html[] {
  const height = plot.bottom - plot.top;
  return bands.map((band, index) => {
    const { startAt, endAt } = convertToDomain(band);
    const left = getX(startAt);
    const width = getX(endAt) - left;
    const label = formatAmount(band.quantity);
    const labelLength = estimateTextWidth(label) + BAND_PADDING;
    const isRotated = labelLength > width;
    const hasLabel = !isRotated || (labelLength <= height && LINE_HEIGHT <= width);
    const transform = `translate(${left + BAND_PADDING} ${plot.bottom - BAND_PADDING}) rotate(${isRotated ? -90 : 0})`;
    const className = index % 2 === 0 ? 'band' : 'band alternate';
    return html`<rect
        class="${className}"
        x="${left}"
        y="${plot.top}"
        width="${width}"
        height="${height}"
      />
      ${hasLabel && html`<text class="band-label" transform="${transform}" dy="${isRotated ? '0.75em' : 0}">${label}</text>`}`;
  });
}
