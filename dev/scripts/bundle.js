/** Builds both release bundles, checks their contents and compiles them with hermesc. */
const licenses = require('../../assets/licenses.json');
const {
  findDevelopmentFiles,
  findPackageDirectories,
  getPackageName,
} = require('../release/bundleContents');
const {
  PLATFORMS,
  buildBundle,
  compileBytecode,
  runWithTemporaryDirectory,
} = require('../release/reactNativeCli');

function checkContents(platform, sourceFiles) {
  const developmentFiles = findDevelopmentFiles(sourceFiles);
  if (developmentFiles.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development files: ${developmentFiles.join(', ')}`,
    );
  }

  const listedNames = licenses.flatMap((license) =>
    license.packages.map((entry) => entry.name),
  );
  const unlistedNames = findPackageDirectories(sourceFiles)
    .map(getPackageName)
    .filter((name) => !listedNames.includes(name));
  if (unlistedNames.length > 0) {
    throw new Error(
      `assets/licenses.json lacks ${unlistedNames.join(', ')}. Run "npm run generate:licenses".`,
    );
  }
}

runWithTemporaryDirectory(async (outputDirectory) => {
  for (const platform of PLATFORMS) {
    const {bundlePath, sourceFiles} = await buildBundle(
      platform,
      outputDirectory,
    );
    checkContents(platform, sourceFiles);
    const byteCount = await compileBytecode(bundlePath);
    console.log(
      `${platform}: ${sourceFiles.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`,
    );
  }
});
