import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { LIMITS, type DiarySnapshot } from '@halflight/core/records';
import { addMonths, getToday } from '@halflight/core/time';
import type { Page } from '@playwright/test';
import { OUTPUT_DIRECTORY } from '../directories';
import { generateDiary } from '../sampleData/generateDiary';
import { createSampleDiary } from '../sampleData/sampleDiary';
import { expect, test } from '../testing/browser/fixtures';
import { buildDiary, buildPlan } from '../testing/diaryBuilders';
import { buildLinkedLog } from '../testing/doseBuilders';
import { buildCheckIn, buildCompound, buildProtocolStatusChange } from '../testing/recordBuilders';
import { TEST_CLOCK } from '../testing/testClock';

const TODAY = getToday(TEST_CLOCK);
const COMPOUND_IDS = ['semaglutide', 'tirzepatide', 'dulaglutide', 'ipamorelin', 'somatropin'];
const PAPER_LABELS = { a4: 'A4', letter: 'US Letter' };
const SHARE_LABELS = {
  'en-US': 'Share PDF',
  'de-DE': 'PDF teilen',
  'es-ES': 'Compartir PDF',
  'fr-FR': 'Partager le PDF',
  'it-IT': 'Condividi PDF',
  'pt-BR': 'Compartilhar PDF',
};

const CASES = [
  { name: '1-month', monthCount: 1, createDiary: () => createSampleDiary(TEST_CLOCK) },
  { name: '2-years', monthCount: 24, createDiary: () => generateTwoYearDiary(1) },
  { name: '5-compounds', monthCount: 24, createDiary: () => generateTwoYearDiary(5) },
  { name: 'long-text', monthCount: 1, createDiary: buildLongTextDiary },
];

for (const { name, monthCount, createDiary } of CASES) {
  test(`report document, ${name}`, async ({ app, page }) => {
    await app.open({ records: createDiary(), path: '/report' });
    await app.pressButton(/^From,/);
    await app.pickDateTime(addMonths(TODAY, -monthCount));
    await page.getByRole('switch', { name: 'Include my notes' }).click();
    await app.enterText('Your name (optional)', 'Alex Morgan');

    for (const [paperSize, label] of Object.entries(PAPER_LABELS)) {
      await app.pressButton(/^Paper size/);
      await page.getByRole('radio', { name: label }).click();

      for (const [locale, shareLabel] of Object.entries(SHARE_LABELS)) {
        await setDeviceLocale(page, locale);
        const [download] = await Promise.all([
          page.waitForEvent('download'),
          app.pressButton(shareLabel),
        ]);
        const html = await readFile(await download.path(), 'utf8');
        const printPage = await page.context().newPage();
        await printDocument(printPage, html, `${name}.${locale}.${paperSize}`);
        await printPage.close();
      }
      await setDeviceLocale(page, 'en-US');
    }
  });
}

async function setDeviceLocale(page: Page, locale: string): Promise<void> {
  await page.evaluate((settings) => window.halflight.deviceSettings.setRegionalSettings(settings), {
    locale,
    languageCodes: [locale.slice(0, 2)],
    uses24HourClock: locale !== 'en-US',
  });
}

/** Writes the PDF and an image of its first page, and fails the test when a page overflows. */
async function printDocument(page: Page, html: string, fileName: string): Promise<void> {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'screenshots/report', fileName);
  await page.setContent(html);
  const pageElements = page.locator('.page');
  await pageElements.first().screenshot({ path: `${outputPath}.png` });
  const pdf = await page.pdf({ path: `${outputPath}.pdf`, preferCSSPageSize: true });

  const heights = await pageElements.evaluateAll((elements) =>
    elements.map(({ clientHeight }) => clientHeight),
  );
  const printedPageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
  expect.soft([...new Set(heights)], `page heights of ${fileName}`).toHaveLength(1);
  expect.soft(printedPageCount, `page count of ${fileName}`).toBe(heights.length);
}

/** Each compound starts four months after the previous one. The fourth and fifth are daily. */
function generateTwoYearDiary(compoundCount: number): DiarySnapshot {
  const startDate = addMonths(TODAY, -24);
  const protocols = COMPOUND_IDS.slice(0, compoundCount).map((compoundId, index) => ({
    name: `Plan ${index + 1}`,
    compoundId,
    unit: 'mg' as const,
    startDate: addMonths(startDate, 4 * index),
    stages: [4, 12, 26, null].map((durationWeeks, stageIndex) => ({
      amount: 0.25 * 2 ** stageIndex,
      intervalDays: index < 3 ? 7 : 1,
      durationWeeks,
    })),
  }));
  const dailyProbabilities = { weightEntry: 0.4, checkIn: 0.3, workout: 0 };
  return generateDiary({ seed: 7, startDate, protocols, dailyProbabilities }, TEST_CLOCK);
}

function buildLongTextDiary(): DiarySnapshot {
  const name = 'Compounded MULTI-DOSE blend from the pharmacy on Main Street';
  const note = 'Felt WARM for an hour, then fine after a walk. '
    .repeat(11)
    .slice(0, LIMITS.noteLength.max)
    .trim();
  const compound = buildCompound({ name, halfLifeHours: 100, halfLifeSource: note });
  const plan = buildPlan({ name, compoundId: compound.id, unit: 'units' });
  const dates = ['2027-01-04', '2027-01-11', '2027-01-18'];
  return buildDiary(plan, {
    compound: [compound],
    protocolStatusChange: [
      buildProtocolStatusChange({
        protocolId: plan.protocol[0].id,
        effectiveAt: '2027-01-19T12:00',
      }),
    ],
    doseLog: dates.map((date) =>
      buildLinkedLog(plan, date, {
        amount: 12.5,
        unit: 'units',
        equivalentMg: 0.625,
        site: 'abdomenMid',
        siteZone: 'upper',
        note,
      }),
    ),
    checkIn: dates.map((date) => buildCheckIn({ date, sideEffects: [name], note })),
  });
}
