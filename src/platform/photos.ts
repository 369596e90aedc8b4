import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { Photos } from '@/services/sharing';

export function createPhotos(): Photos {
  return {
    saveImage: async uri => {
      const isWriteOnly = true;
      const { granted } = await requestPermissionsAsync(isWriteOnly);
      if (!granted) return 'denied';
      await Asset.create(uri);
      return 'saved';
    },
  };
}
