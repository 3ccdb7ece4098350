const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_CLASS_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/**
 * Declares the type of react-native-background-actions' service, which Android 14 requires.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withForegroundService(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_CLASS_NAME,
    );
    const attributes = {
      'android:name': SERVICE_CLASS_NAME,
      'android:exported': 'false',
      'android:foregroundServiceType': 'dataSync',
    };
    application.service = [...otherServices, { $: attributes }];
    return modConfig;
  });
};
