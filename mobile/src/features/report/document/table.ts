import { sumBy } from '@halflight/core/collections';
import type { DocumentContext } from './context';
import { html, type Html } from './html';
import { CELL_PADDING, estimateTextHeight, RULE_WIDTH } from './metrics';
import type { Block, Section } from './pagination';
import { createSection, type SectionHeading } from './section';

export const NO_VALUE = '–';

export interface Cell {
  text: string;
  /** A second, muted line. */
  detail?: string;
  isStrong?: boolean;
  /** From 0 to 1. Draws a bar before the text. */
  ratio?: number;
}

export interface TableRow {
  cells: readonly (Cell | string)[];
  /** A line under the cells that spans all columns but the first. */
  note?: string;
  isHighlighted?: boolean;
}

interface Column {
  title: string;
  /** The column's share of the width, relative to the other columns. */
  flex: number;
  isNumeric?: boolean;
}

interface SizedColumn extends Column {
  width: number;
}

interface Table extends SectionHeading {
  columns: readonly Column[];
  rows: readonly TableRow[];
}

/** Each page of the section is a complete table with its own header row. */
export function createTableSection(table: Table, context: DocumentContext): Section {
  const widthPerFlex = context.contentWidth / sumBy(table.columns, ({ flex }) => flex);
  const columns = table.columns.map((column) => ({
    ...column,
    width: Math.floor(column.flex * widthPerFlex),
  }));
  const header = createHeaderRow(columns);
  const rows = table.rows.map((row) => createRow(row, columns));
  const section = createSection(table, rows, context);
  return {
    blocks: rows,
    headerHeight: section.headerHeight + header.height,
    renderPart: (contents, isContinued) =>
      section.renderPart(
        [
          html`<table>
            ${header.content}${contents}
          </table>`,
        ],
        isContinued,
      ),
  };
}

function createHeaderRow(columns: readonly SizedColumn[]): Block {
  const cells = columns.map(
    ({ title, width, isNumeric }) =>
      html`<th class="${isNumeric && 'numeric'}" style="width: ${width}pt">${title}</th>`,
  );
  const titles = columns.map(({ title }) => ({ text: title }));
  return {
    height: estimateRowHeight(titles, columns),
    content: html`<thead>
      <tr>
        ${cells}
      </tr>
    </thead>`,
  };
}

function createRow(
  { note, isHighlighted, ...row }: TableRow,
  columns: readonly SizedColumn[],
): Block {
  const cells = row.cells.map((cell) => (typeof cell === 'string' ? { text: cell } : cell));
  const contents = cells.map((cell, index) => renderCell(cell, columns[index]?.isNumeric));
  const noteRow = note === undefined ? null : createNoteRow(note, columns.slice(1));
  return {
    height: estimateRowHeight(cells, columns) + (noteRow?.height ?? 0),
    content: html`<tbody class="${isHighlighted && 'highlighted'}">
      <tr>
        ${contents}
      </tr>
      ${noteRow?.content}
    </tbody>`,
  };
}

function createNoteRow(note: string, columns: readonly SizedColumn[]): Block {
  const textWidth = sumBy(columns, ({ width }) => width) - 2 * CELL_PADDING.horizontal;
  return {
    height: estimateTextHeight(note, textWidth) + CELL_PADDING.vertical,
    content: html`<tr class="note">
      <td></td>
      <td colspan="${columns.length}">${note}</td>
    </tr>`,
  };
}

function renderCell({ text, detail, isStrong, ratio }: Cell, isNumeric = false): Html {
  const content = [
    ratio !== undefined &&
      html`<span class="bar"><span style="width: ${Math.round(ratio * 100)}%"></span></span>`,
    isStrong ? html`<b>${text}</b>` : text,
    detail && html`<p class="muted">${detail}</p>`,
  ];
  return isNumeric ? html`<td class="numeric">${content}</td>` : html`<td>${content}</td>`;
}

function estimateRowHeight(cells: readonly Cell[], columns: readonly SizedColumn[]): number {
  const heights = columns.map(({ width }, index) => {
    const textWidth = width - 2 * CELL_PADDING.horizontal;
    const cell = cells[index];
    return estimateTextHeight(cell?.text, textWidth) + estimateTextHeight(cell?.detail, textWidth);
  });
  return Math.max(...heights) + 2 * CELL_PADDING.vertical + RULE_WIDTH;
}
