import { THEMES } from '../../../design/themes';
import type { Paper } from '../paper';
import { CHART_STYLES, TABLE_STYLES } from './dataStyles';
import { html, type Html } from './html';
import {
  CELL_PADDING,
  CHART_TITLE_HEIGHT,
  FIGURE,
  FONT_SIZE,
  FOOTER_HEIGHT,
  HEADING_HEIGHT,
  LINE_HEIGHT,
  REPORT_HEADER_HEIGHT,
  PAGE_MARGIN,
  RULE_WIDTH,
  SECTION_GAP,
} from './metrics';

const { colors } = THEMES.light;

/**
 * Margins are padding, because iOS scales the content by an `@page` margin instead of drawing it.
 * The fixed body width makes WebKit scale to fit, so that a point has the same size as on Android.
 * A page box ends at its footer, so rounding cannot push it onto a second sheet.
 */
export function renderStyleSheets({ widthPoints, heightPoints }: Paper): Html {
  return html`<style>
      @page {
        size: ${widthPoints}pt ${heightPoints}pt;
        margin: 0;
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        width: ${widthPoints}pt;
        color: ${colors.text};
        font-family: 'Helvetica Neue', Roboto, Arial, sans-serif;
        font-size: ${FONT_SIZE}pt;
        line-height: ${LINE_HEIGHT}pt;
        overflow-wrap: anywhere;
        -webkit-text-size-adjust: none;
        -webkit-print-color-adjust: exact;
      }
      .page {
        position: relative;
        min-height: ${heightPoints - PAGE_MARGIN + FOOTER_HEIGHT}pt;
        padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt ${FOOTER_HEIGHT}pt;
      }
      .page + .page {
        page-break-before: always;
      }
      footer {
        position: absolute;
        right: ${PAGE_MARGIN}pt;
        bottom: 0;
        left: ${PAGE_MARGIN}pt;
        display: flex;
        justify-content: space-between;
        color: ${colors.secondary};
        font-size: 7.5pt;
      }
    </style>
    ${TEXT_STYLES}${OVERVIEW_STYLES}${TABLE_STYLES}${CHART_STYLES}`;
}

const TEXT_STYLES = html`<style>
  section {
    padding-top: ${SECTION_GAP}pt;
  }
  section:first-child {
    padding-top: 0;
  }
  h2 {
    height: ${HEADING_HEIGHT}pt;
    font-size: 12pt;
    line-height: 16.5pt;
  }
  h3 {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: ${CHART_TITLE_HEIGHT}pt;
    padding-top: 4.5pt;
    font-size: 9.5pt;
  }
  .badge {
    flex: none;
    padding: 1.5pt 7.5pt;
    border: ${RULE_WIDTH}pt solid;
    border-radius: 9pt;
    background: ${colors.noticeTint};
    color: ${colors.notice};
    font-size: 7.5pt;
  }
  .muted,
  .caption {
    color: ${colors.secondary};
  }
  .caption {
    padding: ${CELL_PADDING.vertical}pt 0;
  }
</style>`;

const OVERVIEW_STYLES = html`<style>
  header {
    display: flex;
    justify-content: space-between;
    min-height: ${REPORT_HEADER_HEIGHT - 3}pt;
    margin-bottom: 3pt;
    border-bottom: 1.5pt solid ${colors.accent};
  }
  h1 {
    font-size: 20pt;
    line-height: 25.5pt;
    letter-spacing: -0.3pt;
  }
  .subtitle {
    font-size: 10.5pt;
    line-height: 15pt;
  }
  .origin {
    flex: none;
    text-align: right;
  }
  .brand {
    display: flex;
    align-items: center;
    justify-content: flex-end;
    height: 27pt;
    color: ${colors.accent};
    font-size: 12pt;
    font-weight: bold;
  }
  .brand svg {
    width: 18pt;
    height: 18pt;
    fill: currentColor;
  }
  .figures {
    display: flex;
    gap: ${FIGURE.gap}pt;
    padding-top: ${FIGURE.gap}pt;
  }
  .figure {
    flex: 1;
    padding: ${FIGURE.padding}pt;
    border-radius: 6pt;
    background: ${colors.page};
  }
  .value {
    height: ${FIGURE.valueHeight}pt;
    line-height: ${FIGURE.valueHeight}pt;
    white-space: nowrap;
  }
  .value b {
    margin-right: 1.5pt;
    font-size: 16pt;
  }
</style>`;
