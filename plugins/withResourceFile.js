const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

/**
 * Writes an XML resource. `resourcePath` is relative to the app's `res` directory.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ resourcePath: string, xml: string }>}
 */
module.exports = function withResourceFile(config, { resourcePath, xml }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        modConfig.modRequest.projectRoot,
      );
      const filePath = path.join(resourceDirectory, resourcePath);
      await fs.mkdir(path.dirname(filePath), { recursive: true });
      await fs.writeFile(filePath, `<?xml version="1.0" encoding="utf-8"?>\n${xml.trim()}\n`);
      return modConfig;
    },
  ]);
};
