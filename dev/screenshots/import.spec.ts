import { createJsonExport } from '@halflight/core/export';
import { createDeletion } from '@halflight/core/records';
import { test } from '../testing/browser/fixtures';
import { freezeAnimationFrames } from '../testing/browser/freezeAnimationFrames';
import { pickFile } from '../testing/browser/pickFile';
import { buildPlan } from '../testing/diaryBuilders';
import { buildCompleteDiary, buildExportSource } from '../testing/exportBuilders';
import { TEST_CLOCK } from '../testing/testClock';

const AMBIGUOUS_TABLE = `Date;Dose;Weight;Done;Water
02/03/2026;1,250;203.4;x;2 L
09/03/2026;1,250;201.9;;1.5 L`;

const FAULTY_TABLE = `Date,Medication,Dose,Where,Weight (lbs),Steps,Protein
2026-11-02,Ozempic,0.25 mg,left thigh,212.4,8200,96
2026-11-09,Ozempic,0.25 mg,right thigh,2110,,
2026-11-16,Ozempic,,left arm,209.8,,
2026-11-31,Ozempic,0.5 mg,right arm,,,
2026-12-07,Ozempic,36 clicks,belly,,,
2026-12-14,Recovery blend from the compounding pharmacy,12 units,belly,,,
2027-06-01,Ozempic,1 mg,,,,`;

const REFUSED_FILES = [
  ['workbook', 'log.xlsx', 'PK', 'Save this spreadsheet as CSV'],
  ['archive', 'export.zip', 'PK', 'Unzip this file first'],
  ['document', 'report.pdf', '%PDF', 'cannot be imported'],
  ['not-utf8', 'log.csv', Buffer.from('Date,Dose\n2026-10-19,500 µg', 'latin1'), 'not UTF-8'],
  ['empty', 'log.csv', 'Date,Dose\n', 'no entries'],
  ['no-table', 'notes.txt', 'Dear diary', 'No table'],
  ['invalid-json', 'backup.json', '{"days": [', 'damaged'],
  ['unknown-json', 'steps.json', '{"steps": []}', 'not recognized'],
  ['newer-format', 'backup.json', '{"application":"Halflight","formatVersion":2}', 'newer'],
  [
    'export-table',
    'workouts.csv',
    'loggedAt,type,minutes,sets,utcOffsetMinutes,id,updatedAt\n2027-01-04,walk',
    'on its own',
  ],
  ['too-many-rows', 'log.csv', `Date,kg\n${'2026-10-19,90\n'.repeat(100_001)}`, 'too many rows'],
] as const;

test('import', async ({ app, page, captureScreen }) => {
  await app.open({ path: '/import' });
  await captureScreen('import');

  await pickFile(page, 'shotsy-2026-us.csv');
  await page.getByText('Sample entries').waitFor();
  await captureScreen('import-preview');

  await app.pressButton('Add to my diary');
  await page.getByText('Undo import').waitFor();
  await captureScreen('import-done');

  await app.pressButton('Done');
  await app.navigateTo('/import');
  await pickFile(page, 'shotsy-2026-us.csv');
  await page.getByText('Nothing new to add').waitFor();
  await captureScreen('import-duplicates');

  await page.getByRole('switch').click();
  await freezeAnimationFrames(page);
  await app.pressButton('Add to my diary');
  await captureScreen('import-busy');
});

test('import questions and notices', async ({ app, page, captureScreen }) => {
  await app.open({ path: '/import' });
  await pickFile(page, 'log.csv', AMBIGUOUS_TABLE);
  await page.getByRole('radio', { name: 'Mar 2, 2026' }).click();
  await page.getByRole('radio', { name: 'lb' }).click();
  await app.pressButton('Continue');
  await captureScreen('import-mapping');

  await app.pressButton(/^Water/);
  await captureScreen('import-column-role');
  await page.getByRole('radio', { name: 'Weight', exact: true }).click();
  await page.getByText('Only one column').waitFor();
  await captureScreen('import-mapping-columns');

  await app.pressButton('Back');
  await pickFile(page, 'My injections and weights, autumn 2026 (final copy).csv', FAULTY_TABLE);
  await page.getByText('entries cannot be imported').waitFor();
  await captureScreen('import-row-errors');
});

test('import of a backup into a filled diary', async ({ app, server, page, captureScreen }) => {
  const diary = buildCompleteDiary();
  const { sessionToken } = await server.signIn('empty');
  const deletions = diary.weightEntry.map(({ id }) => createDeletion('weightEntry', id));
  await server.pushWrites(sessionToken, deletions);
  await app.open({ records: { ...buildPlan(), checkIn: diary.checkIn }, path: '/import' });

  const { fileName, content } = createJsonExport(buildExportSource(diary), TEST_CLOCK);
  await pickFile(page, fileName, content);
  await page.getByText('Subscription and consent').waitFor();
  await captureScreen('import-backup');
});

test('import refusals', async ({ app, page, captureScreen }) => {
  await app.open({ path: '/import' });
  for (const [name, fileName, content, heading] of REFUSED_FILES) {
    await pickFile(page, fileName, content);
    await page.getByRole('heading', { name: heading }).waitFor();
    await captureScreen(`import-refusal-${name}`);
  }

  await page.evaluate(() => {
    Blob.prototype.text = () => Promise.reject(new Error('File is not downloaded'));
  });
  await pickFile(page, 'withings.csv');
  await page.getByText('could not be opened').waitFor();
  await captureScreen('import-refusal-unreadable');

  // Transferring a buffer of this size to the page can exceed the action timeout.
  await page.evaluate(() => {
    Object.defineProperty(File.prototype, 'size', { value: 40_000_000 });
  });
  await pickFile(page, 'withings.csv');
  await page.getByRole('heading', { name: 'too large' }).waitFor();
  await captureScreen('import-refusal-too-large');
});
