import type { FileSystem, SharedFile } from '@halflight/mobile/src/services/fileSystem';

const objectUrls: string[] = [];

function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const blobPart = typeof content === 'string' ? content : new Uint8Array(content);
  const href = URL.createObjectURL(new Blob([blobPart], { type: mimeType }));
  objectUrls.push(href);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  return Promise.resolve();
}

export const browserFileSystem: FileSystem = {
  shareFile: downloadFile,
  // A page cannot write a PDF, so this downloads the HTML for the browser to print.
  sharePdf: ({ fileName, html }) =>
    downloadFile({ fileName: `${fileName}.html`, mimeType: 'text/html', content: html }),
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file ? { fileName: file.name, byteCount: file.size, readText: () => file.text() } : null,
        );
      });
      input.click();
    }),
  deleteTemporaryFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
