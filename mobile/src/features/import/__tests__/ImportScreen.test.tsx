import { createJsonExport } from '@halflight/core/export';
import { createDeletion, createUpsert } from '@halflight/core/records';
import { buildPlan, type DiaryRecords } from '@halflight/dev/testing/diaryBuilders';
import { buildCompleteDiary, buildExportSource } from '@halflight/dev/testing/exportBuilders';
import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import { renderApp, type RenderedApp } from '@halflight/dev/testing/renderApp';
import {
  advanceTime,
  pressButton,
  pressControl,
  runAction,
} from '@halflight/dev/testing/screenActions';
import { suspendFirstPull } from '@halflight/dev/testing/suspendFirstPull';
import { TEST_CLOCK } from '@halflight/dev/testing/testClock';
import { fireEvent, screen } from '@testing-library/react-native';
import { writeRecords } from '../../../db/writeRecords';

const ONE_DOSE = 'Date,Shot\n2027-01-04 08:00,Ozempic 0.5 mg';
const AMBIGUOUS_WEIGHT = 'Date,Weight\n02/03/2026,200';
const BACKUP_DIARY = buildCompleteDiary();
const BACKUP = createJsonExport(buildExportSource(BACKUP_DIARY), TEST_CLOCK).content;
const CONFIRM_LABEL = 'Add to my diary';

async function pickText(text: string, records: DiaryRecords = {}): Promise<RenderedApp> {
  const app = await renderApp({ url: '/import', records });
  app.services.fileSystem.setPickedFile({ fileName: 'history.txt', text });
  await pressButton('Choose a file');
  return app;
}

describe('picking a file', () => {
  it.each([
    [{ fileName: 'log.xlsx', text: ONE_DOSE }, /save it as CSV/],
    [{ fileName: 'log.csv', text: ONE_DOSE, byteCount: 40_000_000 }, /The limit is 30 MB/],
    [{ fileName: 'log.csv', text: 'Date,Dose\n2027-01-04,5 \uFFFDg' }, /is not UTF-8 text/],
  ])('explains the refusal of %j', async (file, expectedMessage) => {
    const { services } = await renderApp({ url: '/import' });
    services.fileSystem.setPickedFile(file);

    await pressButton('Choose a file');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('reports a failure of the picker', async () => {
    const { services } = await renderApp({ url: '/import' });
    services.fileSystem.pickFile = () => Promise.reject(new Error('Provider unavailable'));

    await pressButton('Choose a file');

    expect(screen.getByText('The file could not be opened')).toBeOnTheScreen();
  });
});

describe('the mapping step', () => {
  it('does not continue until every question is answered', async () => {
    await pickText(AMBIGUOUS_WEIGHT);

    await pressControl('radio', 'lb');
    await pressButton('Continue');

    expect(screen.getByText('Choose an answer to continue.')).toBeOnTheScreen();
  });

  async function answerWeightQuestions(): Promise<void> {
    await pickText(AMBIGUOUS_WEIGHT);
    await pressControl('radio', 'Mar 2, 2026');
    await pressControl('radio', 'lb');
    await pressButton('Continue');
  }

  it('reads the file with the answers', async () => {
    await answerWeightQuestions();

    expect(screen.getByText('200 lb')).toBeOnTheScreen();
  });

  it('keeps the answers when the user goes back', async () => {
    await answerWeightQuestions();

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Mar 2, 2026' })).toBeChecked();
  });

  it('imports a column and a compound that the user assigns', async () => {
    const { listRecords } = await pickText('Date,How much\n2027-01-04,2.5 mg');

    await pressButton(/^How much/);
    await pressControl('radio', 'Amount');
    await pressButton(/^Compound/);
    await pressButton(/^Tirzepatide/);
    await pressButton('Continue');
    await pressButton(CONFIRM_LABEL);

    expect(listRecords('doseLog')).toMatchObject([{ compoundId: 'tirzepatide', amount: 2.5 }]);
  });
});

describe('the preview', () => {
  it('describes the file', async () => {
    await pickText(
      'Date,Shot,Pain\n2027-01-04,Ozempic 0.25 mg,1\n2027-01-11,Ozempic 0.5 mg,0\n2027-01-18,Ozempic,2',
    );

    expect(screen.getByLabelText('2 Doses')).toBeOnTheScreen();
    for (const text of [
      'Jan 4, 2027 – Jan 11, 2027',
      /Semaglutide.*0\.25 mg/,
      '2 entries have no time and will be saved at 12:00 PM.',
      'Line 4',
      'The dose has no amount.',
      'Pain',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('stores nothing', async () => {
    const { listRecords } = await pickText(ONE_DOSE);

    expect(listRecords('doseLog')).toEqual([]);
  });

  it('imports a duplicate only on request', async () => {
    const { listRecords } = await pickText(ONE_DOSE, { doseLog: [buildDoseLog()] });
    expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();

    await pressControl('switch', 'Import 1 duplicate');
    await pressButton(CONFIRM_LABEL);

    expect(listRecords('doseLog')).toHaveLength(2);
  });

  it('is computed again when the diary changed after it was shown', async () => {
    const { runtime, listRecords } = await pickText(ONE_DOSE);
    await runAction(() =>
      writeRecords(runtime.store, [createUpsert('doseLog', buildDoseLog())], 1),
    );

    await pressButton(CONFIRM_LABEL);

    expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
    expect(listRecords('doseLog')).toHaveLength(1);
  });

  it('restores a record that was deleted after the backup on request', async () => {
    const { services, listRecords } = await renderApp({
      url: '/import',
      records: BACKUP_DIARY,
      prepare: ({ store }) =>
        writeRecords(
          store,
          BACKUP_DIARY.doseLog.map(({ id }) => createDeletion('doseLog', id)),
          TEST_CLOCK.now,
        ),
    });
    services.fileSystem.setPickedFile({ fileName: 'backup.json', text: BACKUP });
    await pressButton('Choose a file');

    await pressControl('switch', 'Restore 1 deleted record');
    await pressButton(CONFIRM_LABEL);

    expect(listRecords('doseLog')).toHaveLength(1);
  });

  it('warns that duplicates may be missed during the first pull', async () => {
    const { services } = await renderApp({ url: '/import', prepare: suspendFirstPull });
    services.fileSystem.setPickedFile({ fileName: 'history.csv', text: ONE_DOSE });

    await pressButton('Choose a file');

    expect(screen.getByText(/some duplicates may be missed/)).toBeOnTheScreen();
  });

  it('warns when a backup adds a second protocol for a compound', async () => {
    await pickText(BACKUP, buildPlan());

    expect(screen.getByText(/already have a protocol for Semaglutide/)).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  it('shows a busy state until the records are stored', async () => {
    const { listRecords } = await pickText(BACKUP);

    fireEvent.press(screen.getByRole('button', { name: CONFIRM_LABEL }));
    expect(screen.getByText('Adding to your diary')).toBeOnTheScreen();
    await advanceTime();

    expect(screen.getByText('Added to your diary')).toBeOnTheScreen();
    expect(listRecords('protocol')).toHaveLength(1);
  });

  it('can be undone', async () => {
    const { listRecords } = await pickText(BACKUP);
    await pressButton(CONFIRM_LABEL);

    await pressButton('Undo import');

    expect(listRecords('doseLog')).toEqual([]);
  });

  it('can be repeated after an undo', async () => {
    const { listRecords } = await pickText(BACKUP);
    await pressButton(CONFIRM_LABEL);
    await pressButton('Undo import');

    await pressButton(CONFIRM_LABEL);

    expect(listRecords('doseLog')).toHaveLength(1);
  });

  it('keeps the preview when the storage is full', async () => {
    const { runtime } = await pickText(ONE_DOSE);
    runtime.store.database.run(
      "create trigger fail before insert on dose_logs begin select raise(abort, 'database or disk is full'); end",
    );

    await pressButton(CONFIRM_LABEL);
    expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();

    await pressButton('OK');
    expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeOnTheScreen();
  });
});
