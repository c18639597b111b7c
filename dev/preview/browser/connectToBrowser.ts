import { Asset } from 'expo-asset';
import { captureRef } from 'react-native-view-shot';

import type { DocumentPicker, Files } from '@/services/files';
import type { PhotoPicker } from '@/services/photos';
import type { Services } from '@/services/types';

import { decodeBase64, encodeBase64 } from '../../fakes/bytes';
import type { FakeDevice } from '../../fakes/createFakeServices';
import { chooseFiles, createBlob, downloadFile, openPage } from './transfers';

const CAMERA_POSES = ['front', 'side', 'back'] as const;

function connectFiles({ services, fakes }: FakeDevice): Files {
  const urlsByContent = new WeakMap<Uint8Array, string>();
  return {
    ...services.files,
    getUri: (file) => {
      const uri = services.files.getUri(file);
      if (!fakes.files.findFileByUri(uri)) return uri;
      const bytes = fakes.files.getBytes(file);
      // The fragment lets the fake resizer find the file again.
      const url = urlsByContent.get(bytes) ?? `${URL.createObjectURL(createBlob(bytes))}#${uri}`;
      urlsByContent.set(bytes, url);
      return url;
    },
    readAssetBase64: async (assetModule) => {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      return encodeBase64(new Uint8Array(await response.arrayBuffer()));
    },
  };
}

function connectPhotoPicker({ services, fakes }: FakeDevice): PhotoPicker {
  const { hasQueuedResult, isCameraDenied, queuePhotos, launches } = fakes.photoPicker;
  return {
    ...services.photoPicker,
    takePhoto: async () => {
      if (!hasQueuedResult() && !isCameraDenied()) {
        const pose = CAMERA_POSES[launches.length % CAMERA_POSES.length] ?? 'front';
        queuePhotos([await fakes.imageCodec.drawSamplePhoto({ pose, progress: 0.7 })]);
      }
      return services.photoPicker.takePhoto();
    },
    pickPhotos: async (maxCount) => {
      const files = hasQueuedResult() ? [] : await chooseFiles('image/*', maxCount > 1);
      if (files.length > 0) queuePhotos(files.map(({ content }) => content));
      return services.photoPicker.pickPhotos(maxCount);
    },
  };
}

function connectDocumentPicker({ services, fakes }: FakeDevice): DocumentPicker {
  const { hasQueuedResult, queueDocument, queueDirectory } = fakes.documentPicker;
  return {
    pickDocument: async (kind) => {
      const [file] = hasQueuedResult() ? [] : await chooseFiles(`.${kind}`, false);
      if (file) queueDocument(file);
      return services.documentPicker.pickDocument(kind);
    },
    pickDirectory: async () => {
      if (!hasQueuedResult()) queueDirectory(new Map());
      const result = await services.documentPicker.pickDirectory();
      if (result.status === 'cancelled') return result;
      const { listFileNames, copyFile } = result.directory;
      return {
        status: 'picked',
        directory: {
          listFileNames,
          copyFile: async (source, fileName) => {
            await copyFile(source, fileName);
            downloadFile(fileName, fakes.files.getBytes(source));
          },
        },
      };
    },
  };
}

/** Wraps the fakes so that files come from and go to the browser. A queued result still takes precedence. */
export function connectToBrowser(device: FakeDevice): Services {
  const { services, fakes } = device;
  return {
    ...services,
    files: connectFiles(device),
    photoPicker: connectPhotoPicker(device),
    documentPicker: connectDocumentPicker(device),
    imageResizer: {
      writeJpeg: (sourceUri, target, getTargetSize) =>
        services.imageResizer.writeJpeg(sourceUri.replace(/^blob:[^#]*#/, ''), target, getTargetSize),
    },
    sharing: {
      ...services.sharing,
      shareFile: async (file, options) => {
        await services.sharing.shareFile(file, options);
        downloadFile(file.fileName, fakes.files.getBytes(file));
      },
    },
    printing: {
      ...services.printing,
      printHtml: async (html, paperSize) => {
        await services.printing.printHtml(html, paperSize);
        openPage(html);
      },
    },
    viewCapture: {
      captureView: async (view, target) => {
        const base64 = await captureRef({ current: view }, { format: 'jpg', result: 'base64' });
        await services.files.writeFile(target, decodeBase64(base64));
      },
    },
  };
}
