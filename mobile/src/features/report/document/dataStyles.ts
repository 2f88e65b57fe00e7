import { THEMES } from '../../../design/themes';
import { html } from './html';
import { CELL_PADDING, LANE_TITLE_HEIGHT, RULE_WIDTH } from './metrics';

const { colors } = THEMES.light;

export const TABLE_STYLES = html`<style>
  table {
    width: 100%;
    border-spacing: 0;
    table-layout: fixed;
    font-variant-numeric: tabular-nums;
  }
  th,
  td {
    padding: ${CELL_PADDING.vertical}pt ${CELL_PADDING.horizontal}pt;
    text-align: left;
    vertical-align: top;
  }
  th {
    border-bottom: ${RULE_WIDTH}pt solid ${colors.text};
    color: ${colors.secondary};
    font-size: 7.5pt;
    vertical-align: bottom;
  }
  tr:last-child td {
    border-bottom: ${RULE_WIDTH}pt solid ${colors.border};
  }
  .numeric {
    text-align: right;
  }
  .highlighted {
    background: ${colors.inset};
  }
  .note td {
    padding-top: 0;
    color: ${colors.secondary};
    font-style: italic;
  }
  .bar {
    float: left;
    width: 54pt;
    height: 5.25pt;
    margin: 3pt 6pt 0 0;
    background: ${colors.border};
  }
  .bar span {
    display: block;
    height: 100%;
    background: ${colors.accent};
  }
</style>`;

export const CHART_STYLES = html`<style>
  h4 {
    height: ${LANE_TITLE_HEIGHT}pt;
    padding-top: 4.5pt;
  }
  figure {
    position: relative;
  }
  figcaption {
    position: absolute;
  }
  figcaption .caption {
    font-size: 7.5pt;
    line-height: 9.75pt;
  }
  figure svg {
    display: block;
    width: 100%;
    height: 100%;
    overflow: visible;
    fill: none;
    stroke-linejoin: round;
  }
  text {
    fill: ${colors.secondary};
    font-size: 8px;
  }
  .grid {
    /* Translucent, because an opaque line would cut through the digits of a band label. */
    stroke: ${colors.text};
    stroke-opacity: 0.22;
    stroke-width: 0.4;
  }
  .axis {
    stroke: ${colors.secondary};
    stroke-width: 0.6;
  }
  .band {
    fill: ${colors.accentTint};
    stroke: ${colors.outline};
    stroke-width: 0.6;
  }
  .alternate {
    fill: ${colors.page};
  }
  .band-label {
    fill: ${colors.text};
    font-weight: bold;
  }
  .dots {
    fill: ${colors.secondary};
    fill-opacity: 0.7;
  }
  .trend {
    stroke: ${colors.gradientStart};
    stroke-width: 1.6;
  }
  .mark {
    stroke: ${colors.text};
  }
  .area {
    fill: ${colors.accent};
    fill-opacity: 0.12;
  }
  .level {
    stroke: ${colors.accent};
    stroke-width: 0.8;
  }
</style>`;
