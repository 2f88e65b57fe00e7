import { convertToWrites, type DiaryRecords } from '@halflight/dev/testing/diaryBuilders';
import { createTestStore } from '@halflight/dev/testing/localStore';
import { buildReportPdf } from '@halflight/dev/testing/reportBuilders';
import { TEST_CLOCK } from '@halflight/dev/testing/testClock';
import { writeRecords } from '../../../db/writeRecords';
import type { ReportRequest } from '../createReportPdf';

/** Defaults to January 1 to 21, 2027. */
export async function renderReportHtml(
  records: DiaryRecords,
  overrides: Partial<ReportRequest> = {},
): Promise<string> {
  const store = await createTestStore();
  writeRecords(store, convertToWrites(records), 1);
  const range = { startDate: '2027-01-01', endDate: '2027-01-21' };
  return buildReportPdf(store.database, { range, ...overrides }, TEST_CLOCK).html;
}

/** Returns the text of the body, with one space in place of each run of tags and whitespace. */
export async function renderReportText(
  records: DiaryRecords,
  overrides: Partial<ReportRequest> = {},
): Promise<string> {
  const markup = await renderReportHtml(records, overrides);
  return markup.slice(markup.indexOf('<body>')).replace(/(<[^>]*>|\s)+/g, ' ');
}
