import type { DocumentPicker, Files } from '@/services/files';

import { toBytes } from './bytes';
import { takeQueuedResult, type Fake } from './fake';
import { FILE_SYSTEM_FULL_MESSAGE, type Faults } from './faults';

interface FakeDocument {
  name: string;
  content: string | Uint8Array;
  /** The size that the provider reports. Defaults to the size of `content`. */
  byteCount?: number | null;
}

/** A picker with nothing queued is cancelled. A queued Error makes it reject. */
export interface DocumentPickerControls {
  queueDocument: (document: FakeDocument | Error) => void;
  /** `directory` maps file names to content, and receives the app's copies. */
  queueDirectory: (directory: Map<string, Uint8Array> | Error) => void;
  hasQueuedResult: () => boolean;
}

export function createFakeDocumentPicker(
  files: Files,
  faults: Faults,
): Fake<DocumentPicker, DocumentPickerControls> {
  const documents: (FakeDocument | Error)[] = [];
  const directories: (Map<string, Uint8Array> | Error)[] = [];

  return {
    service: {
      pickDocument: async () => {
        const document = takeQueuedResult(documents);
        if (!document) return { status: 'cancelled' };
        const bytes = toBytes(document.content);
        const { name, byteCount = bytes.length } = document;
        return {
          status: 'picked',
          document: { name, byteCount, copyTo: (target) => files.writeFile(target, bytes) },
        };
      },
      pickDirectory: async () => {
        const directory = takeQueuedResult(directories);
        if (!directory) return { status: 'cancelled' };
        return {
          status: 'picked',
          directory: {
            listFileNames: async () => [...directory.keys()],
            copyFile: async (source, fileName) => {
              const bytes = await files.readBytes(source);
              await faults.checkWrite(`copy to external ${fileName}`, FILE_SYSTEM_FULL_MESSAGE);
              if (directory.has(fileName)) throw new Error(`EEXIST: ${fileName} already exists`);
              directory.set(fileName, bytes);
            },
          },
        };
      },
    },
    controls: {
      queueDocument: (document) => void documents.push(document),
      queueDirectory: (directory) => void directories.push(directory),
      hasQueuedResult: () => documents.length + directories.length > 0,
    },
  };
}
