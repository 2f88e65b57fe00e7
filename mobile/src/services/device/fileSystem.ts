import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileSystem, SharedFile } from '../fileSystem';

const SHARED_DIRECTORY = 'SharedFiles';
/** The cache subdirectory into which expo-document-picker copies a picked file. */
const PICKED_DIRECTORY = 'DocumentPicker';

async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

function readAndDeleteFile(file: File): Promise<Uint8Array> {
  return file.bytes().finally(() => file.delete());
}

export const deviceFileSystem: FileSystem = {
  shareFile,

  async sharePdf({ fileName, html, widthPoints, heightPoints }) {
    const { uri } = await printToFileAsync({
      html,
      width: widthPoints,
      height: heightPoints,
      // Android's WebView would otherwise apply the system font scale, and overflow the pages.
      textZoom: 100,
    });
    await shareFile({
      fileName,
      mimeType: 'application/pdf',
      content: await readAndDeleteFile(new File(uri)),
    });
  },

  async pickFile() {
    // No type filter: providers report CSV under many MIME types, and .shotsyjson under none.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      fileName: asset.name,
      byteCount: file.size,
      readText: async () => new TextDecoder().decode(await readAndDeleteFile(file)),
    };
  },

  deleteTemporaryFiles() {
    for (const name of [SHARED_DIRECTORY, PICKED_DIRECTORY]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
