type RowErrorCode =
  | 'unclosedQuote'
  | 'otherTable'
  | 'extraCells'
  | 'splitNumber'
  | 'missingDate'
  | 'invalidDate'
  | 'futureDate'
  | 'invalidTime'
  | 'missingCompound'
  | 'invalidCompound'
  | 'missingAmount'
  | 'invalidAmount'
  | 'amountOutOfRange'
  | 'unknownUnit'
  | 'conflictingUnits'
  | 'unknownStatus'
  | 'invalidWeight'
  | 'weightOutOfRange'
  | 'invalidRating'
  | 'conflictingRatings'
  | 'invalidSeverity'
  | 'invalidRecord';

export interface RowError {
  /** 1-based line of a table, or position of an entry in a JSON file. */
  line: number;
  code: RowErrorCode;
  /**
   * The rejected text. For "unclosedQuote" and "otherTable", the last line that was not read; for
   * "conflictingRatings", the line of the earlier row.
   */
  value: string;
}

export class CellError extends Error {
  constructor(
    readonly code: RowErrorCode,
    readonly value = '',
  ) {
    // `value` is health data, so it is not part of the message.
    super(`Cell rejected with code ${code}`);
  }
}

/** Runs `readDraft` unless `draft` is null, and appends a CellError that it throws to `rowErrors`. */
export function collectRowError<Draft extends { line: number }>(
  rowErrors: RowError[],
  draft: Draft | null,
  readDraft: (draft: Draft) => void,
): void {
  if (!draft) return;
  const { line } = draft;
  try {
    readDraft(draft);
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    const { code, value } = error;
    // The dose, weight and check-in of a row share its date and time cells.
    const previous = rowErrors.at(-1);
    const isRepeated =
      previous?.line === line && previous.code === code && previous.value === value;
    if (!isRepeated) rowErrors.push({ line, code, value });
  }
}
