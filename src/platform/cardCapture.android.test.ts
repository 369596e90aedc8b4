import { File, Paths } from 'expo-file-system';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createCardCapture } from './cardCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('captures the requested pixel size at a fractional screen density', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(2.625);
  // On Android, view-shot takes the size in pixels and returns a file URI.
  captureRef.mockImplementation(async (_, { width, height }) => {
    const file = new File(Paths.cache, 'capture.png');
    file.write(`${width}x${height}`);
    return file.uri;
  });
  const uri = await createCardCapture().capturePng({}, { width: 1080, height: 1350 });
  expect(await new File(uri).text()).toBe('1080x1350');
});
