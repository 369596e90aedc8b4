const { withAndroidManifest } = require('expo/config-plugins');

const ANDROID_10_API_LEVEL = '29';

/**
 * Limits WRITE_EXTERNAL_STORAGE to Android 10 and earlier. Later versions save a photo without it,
 * but expo-media-library prompts for it up to Android 12 if the manifest declares it.
 */
module.exports = function withLegacyOnlyStoragePermission(config) {
  return withAndroidManifest(config, modConfig => {
    const permission = modConfig.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission.$['android:maxSdkVersion'] = ANDROID_10_API_LEVEL;
    permission.$['tools:replace'] = 'android:maxSdkVersion';
    return modConfig;
  });
};
