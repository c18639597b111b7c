import type { FileLocation, Files } from '@/services/files';
import type { Sharing } from '@/services/types';

import { takeQueuedResult, type Fake } from './fake';

export interface SharingControls {
  /** `bytes` is the content at the time of the share. */
  sharedFiles: { file: FileLocation; bytes: Uint8Array; mimeType: string; message?: string }[];
  sharedTexts: string[];
  failNextCall: () => void;
}

export function createFakeSharing(files: Files): Fake<Sharing, SharingControls> {
  const sharedFiles: SharingControls['sharedFiles'] = [];
  const sharedTexts: string[] = [];
  const failures: Error[] = [];
  return {
    service: {
      shareFile: async (file, options) => {
        takeQueuedResult(failures);
        sharedFiles.push({ file, bytes: await files.readBytes(file), ...options });
      },
      shareText: async (message) => {
        takeQueuedResult(failures);
        sharedTexts.push(message);
      },
    },
    controls: {
      sharedFiles,
      sharedTexts,
      failNextCall: () => void failures.push(new Error('Injected share sheet failure')),
    },
  };
}
