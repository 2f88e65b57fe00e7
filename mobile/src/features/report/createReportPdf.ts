import type { Database } from '../../db/database';
import type { PdfDocument } from '../../services/fileSystem';
import {
  createDocumentContext,
  type DocumentEnvironment,
  type DocumentOptions,
} from './document/context';
import { renderDocument } from './document/renderDocument';
import { readReport, type ReportSelection } from './readReport';

export type ReportRequest = ReportSelection & DocumentOptions;

export function createReportPdf(
  database: Database,
  request: ReportRequest,
  environment: DocumentEnvironment,
): PdfDocument {
  const report = readReport(database, request, environment.clock);
  const context = createDocumentContext(request, environment);
  return {
    ...context.paper,
    fileName: `halflight-report-${report.range.startDate}-${report.range.endDate}.pdf`,
    html: renderDocument(report, context),
  };
}
