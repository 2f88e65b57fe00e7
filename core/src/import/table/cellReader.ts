import { groupBy } from '../../collections';
import { unescapeFormula } from '../../export';
import { memoize } from '../../memoize';
import { parseCompoundCell, parseCompoundName, type CompoundCell } from '../cells/compoundCell';
import { parseDateCell, type DateCell } from '../cells/dateCell';
import { parseQuantityCell, parseWeightCell, type QuantityCell } from '../cells/quantityCell';
import { parseSiteCell, type SiteCell } from '../cells/siteCell';
import { isBlank, splitByDose } from '../cells/text';
import { parseTimeCell, type TimeCell } from '../cells/timeCell';
import {
  findFlag,
  findFreeTextStatus,
  findSkippedStatus,
  findTakenStatus,
} from '../vocabulary/flags';
import type { ColumnRole } from '../vocabulary/headers';
import type { Column } from './columns';
import type { Cell, DoseStatus } from './drafts';

type CellParser<Value> = (text: string) => Cell<Value>;

/**
 * Access to the cells of one table by role. The parsers cache their results for that table,
 * because most columns repeat a few values over thousands of rows.
 */
export interface CellReader {
  listColumns: (role: ColumnRole) => readonly Column[];
  /** Joins the cells of `role` that are not blank. The result is not trimmed. */
  readText: (cells: readonly string[], role: ColumnRole, separator?: string) => string;
  splitByDose: (text: string) => readonly string[];
  parseDate: CellParser<DateCell>;
  parseTime: CellParser<TimeCell>;
  parseCompound: CellParser<CompoundCell>;
  parseQuantity: CellParser<QuantityCell>;
  parseWeight: CellParser<QuantityCell>;
  parseTakenStatus: CellParser<DoseStatus>;
  parseSkippedStatus: CellParser<DoseStatus>;
  parseFreeTextStatus: CellParser<DoseStatus>;
  parseFlag: CellParser<'yes' | 'no'>;
  parseSite: (text: string) => SiteCell;
}

/** In Halflight's own export a row is one dose, and a compound cell is exactly a name. */
export function createCellReader(columns: readonly Column[], isOwnExport: boolean): CellReader {
  const columnsByRole = groupBy(columns, (column) => column.role);
  return {
    listColumns: (role) => columnsByRole.get(role) ?? [],
    readText(cells, role, separator = '\n') {
      const roleColumns = columnsByRole.get(role);
      if (!roleColumns) return '';
      return roleColumns.reduce((joinedText, { index }) => {
        const text = cells[index] ?? '';
        if (isBlank(text)) return joinedText;
        return joinedText + (joinedText === '' ? '' : separator) + unescapeFormula(text);
      }, '');
    },
    splitByDose: memoize((text) => (isOwnExport ? [text] : splitByDose(text))),
    parseDate: createCellParser(parseDateCell),
    parseTime: createCellParser(parseTimeCell),
    parseCompound: createCellParser(isOwnExport ? parseCompoundName : parseCompoundCell),
    parseQuantity: createCellParser(parseQuantityCell),
    parseWeight: createCellParser(parseWeightCell),
    parseTakenStatus: createCellParser(findTakenStatus),
    parseSkippedStatus: createCellParser(findSkippedStatus),
    parseFreeTextStatus: createCellParser(findFreeTextStatus),
    parseFlag: createCellParser(findFlag),
    parseSite: memoize((text) => parseSiteCell(text.trim())),
  };
}

function createCellParser<Value>(parse: (text: string) => Value | null): CellParser<Value> {
  return memoize((text) =>
    isBlank(text) ? { text: '', value: null } : { text: text.trim(), value: parse(text) },
  );
}
