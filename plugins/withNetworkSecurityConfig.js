const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withResourceFile = require('./withResourceFile');

const NETWORK_SECURITY_XML = `
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>`;

/**
 * Lets a release build reach a typed `http://` address, and trust the certificate authorities that the user
 * has installed.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withNetworkSecurityConfig(config) {
  const resourcePath = 'xml/network_security_config.xml';
  const configWithResource = withResourceFile(config, { resourcePath, xml: NETWORK_SECURITY_XML });
  return withAndroidManifest(configWithResource, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return modConfig;
  });
};
