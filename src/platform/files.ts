import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Files, PickedFile } from '@/services/sharing';

import { ensureTemporaryDirectory } from './temporaryDirectory';

function writeTemporaryFile(fileName: string, text: string): Promise<string> {
  return new Promise(resolve => {
    const file = new File(ensureTemporaryDirectory(), fileName);
    file.create({ overwrite: true });
    file.write(text);
    resolve(file.uri);
  });
}

async function pickFile(): Promise<PickedFile | null> {
  // No MIME type filter: some storage providers report JSON as application/octet-stream.
  const { result: file } = await File.pickFileAsync();
  if (file === null) return null;
  // iOS returns a copy that the app must delete. Android returns the user's original.
  if (Platform.OS === 'ios') {
    await file.move(new File(ensureTemporaryDirectory(), 'picked-file'), { overwrite: true });
  }
  return { sizeBytes: file.size, readText: () => file.text() };
}

export function createFiles(): Files {
  return {
    writeTemporaryFile,
    pickFile,
    deleteTemporaryFiles: () => ensureTemporaryDirectory().delete(),
  };
}
