import { LANGUAGES, type Language } from '@halflight/core/records';
import { getToday, MS_PER_DAY } from '@halflight/core/time';
import { convertToWrites } from '@halflight/dev/testing/diaryBuilders';
import { createTestStore } from '@halflight/dev/testing/localStore';
import { buildCompound, buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import { TEST_CLOCK } from '@halflight/dev/testing/testClock';
import { describe, expect, it } from 'vitest';
import { writeRecords } from '../../../db/writeRecords';
import { createI18n } from '../../../i18n/createI18n';
import { createFormatters } from '../../../i18n/formatters';
import { createReportPdf } from '../createReportPdf';

const compound = buildCompound();
const doseLog = Array.from({ length: 365 }, (_, index) =>
  buildDoseLog({ compoundId: compound.id, takenAt: TEST_CLOCK.now - index * MS_PER_DAY }),
);

async function countPages(language: Language): Promise<number> {
  const store = await createTestStore();
  writeRecords(store, convertToWrites({ compound: [compound], doseLog }), 1);
  const today = getToday(TEST_CLOCK);
  const range = { startDate: '2026-01-01', endDate: today };
  const i18n = createI18n(language);
  const formatters = createFormatters(i18n, {
    language,
    locale: language,
    uses24HourClock: true,
    weightUnit: 'kg',
    today,
  });

  const { html } = createReportPdf(
    store.database,
    { range, compounds: [compound], personName: '', hasNotes: false, paperSize: 'a4' },
    { i18n, formatters, clock: TEST_CLOCK, weightUnit: 'kg', firstWeekday: 1 },
  );
  return html.split('<article class="page">').length - 1;
}

describe('a report of 365 doses', () => {
  it.each(LANGUAGES)('has one line per dose in %s, which takes 11 pages', async (language) => {
    expect(await countPages(language)).toBe(11);
  });
});
