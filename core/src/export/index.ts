export type { ExportSource } from './buildExportTables';
export { findTableNameByHeaders } from './csvColumns';
export { createCsvExport, createJsonExport, type ExportFile } from './exportFiles';
export { unescapeFormula } from './formulaEscape';
export { EXPORT_FORMAT_VERSION, TABLE_NAME_BY_ENTITY, type TableName } from './tables';
