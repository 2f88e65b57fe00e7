import type { Instant } from '@halflight/core/time';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, curveLinear, curveMonotoneX, line } from 'd3-shape';

const VALUE_TICK_COUNT = 4;
const PATH_FRACTION_DIGITS = 1;
/** The share of the value range that stays empty around the data on an axis without zero. */
const VALUE_PADDING_RATIO = 0.2;
/** Prevents a nearly constant series from being magnified to the full height. */
const MIN_VALUE_PADDING = 0.5;
const CURVES = { linear: curveLinear, smooth: curveMonotoneX };

export type ChartCurve = keyof typeof CURVES;

export interface ChartPoint {
  time: Instant;
  value: number;
}

export interface TimeDomain {
  startAt: Instant;
  endAt: Instant;
}

/** Edges in SVG coordinates. */
interface PlotArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface GeometryOptions {
  plot: PlotArea;
  domain: TimeDomain;
  /** Every point that the value axis must contain. */
  points: readonly ChartPoint[];
  isZeroBased: boolean;
}

export interface ChartGeometry {
  plot: PlotArea;
  /** Clamps `time` to the domain. */
  getX: (time: Instant) => number;
  getY: (value: number) => number;
  getTime: (x: number) => Instant;
  createLinePath: (points: readonly ChartPoint[], curve?: ChartCurve) => string;
  createAreaPath: (points: readonly ChartPoint[], curve?: ChartCurve) => string;
  /** One path for all circles, because each SVG element is a native view. */
  createDotsPath: (points: readonly ChartPoint[], radius: number) => string;
}

export function createChartGeometry({
  plot,
  domain,
  points: allPoints,
  isZeroBased,
}: GeometryOptions): ChartGeometry {
  const timeScale = scaleLinear([domain.startAt, domain.endAt], [plot.left, plot.right]).clamp(
    true,
  );
  const valueScale = createValueScale(allPoints, isZeroBased).range([plot.bottom, plot.top]);
  const getPointX = ({ time }: ChartPoint): number => timeScale(time);
  const getPointY = ({ value }: ChartPoint): number => valueScale(value);
  const lineGenerator = line(getPointX, getPointY).digits(PATH_FRACTION_DIGITS);
  const areaGenerator = area(getPointX, plot.bottom, getPointY).digits(PATH_FRACTION_DIGITS);

  return {
    plot,
    getX: timeScale,
    getY: valueScale,
    getTime: (x) => timeScale.invert(x),
    createLinePath: (points, curve = 'linear') => lineGenerator.curve(CURVES[curve])(points) ?? '',
    createAreaPath: (points, curve = 'linear') => areaGenerator.curve(CURVES[curve])(points) ?? '',
    createDotsPath: (points, radius) =>
      points.map((point) => createCirclePath(getPointX(point), getPointY(point), radius)).join(''),
  };
}

/** Independent of the plot, so that a caller can size the axis to its labels. */
export function listValueTicks(points: readonly ChartPoint[], isZeroBased: boolean): number[] {
  return createValueScale(points, isZeroBased).ticks(VALUE_TICK_COUNT);
}

export function createCirclePath(x: number, y: number, radius: number): string {
  const start = [x - radius, y].map((coordinate) => coordinate.toFixed(PATH_FRACTION_DIGITS));
  const arc = `a${radius},${radius} 0 1 0`;
  return `M${start.join(',')}${arc} ${2 * radius},0${arc} ${-2 * radius},0`;
}

/** Of equally near points the last wins, so a vertical step reads as the value after it. */
export function findNearestPoint<Point extends ChartPoint>(
  points: readonly Point[],
  time: Instant,
): Point | null {
  return points.reduce<Point | null>(
    (nearest, point) =>
      nearest && Math.abs(nearest.time - time) < Math.abs(point.time - time) ? nearest : point,
    null,
  );
}

function createValueScale(
  points: readonly ChartPoint[],
  isZeroBased: boolean,
): ScaleLinear<number, number> {
  const scale = scaleLinear();
  if (points.length === 0) return scale;
  const maxValue = points.reduce((max, { value }) => Math.max(max, value), -Infinity);
  if (isZeroBased) return scale.domain([0, maxValue || 1]).nice(VALUE_TICK_COUNT);
  const minValue = points.reduce((min, { value }) => Math.min(min, value), Infinity);
  const padding = Math.max((maxValue - minValue) * VALUE_PADDING_RATIO, MIN_VALUE_PADDING);
  return scale.domain([minValue - padding, maxValue + padding]);
}
