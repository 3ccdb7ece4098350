const { XMLParser } = require('fast-xml-parser');
const fs = require('node:fs');
const path = require('node:path');

const withResourceFile = require('./withResourceFile');

const LOGO_PATH = path.join(__dirname, '../assets/images/logo.svg');

/** The logo's paths lie within the central 32 units of its 48-unit view box. */
const VIEWPORT_SIZE = 32;
const VIEWPORT_OFFSET = -8;

/**
 * Writes the status bar icon: the logo's paths in white, without its background. Android uses only the alpha.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withNotificationIcon(config) {
  const parser = new XMLParser({ ignoreAttributes: false, isArray: (name) => name === 'path' });
  const pathElements = parser
    .parse(fs.readFileSync(LOGO_PATH, 'utf8'))
    .svg.path.map((svgPath) => `<path android:fillColor="#FFFFFF" android:pathData="${svgPath['@_d']}" />`);
  const xml = `
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp"
  android:viewportWidth="${VIEWPORT_SIZE}" android:viewportHeight="${VIEWPORT_SIZE}">
  <group android:translateX="${VIEWPORT_OFFSET}" android:translateY="${VIEWPORT_OFFSET}">
    ${pathElements.join('\n    ')}
  </group>
</vector>`;
  return withResourceFile(config, { resourcePath: 'drawable/notification_icon.xml', xml });
};
