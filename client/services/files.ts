/** `temporary` is in the cache, which the system may clear. The others are in the document directory. */
export type DirectoryName = 'photos' | 'exports' | 'backups' | 'temporary';

export interface FileLocation {
  directory: DirectoryName;
  fileName: string;
}

export interface FileReader {
  byteCount: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes: (offset: number, byteCount: number) => Promise<Uint8Array>;
  close: () => void;
}

export interface FileWriter {
  appendBytes: (bytes: Uint8Array) => Promise<void>;
  close: () => void;
}

export interface Files {
  /** Resolves a URI for display. It changes between installs, so it is never stored. */
  getUri: (file: FileLocation) => string;
  hasFile: (file: FileLocation) => Promise<boolean>;
  listFileNames: (directory: DirectoryName) => Promise<string[]>;
  readBytes: (file: FileLocation) => Promise<Uint8Array>;
  readText: (file: FileLocation) => Promise<string>;
  readBase64: (file: FileLocation) => Promise<string>;
  /** Reads a bundled asset, given the value of its import. */
  readAssetBase64: (assetModule: number) => Promise<string>;
  /** Replaces the file. Not atomic: a failure may leave part of the content. Text is written as UTF-8. */
  writeFile: (file: FileLocation, content: string | Uint8Array) => Promise<void>;
  /** Rejects if `target` exists. */
  moveFile: (source: FileLocation, target: FileLocation) => Promise<void>;
  /** Does nothing if the file is absent. */
  deleteFile: (file: FileLocation) => Promise<void>;
  openReader: (file: FileLocation) => Promise<FileReader>;
  /** Creates or truncates the file. */
  openWriter: (file: FileLocation) => Promise<FileWriter>;
}

/** A directory outside the app that the user picked. */
export interface ExternalDirectory {
  listFileNames: () => Promise<string[]>;
  /** Rejects if `fileName` exists in the directory. */
  copyFile: (source: FileLocation, fileName: string) => Promise<void>;
}

export interface PickedDocument {
  name: string;
  /** Null if the provider does not report a size. */
  byteCount: number | null;
  /** Copies the document into the app, replacing `target`. */
  copyTo: (target: FileLocation) => Promise<void>;
}

export interface DocumentPicker {
  pickDocument: (
    kind: 'zip' | 'csv',
  ) => Promise<{ status: 'picked'; document: PickedDocument } | { status: 'cancelled' }>;
  pickDirectory: () => Promise<{ status: 'picked'; directory: ExternalDirectory } | { status: 'cancelled' }>;
}
