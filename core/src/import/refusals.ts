export const MAX_IMPORT_MEGABYTES = 30;
export const MAX_IMPORT_ROW_COUNT = 100_000;

const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
const SIGNATURE_LENGTH = 2000;
const ZIP_SIGNATURE = 'PK\x03\x04';

export type RefusalCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'workbook'
  | 'archive'
  | 'document'
  | 'notUtf8'
  | 'empty'
  | 'noTable'
  | 'invalidJson'
  | 'unknownJson'
  | 'newerFormat'
  | 'unsupportedExportTable';

export class RefusalError extends Error {
  constructor(readonly code: RefusalCode) {
    super(`Import file refused with code ${code}`);
  }
}

/** Checks a picked file before its content is read. */
export function findFileRefusal(file: { fileName: string; byteCount: number }): RefusalCode | null {
  if (/\.(xls[xmb]?|ods|numbers)$/i.test(file.fileName)) return 'workbook';
  if (/\.(zip|gz|7z|rar)$/i.test(file.fileName)) return 'archive';
  if (/\.(pdf|docx?|png|jpe?g|heic)$/i.test(file.fileName)) return 'document';
  return file.byteCount > MAX_IMPORT_BYTES ? 'tooLarge' : null;
}

/** Checks the decoded content, because a file's name and reported size can be wrong. */
export function assertPlainText(text: string): void {
  if (text.length > MAX_IMPORT_BYTES) throw new RefusalError('tooLarge');
  const signature = text.slice(0, SIGNATURE_LENGTH);
  if (signature.startsWith(ZIP_SIGNATURE)) {
    throw new RefusalError(/\[Content_Types]|xl\//.test(signature) ? 'workbook' : 'archive');
  }
  if (signature.startsWith('%PDF')) throw new RefusalError('document');
  // UTF-16 decoded as UTF-8 has a NUL beside every ASCII character.
  if (/(\0[^\0]){3}/.test(signature)) throw new RefusalError('notUtf8');
  if (!/\S/.test(text)) throw new RefusalError('empty');
}

/** Decoding a legacy encoding as UTF-8 turns every non-ASCII character into U+FFFD. */
export function assertUtf8(text: string): void {
  if (text.includes('\uFFFD') && !/[\u0080-\uFFFC]/.test(text)) throw new RefusalError('notUtf8');
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) throw new RefusalError('tooManyRows');
}
