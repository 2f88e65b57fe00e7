import { getToday, type Clock, type DateRange } from '@halflight/core/time';
import { getCompoundsById } from '@halflight/mobile/src/db/compoundRepository';
import type { Database } from '@halflight/mobile/src/db/database';
import { readReportOutline } from '@halflight/mobile/src/db/reportRepository';
import {
  createReportPdf,
  type ReportRequest,
} from '@halflight/mobile/src/features/report/createReportPdf';
import { createI18n } from '@halflight/mobile/src/i18n/createI18n';
import { createFormatters } from '@halflight/mobile/src/i18n/formatters';
import type { PdfDocument } from '@halflight/mobile/src/services/fileSystem';

/** Builds an English report in kg. Defaults to every compound of the range, A4 and no notes. */
export function buildReportPdf(
  database: Database,
  overrides: Partial<ReportRequest> & { range: DateRange },
  clock: Clock,
): PdfDocument {
  const compoundsById = getCompoundsById(database);
  const compounds = readReportOutline(database, overrides.range).compounds.flatMap(
    ({ compoundId }) => compoundsById.get(compoundId) ?? [],
  );
  const i18n = createI18n('en');
  const formatters = createFormatters(i18n, {
    language: 'en',
    locale: 'en-US',
    uses24HourClock: true,
    weightUnit: 'kg',
    today: getToday(clock),
  });
  return createReportPdf(
    database,
    { compounds, personName: '', hasNotes: false, paperSize: 'a4', ...overrides },
    { i18n, formatters, clock, weightUnit: 'kg', firstWeekday: 0 },
  );
}
