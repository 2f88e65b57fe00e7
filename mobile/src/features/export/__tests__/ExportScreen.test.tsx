import { buildCompleteDiary } from '@halflight/dev/testing/exportBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { advanceTime, pressButton, pressControl } from '@halflight/dev/testing/screenActions';
import { suspendFirstPull } from '@halflight/dev/testing/suspendFirstPull';
import { fireEvent, screen } from '@testing-library/react-native';
import JSZip from 'jszip';

const records = buildCompleteDiary();

describe('Export', () => {
  it('acceptance check 11: the JSON file contains all protocols, logs, weights, check-ins and workouts', async () => {
    const { services } = await renderApp({ url: '/settings', records });

    await pressButton(/^Export/);
    await pressButton('Export JSON');

    expect(JSON.parse(String(services.fileSystem.sharedFiles[0]?.content))).toMatchObject({
      protocols: records.protocol,
      doseLogs: records.doseLog,
      weightEntries: records.weightEntry,
      checkIns: records.checkIn,
      workouts: records.workout,
    });
  });

  it('shares a zip of CSV files while offline', async () => {
    const { services } = await renderApp({
      url: '/export',
      records,
      prepare: (device) => device.services.connectivity.setOnline(false),
    });

    await pressControl('radio', 'CSV for spreadsheets');
    await pressButton('Export CSV');
    // JSZip yields to the event loop between chunks.
    await advanceTime(1000);

    const zip = await JSZip.loadAsync(services.fileSystem.sharedFiles[0]?.content ?? '');
    expect(Object.keys(zip.files)).toContain('dose_logs.csv');
  });

  it('shows a busy state and shares one file for two taps', async () => {
    const { services } = await renderApp({ url: '/export', records });
    const button = screen.getByRole('button', { name: 'Export JSON' });

    fireEvent.press(button);
    fireEvent.press(button);
    expect(screen.getByRole('button', { name: 'Preparing your file' })).toBeBusy();
    await advanceTime();

    expect(services.fileSystem.sharedFiles).toHaveLength(1);
  });

  it('warns that the file may be incomplete during the first pull', async () => {
    await renderApp({ url: '/export', prepare: suspendFirstPull });

    expect(screen.getByText(/the file may be incomplete/)).toBeOnTheScreen();
  });

  it('reports a file that cannot be written', async () => {
    const { services } = await renderApp({ url: '/export', records });
    services.fileSystem.shareFile = () => Promise.reject(new Error('No space left on device'));

    await pressButton('Export JSON');

    expect(screen.getByText('The file could not be shared')).toBeOnTheScreen();
  });
});
