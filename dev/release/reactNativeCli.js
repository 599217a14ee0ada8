const {execFile} = require('node:child_process');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const {promisify} = require('node:util');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PLATFORMS = ['android', 'ios'];
// A reserved domain: these bundles are inspected and never installed.
const PLACEHOLDER_API_URL = 'https://api.keviut.example';
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const execFileAsync = promisify(execFile);

/** Runs a script of the react-native package and returns its standard output. */
async function runReactNativeScript(script, args, env = {}) {
  const scriptPath = path.join(
    ROOT_DIRECTORY,
    'node_modules/react-native',
    script,
  );
  const {stdout} = await execFileAsync(
    process.execPath,
    [scriptPath, ...args],
    {cwd: ROOT_DIRECTORY, env: {...env, ...process.env}, maxBuffer: 2 ** 26},
  );
  return stdout;
}

/**
 * Builds the release JavaScript with the options that Gradle and Xcode use.
 * Returns its path and its source files, relative to the repository.
 */
async function buildBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  await runReactNativeScript(
    'cli.js',
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=true',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.join(outputDirectory, platform)}`,
    ],
    {KEVIUT_API_URL: PLACEHOLDER_API_URL},
  );
  const {sources} = JSON.parse(await fs.readFile(sourceMapPath, 'utf8'));
  const sourceFiles = sources.map((source) =>
    path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
  if (!sourceFiles.includes('index.js')) {
    throw new Error(`The ${platform} source map does not list index.js.`);
  }
  return {bundlePath, sourceFiles};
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
  return (await fs.stat(bytecodePath)).size;
}

/** Runs a script's task with a temporary directory. A failure sets the exit code. */
async function runWithTemporaryDirectory(task) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'keviut-'));
  try {
    await task(directory);
  } catch (error) {
    console.error([error.message, error.stdout].filter(Boolean).join('\n'));
    process.exitCode = 1;
  } finally {
    await fs.rm(directory, {recursive: true});
  }
}

module.exports = {
  PLATFORMS,
  ROOT_DIRECTORY,
  buildBundle,
  compileBytecode,
  runReactNativeScript,
  runWithTemporaryDirectory,
};
