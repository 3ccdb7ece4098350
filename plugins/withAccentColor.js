const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * Gives the highlight and handles of selected text the app's `primaryColor`. AppCompat's default is teal.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAccentColor(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return modConfig;
  });
};
