const DEVELOPMENT_FILE_PATTERN = /^(dev|test|e2e|benchmarks)\//;
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

function findDevelopmentFiles(sourceFiles) {
  return sourceFiles.filter((file) => DEVELOPMENT_FILE_PATTERN.test(file));
}

/** The distinct package directories that the source files belong to. */
function findPackageDirectories(sourceFiles) {
  const directories = sourceFiles
    .map((file) => file.match(PACKAGE_DIRECTORY_PATTERN)?.[0])
    .filter(Boolean);
  return [...new Set(directories)];
}

function getPackageName(packageDirectory) {
  return packageDirectory.split('node_modules/').pop();
}

module.exports = {findDevelopmentFiles, findPackageDirectories, getPackageName};
