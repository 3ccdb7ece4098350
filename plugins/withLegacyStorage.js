const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const ANDROID_10_API_LEVEL = '29';
const RUNTIME_STORAGE_PERMISSION = /\.(READ|WRITE)_EXTERNAL_STORAGE$/;

/**
 * Android 7 to 10 have no All files access. They use the two runtime permissions, and Android 10 also needs
 * the opt-out from scoped storage.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLegacyStorage(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:requestLegacyExternalStorage'] = 'true';

    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (!RUNTIME_STORAGE_PERMISSION.test(attributes['android:name'])) continue;
      attributes['android:maxSdkVersion'] = ANDROID_10_API_LEVEL;
      attributes['tools:replace'] = 'android:maxSdkVersion';
    }
    return modConfig;
  });
};
