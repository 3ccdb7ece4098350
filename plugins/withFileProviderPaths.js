const withResourceFile = require('./withResourceFile');

const PROVIDER_PATHS_XML = `
<paths>
  <files-path name="expo_files" path="." />
  <cache-path name="cached_expo_files" path="." />
  <root-path name="storage" path="storage/" />
</paths>`;

/**
 * Lets open-with and share serve files from internal storage and SD cards. These resources override those of
 * the same name in expo-file-system and expo-sharing.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withFileProviderPaths(config) {
  return ['xml/file_system_provider_paths.xml', 'xml/sharing_provider_paths.xml'].reduce(
    (nextConfig, resourcePath) => withResourceFile(nextConfig, { resourcePath, xml: PROVIDER_PATHS_XML }),
    config,
  );
};
