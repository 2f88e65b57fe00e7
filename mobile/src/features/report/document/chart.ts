import {
  createChartGeometry,
  listValueTicks,
  type ChartGeometry,
  type ChartPoint,
  type TimeDomain,
} from '../../../design/charts/chartGeometry';
import { listDateTicks } from '../../../design/charts/dateTicks';
import type { DocumentContext } from './context';
import { html, type Html } from './html';
import { CHART_LABEL_WIDTH, estimateTextHeight, estimateTextWidth } from './metrics';
import type { Block } from './pagination';

const VALUE_AXIS_WIDTH = 30;
const DATE_AXIS_HEIGHT = 18;
const MAX_DATE_TICK_COUNT = 7;
const TICK_LENGTH = 3;
const LABEL_GAP = 4;
const LANE_GAP = 3;

interface Chart {
  /** The first label is the name of the value axis. */
  labels: readonly string[];
  height: number;
  domain: TimeDomain;
  timeZone: string;
  /** Every point that the value axis must contain. */
  points: readonly ChartPoint[];
  isZeroBased: boolean;
  renderBackground?: (geometry: ChartGeometry) => Html[];
  renderSeries: (geometry: ChartGeometry) => Html;
}

interface Lane {
  label: string;
  domain: TimeDomain;
  renderMarks: (geometry: ChartGeometry) => Html[];
}

export function createChart(chart: Chart, context: DocumentContext): Block {
  const {
    labels: [title, ...captions],
    height,
    domain,
    timeZone,
    points,
    isZeroBased,
  } = chart;
  const plot = {
    left: CHART_LABEL_WIDTH,
    top: LABEL_GAP,
    right: context.contentWidth,
    bottom: height - DATE_AXIS_HEIGHT,
  };
  const geometry = createChartGeometry({ plot, domain, points, isZeroBased });
  const valueAxis = listValueTicks(points, isZeroBased).map((value) => {
    const y = geometry.getY(value);
    return html`<path class="grid" d="M${plot.left},${y}H${plot.right}" />
      <text x="${plot.left - LABEL_GAP}" y="${y}" dy="0.35em" text-anchor="end"
        >${context.formatNumber(value)}</text
      >`;
  });

  const label = html`<b>${title}</b
    >${captions.map((caption) => html`<p class="caption">${caption}</p>`)}`;
  const drawing = html`${chart.renderBackground?.(geometry)}${valueAxis}${chart.renderSeries(geometry)}
  ${renderDateAxis(geometry, domain, timeZone, context)}`;
  return createCanvas(
    { label, labelWidth: CHART_LABEL_WIDTH - VALUE_AXIS_WIDTH, drawing, height },
    context,
  );
}

/** A labelled strip whose time scale is that of a chart with the same domain. */
export function createLane({ label, domain, renderMarks }: Lane, context: DocumentContext): Block {
  const labelWidth = CHART_LABEL_WIDTH - LABEL_GAP;
  const textHeight = estimateTextHeight(label, labelWidth);
  const geometry = createStripGeometry(domain, textHeight, context);
  const { left, right } = geometry.plot;
  const drawing = html`<path
      class="grid"
      d="M${left},${textHeight / 2}H${right}"
    />${renderMarks(geometry)}`;
  return createCanvas(
    { label: html`${label}`, labelWidth, drawing, height: textHeight + LANE_GAP },
    context,
  );
}

/** The date axis for lanes that have no chart above them. */
export function createDateAxis(
  domain: TimeDomain,
  timeZone: string,
  context: DocumentContext,
): Block {
  const drawing = renderDateAxis(
    createStripGeometry(domain, 1, context),
    domain,
    timeZone,
    context,
  );
  return createCanvas({ label: html``, labelWidth: 0, drawing, height: DATE_AXIS_HEIGHT }, context);
}

function createStripGeometry(
  domain: TimeDomain,
  height: number,
  { contentWidth }: DocumentContext,
): ChartGeometry {
  const plot = { left: CHART_LABEL_WIDTH, top: 0, right: contentWidth, bottom: height };
  return createChartGeometry({ plot, domain, points: [], isZeroBased: true });
}

function createCanvas(
  {
    label,
    labelWidth,
    drawing,
    height,
  }: { label: Html; labelWidth: number; drawing: Html; height: number },
  { contentWidth }: DocumentContext,
): Block {
  return {
    height,
    content: html`<figure style="height: ${height}pt">
      <figcaption style="width: ${labelWidth}pt">${label}</figcaption>
      <svg viewBox="0 0 ${contentWidth} ${height}">${drawing}</svg>
    </figure>`,
  };
}

function renderDateAxis(
  { plot, getX }: ChartGeometry,
  domain: TimeDomain,
  timeZone: string,
  { formatDate }: DocumentContext,
): Html {
  const ticks = listDateTicks({ domain, timeZone, maxCount: MAX_DATE_TICK_COUNT }).map(
    ({ date, time, style }) => {
      const label = formatDate(date, style);
      const labelX = Math.min(getX(time), plot.right - estimateTextWidth(label) / 2);
      return html`<path class="axis" d="M${getX(time)},${plot.bottom}v${TICK_LENGTH}" />
        <text x="${labelX}" y="${plot.bottom + LABEL_GAP}" dy="1em" text-anchor="middle"
          >${label}</text
        >`;
    },
  );
  return html`<path class="axis" d="M${plot.left},${plot.bottom}H${plot.right}" />${ticks}`;
}
