/** Runs the steps of a phone build that need no platform SDK: autolinking and codegen. */
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../../package.json');
const {
  PLATFORMS,
  ROOT_DIRECTORY,
  runReactNativeScript,
  runWithTemporaryDirectory,
} = require('../release/reactNativeCli');

function getPackageDirectory(name) {
  return path.join(ROOT_DIRECTORY, 'node_modules', name);
}

function hasNativeCode(name) {
  return (
    name !== 'react-native' &&
    fs
      .readdirSync(getPackageDirectory(name))
      .some((file) => file.endsWith('.podspec'))
  );
}

async function checkAutolinking() {
  const config = JSON.parse(await runReactNativeScript('cli.js', ['config']));
  const nativeNames = Object.keys(dependencies).filter(hasNativeCode);

  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      throw new Error(`The React Native CLI found no ${platform} project.`);
    }
    const unlinkedNames = nativeNames.filter(
      (name) => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(
        `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
      );
    }
    console.log(`${platform}: ${nativeNames.length} libraries autolinked`);
  }
}

async function checkCodegen(platform, outputDirectory) {
  await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${ROOT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);

  const generatedFiles = fs.readdirSync(outputDirectory, {recursive: true});
  const specNames = Object.keys(dependencies)
    .filter(hasNativeCode)
    .map((name) => require(`${getPackageDirectory(name)}/package.json`))
    .map((manifest) => manifest.codegenConfig?.name)
    .filter(Boolean);
  const missingNames = specNames.filter(
    (name) => !generatedFiles.some((file) => file.includes(name)),
  );
  if (missingNames.length > 0) {
    throw new Error(
      `Codegen wrote nothing on ${platform} for: ${missingNames.join(', ')}`,
    );
  }
  console.log(`${platform}: ${specNames.length} native specs generated`);
}

runWithTemporaryDirectory(async (outputDirectory) => {
  await checkAutolinking();
  for (const platform of PLATFORMS) {
    await checkCodegen(platform, path.join(outputDirectory, platform));
  }
});
