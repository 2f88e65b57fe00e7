import type {
  FileSystem,
  PdfDocument,
  PickedFile,
  SharedFile,
} from '@halflight/mobile/src/services/fileSystem';

export interface MemoryFileSystem extends FileSystem {
  sharedFiles: SharedFile[];
  sharedPdfs: PdfDocument[];
  /** Sets the result of `pickFile`. Until it is called, the picker is cancelled. */
  setPickedFile: (file: { fileName: string; text: string; byteCount?: number }) => void;
}

export function createMemoryFileSystem(): MemoryFileSystem {
  const sharedFiles: SharedFile[] = [];
  const sharedPdfs: PdfDocument[] = [];
  let pickedFile: PickedFile | null = null;

  return {
    sharedFiles,
    sharedPdfs,
    shareFile(file) {
      sharedFiles.push(file);
      return Promise.resolve();
    },
    sharePdf(document) {
      sharedPdfs.push(document);
      return Promise.resolve();
    },
    pickFile: () => Promise.resolve(pickedFile),
    setPickedFile({ fileName, text, byteCount = text.length }) {
      pickedFile = { fileName, byteCount, readText: () => Promise.resolve(text) };
    },
    deleteTemporaryFiles() {
      sharedFiles.length = 0;
      sharedPdfs.length = 0;
    },
  };
}
