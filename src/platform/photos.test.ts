import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { createPhotos } from './photos';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const CARD_URI = 'file:///cache/card.png';

beforeEach(() => jest.clearAllMocks());

test('saves an image with write-only permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await createPhotos().saveImage(CARD_URI)).toBe('saved');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(Asset.create).toHaveBeenCalledWith(CARD_URI);
});

test('returns "denied" without saving when permission is refused', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await createPhotos().saveImage(CARD_URI)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
