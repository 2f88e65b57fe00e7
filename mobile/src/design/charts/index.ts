export { BarChart, BarLabels } from './BarChart';
export type { ChartPoint, TimeDomain } from './chartGeometry';
export type { ChartSeries } from './ChartSeriesLayer';
export { LineSwatch } from './LineSwatch';
export { ProgressRing } from './ProgressRing';
export { Sparkline } from './Sparkline';
export { TimeChart } from './TimeChart';
