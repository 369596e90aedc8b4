import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { CardCapture } from '@/services/sharing';

import { ensureTemporaryDirectory } from './temporaryDirectory';

export function createCardCapture(): CardCapture {
  return {
    capturePng: async (view, size) => {
      // view-shot takes points and returns a path on iOS; pixels and a file URI on Android.
      const isIos = Platform.OS === 'ios';
      const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
      const location = await captureRef(view, {
        format: 'png',
        width: size.width / pixelsPerUnit,
        height: size.height / pixelsPerUnit,
      });
      const capturedFile = new File(isIos ? `file://${location}` : location);
      const cardFile = new File(ensureTemporaryDirectory(), `emberset-${Date.now()}.png`);
      await capturedFile.move(cardFile, { overwrite: true });
      return cardFile.uri;
    },
  };
}
