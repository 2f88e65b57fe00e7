import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildLinkedLog } from '@halflight/dev/testing/doseBuilders';
import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
} from '@halflight/dev/testing/screenActions';
import { fireEvent, screen } from '@testing-library/react-native';

const plan = buildPlan();
const records = buildDiary(plan, {
  doseLog: [
    buildLinkedLog(plan, '2027-01-11', { note: 'Slight sting' }),
    buildDoseLog({ compoundId: 'tirzepatide' }),
  ],
});

describe('Clinician report', () => {
  it('shares a PDF on the regional paper for a free user who is offline', async () => {
    const { services } = await renderApp({
      url: '/settings',
      records,
      prepare: (device) => device.services.connectivity.setOnline(false),
    });

    await pressButton(/^Clinician report/);
    await pressButton('Share PDF');

    expect(services.fileSystem.sharedPdfs).toMatchObject([
      {
        fileName: 'halflight-report-2027-01-04-2027-01-21.pdf',
        widthPoints: 612,
        heightPoints: 792,
      },
    ]);
  });

  it('includes notes only after they are switched on', async () => {
    const { services } = await renderApp({ url: '/report', records });

    await pressButton('Share PDF');
    await pressControl('switch', 'Include my notes');
    await pressButton('Share PDF');

    expect(services.fileSystem.sharedPdfs.map(({ html }) => html.includes('Slight sting'))).toEqual(
      [false, true],
    );
  });

  it('leaves an unchecked compound out of the outline and the PDF', async () => {
    const { services } = await renderApp({ url: '/report', records });

    await pressControl('checkbox', 'Tirzepatide');
    await pressButton('Share PDF');

    expect(screen.getByText('1 dose, with its site')).toBeOnTheScreen();
    expect(services.fileSystem.sharedPdfs[0]?.html).not.toContain('Tirzepatide');
  });

  it('applies the name and the paper size', async () => {
    const { services } = await renderApp({ url: '/report', records });

    await enterText('Your name (optional)', 'Alex Morgan');
    await pressButton(/^Paper size/);
    await pressControl('radio', 'A4');
    await pressButton('Share PDF');

    expect(services.fileSystem.sharedPdfs).toMatchObject([
      { widthPoints: 595, html: expect.stringContaining('Alex Morgan') },
    ]);
  });

  it('refuses an end date before the start date', async () => {
    const { services } = await renderApp({ url: '/report', records });

    services.setPickedDateTime('2027-01-02T12:00');
    await pressButton(/^To,/);

    expect(screen.getByText('Choose an end date on or after the start date.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
  });

  it('offers the whole diary for custom dates without records', async () => {
    const { services } = await renderApp({ url: '/report', records });
    services.setPickedDateTime('2026-03-01T12:00');
    await pressButton(/^From,/);
    services.setPickedDateTime('2026-03-31T12:00');
    await pressButton(/^To,/);
    expect(screen.getByText('Nothing to report')).toBeOnTheScreen();

    await pressButton('Use the whole diary');

    expect(screen.getByText('2 doses, with their sites')).toBeOnTheScreen();
  });

  it('is busy while the PDF is prepared', async () => {
    await renderApp({ url: '/report', records });

    fireEvent.press(screen.getByRole('button', { name: 'Share PDF' }));

    expect(screen.getByRole('button', { name: 'Preparing your report' })).toBeBusy();
    await advanceTime();
  });

  it('reports a PDF that cannot be written', async () => {
    const { services } = await renderApp({ url: '/report', records });
    services.fileSystem.sharePdf = () => Promise.reject(new Error('No space left on device'));

    await pressButton('Share PDF');

    expect(screen.getByText('The report could not be shared')).toBeOnTheScreen();
  });
});
