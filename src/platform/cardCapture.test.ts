import { File } from 'expo-file-system';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createCardCapture } from './cardCapture';
import { createFiles } from './files';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const CARD_SIZE = { width: 1080, height: 1350 };

// On iOS, view-shot multiplies the size by the screen scale and returns a path without a scheme.
beforeEach(() => {
  captureRef.mockImplementation(async (_, { width, height }) => {
    const scale = PixelRatio.get();
    new File('file:///mock/cache/capture.png').write(`${width * scale}x${height * scale}`);
    return '/mock/cache/capture.png';
  });
});

test.each([2, 3])('captures the requested pixel size on a %sx screen', async scale => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(scale);
  const uri = await createCardCapture().capturePng({}, CARD_SIZE);
  expect(await new File(uri).text()).toBe('1080x1350');
});

test('returns the file URI of a PNG', async () => {
  expect(await createCardCapture().capturePng({}, CARD_SIZE)).toMatch(/^file:\/\/\/.+\.png$/);
});

test('stores the card with the temporary files', async () => {
  const uri = await createCardCapture().capturePng({}, CARD_SIZE);
  createFiles().deleteTemporaryFiles();
  expect(new File(uri).exists).toBe(false);
});
