import {
  convertToInstant,
  convertToInstantAtOffset,
  getUtcOffsetMinutes,
  joinDateTime,
  type Instant,
  type TimeOfDay,
} from '../../time';
import type { DoseUnit, WeightUnit } from '../../units';
import type { CompoundCell } from '../cells/compoundCell';
import type { DateOrder } from '../cells/dateCell';
import type { DecimalSeparator } from '../cells/quantityCell';
import type { TimeCell } from '../cells/timeCell';
import type { ImportAnswers } from '../questions';
import { CellError } from '../rowErrors';
import { getUnitText, type DatedDraft, type QuantityDraft } from './drafts';

export const DEFAULT_IMPORT_TIME: TimeOfDay = '12:00';

/** What applies to every row of a file. */
export interface ReadContext {
  timeZone: string;
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  /** False when the date column has no time but 00:00, with which spreadsheets pad plain dates. */
  hasDateCellTimes: boolean;
  answers: ImportAnswers;
  answeredCompound: CompoundCell | null;
  findDoseUnit: (text: string) => DoseUnit | null;
  findWeightUnit: (text: string) => WeightUnit | null;
}

interface Timestamp {
  instant: Instant;
  utcOffsetMinutes: number;
  hasTime: boolean;
}

export function readTimestamp(draft: DatedDraft, context: ReadContext): Timestamp {
  const { dateOrder, timeZone } = context;
  if (draft.date.text === '') throw new CellError('missingDate');
  const date = draft.date.value?.dateByOrder[dateOrder];
  if (!date) throw new CellError('invalidDate', draft.date.text);

  const timeCell = selectTimeCell(draft, context);
  const { time = DEFAULT_IMPORT_TIME, remainderMs = 0, offset = null } = timeCell ?? {};
  const dateTime = joinDateTime(date, time);
  const minuteStart =
    offset === null
      ? convertToInstant(dateTime, timeZone)
      : convertToInstantAtOffset(dateTime, offset === 'utc' ? 0 : offset);
  return {
    instant: minuteStart + remainderMs,
    utcOffsetMinutes:
      typeof offset === 'number' ? offset : getUtcOffsetMinutes(minuteStart, timeZone),
    hasTime: timeCell !== null,
  };
}

/** The time column wins over a time in the date cell, unless that cell is an exact instant. */
function selectTimeCell({ date, time }: DatedDraft, context: ReadContext): TimeCell | null {
  const dateCellTime = context.hasDateCellTimes ? (date.value?.time ?? null) : null;
  const isInstant =
    dateCellTime !== null && dateCellTime.offset !== null && dateCellTime.time !== '00:00';
  if (isInstant || time.text === '') return dateCellTime;
  if (!time.value) throw new CellError('invalidTime', time.text);
  return time.value;
}

export function readUnit<Unit>(
  draft: QuantityDraft,
  findUnit: (text: string) => Unit | null,
  answeredUnit: Unit | undefined,
): Unit {
  const unitText = getUnitText(draft);
  const unit = unitText === '' ? answeredUnit : findUnit(unitText);
  if (!unit) throw new CellError('unknownUnit', unitText);

  const otherUnitText = draft.quantity.value?.unitText || draft.defaultUnitText;
  const hasTwoUnits = draft.rowUnitText !== '' && otherUnitText !== '';
  if (hasTwoUnits && findUnit(draft.rowUnitText) !== findUnit(otherUnitText)) {
    throw new CellError('conflictingUnits', `${otherUnitText}, ${draft.rowUnitText}`);
  }
  return unit;
}
