const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * The app's text is English. On a device with a right-to-left language, React Native would mirror its layout,
 * but not the pane names, the safe-area insets or the coordinates of a drag.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
