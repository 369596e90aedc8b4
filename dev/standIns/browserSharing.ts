import { toBlob } from 'html-to-image';

import type { AppServices } from '@/services/appServices';
import type { PickedFile } from '@/services/sharing';

import type { DeviceStore } from './deviceState';

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

type SharingServices = Pick<AppServices, 'cardCapture' | 'sharing' | 'photos' | 'files'>;

/** Temporary files are object URLs. Sharing or saving one downloads it. */
export function createBrowserSharing(device: DeviceStore): SharingServices {
  const fileNamesByUri = new Map<string, string>();

  function storeFile(fileName: string, blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    fileNamesByUri.set(uri, fileName);
    return uri;
  }

  function downloadFile(uri: string): void {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileNamesByUri.get(uri) ?? '';
    link.click();
  }

  return {
    cardCapture: {
      capturePng: async (view, { width, height }) => {
        // In react-native-web, the ref of a View is its DOM element.
        const element = view as unknown as HTMLElement;
        const blob = await toBlob(element, {
          canvasWidth: width,
          canvasHeight: height,
          pixelRatio: 1,
        });
        if (!blob) throw new Error('toBlob returned no image');
        return storeFile('emberset-card.png', blob);
      },
    },
    sharing: { shareFile: uri => Promise.resolve(downloadFile(uri)) },
    photos: {
      saveImage: uri => {
        if (!device.getState().isPhotoAccessGranted) return Promise.resolve('denied');
        downloadFile(uri);
        return Promise.resolve('saved');
      },
    },
    files: {
      writeTemporaryFile: (fileName, text) =>
        Promise.resolve(storeFile(fileName, new Blob([text]))),
      pickFile,
      deleteTemporaryFiles: () => {
        for (const uri of fileNamesByUri.keys()) URL.revokeObjectURL(uri);
        fileNamesByUri.clear();
      },
    },
  };
}
