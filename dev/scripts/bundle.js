/** Builds both release bundles, checks their contents and compiles them with hermesc. */
const fs = require('node:fs');
const path = require('node:path');
const licenses = require('../../assets/licenses.json');
const {
  findDevelopmentFiles,
  findPackageDirectories,
  getPackageName,
} = require('../release/bundleContents');
const {
  PLATFORMS,
  ROOT_DIRECTORY,
  buildBundle,
  execFileAsync,
  runWithTemporaryDirectory,
} = require('../release/reactNativeCli');

const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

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

/** Returns the size of the bytecode in bytes. */
async function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  await execFileAsync(hermescPath, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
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
