export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface PdfDocument {
  fileName: string;
  /** Printed without margins, so it must have its own. */
  html: string;
  widthPoints: number;
  heightPoints: number;
}

export interface PickedFile {
  fileName: string;
  byteCount: number;
  /** Decodes UTF-8. Invalid bytes become U+FFFD. */
  readText: () => Promise<string>;
}

export interface FileSystem {
  /** Opens the system share sheet. Resolves alike whether the user shares or cancels. */
  shareFile: (file: SharedFile) => Promise<void>;
  sharePdf: (document: PdfDocument) => Promise<void>;
  /** Resolves to null when the user cancels. The file can be read once. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes shared and picked copies. Not called after a share, as the receiver may still be reading. */
  deleteTemporaryFiles: () => void;
}
