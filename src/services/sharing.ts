import type { View } from 'react-native';

export type CardCapture = {
  /** Renders a mounted view to a temporary PNG of exactly `size` pixels and returns its URI. */
  capturePng: (view: View, size: { width: number; height: number }) => Promise<string>;
};

export type Sharing = {
  shareFile: (uri: string, mimeType: 'image/png' | 'application/json') => Promise<void>;
};

export type Photos = {
  /** Requests add-only permission where the platform needs it. */
  saveImage: (uri: string) => Promise<'saved' | 'denied'>;
};

export type PickedFile = { sizeBytes: number; readText: () => Promise<string> };

export type Files = {
  /** Writes UTF-8 text to a temporary file and returns its URI. */
  writeTemporaryFile: (fileName: string, text: string) => Promise<string>;
  /** Opens the system's file picker; resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes exports, captured cards and copies of picked files. */
  deleteTemporaryFiles: () => void;
};
