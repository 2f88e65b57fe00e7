import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { deviceFileSystem } from '../fileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const exportFile = { fileName: 'export.json', mimeType: 'application/json', content: '{}' };

function createCachedFile(fileName, text) {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  return file;
}

describe('the file system adapter', () => {
  it('shares the written file with its MIME type', async () => {
    await deviceFileSystem.shareFile(exportFile);

    const [uri, options] = shareAsync.mock.lastCall;
    expect(await new File(uri).text()).toBe('{}');
    expect(options).toEqual({ mimeType: 'application/json' });
  });

  it('deletes shared files on request', async () => {
    await deviceFileSystem.shareFile(exportFile);

    deviceFileSystem.deleteTemporaryFiles();

    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
  });

  it('moves a printed PDF to its file name before sharing it', async () => {
    const printedFile = createCachedFile('random.pdf', '%PDF');
    printToFileAsync.mockResolvedValue({ uri: printedFile.uri });

    await deviceFileSystem.sharePdf({ fileName: 'report.pdf', html: '<p></p>' });

    expect(shareAsync.mock.lastCall[0]).toMatch(/\/report\.pdf$/);
    expect(printedFile.exists).toBe(false);
  });

  it('deletes the copy of a picked file after reading it', async () => {
    const copy = createCachedFile('copy.csv', '500 µg');
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'doses.csv' }] });

    const pickedFile = await deviceFileSystem.pickFile();

    expect(await pickedFile.readText()).toBe('500 µg');
    expect(copy.exists).toBe(false);
  });

  it('picks nothing when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFileSystem.pickFile()).toBeNull();
  });
});
