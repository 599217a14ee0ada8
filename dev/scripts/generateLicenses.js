/** Writes assets/licenses.json, which About shows, from the shipped packages and fonts. */
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../../package.json');
const {
  findPackageDirectories,
  getPackageName,
} = require('../release/bundleContents');
const {
  PLATFORMS,
  ROOT_DIRECTORY,
  buildBundle,
  runWithTemporaryDirectory,
} = require('../release/reactNativeCli');

const FONT_LICENSE_FILES = {
  Assistant: 'assets/fonts/Assistant-OFL.txt',
  'Frank Ruhl Libre': 'assets/fonts/FrankRuhlLibre-OFL.txt',
};
// The first words of each licence's terms, which are stored once for all its packages.
const TERMS_PATTERNS = {
  MIT: /Permission is hereby granted[^]*?DEALINGS\s+IN\s+THE\s+SOFTWARE\./,
  ISC: /Permission to use[^]*/,
  'BSD-2-Clause': /Redistribution and use[^]*/,
  'BSD-3-Clause': /Redistribution and use[^]*/,
  'Apache-2.0': /Apache License\s+Version 2\.0[^]*END OF TERMS AND CONDITIONS/,
  'OFL-1.1': /SIL OPEN FONT LICENSE[^]*/,
  'Unicode-DFS-2016': /Permission is hereby granted[^]*/,
};
const COPYRIGHT_PATTERN = /^\s*(Copyright (\(c\)|©|\d{4}).*)$/im;

function readText(...segments) {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, ...segments), 'utf8');
}

function readPackage(directory) {
  const licenseFile = fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory))
    .find((file) => /^licen[cs]e/i.test(file));
  return {
    name: getPackageName(directory),
    licenseId: JSON.parse(readText(directory, 'package.json')).license,
    licenseText: licenseFile ? readText(directory, licenseFile) : '',
  };
}

function findTerms(licenseId, entries) {
  const pattern = TERMS_PATTERNS[licenseId];
  const terms =
    pattern &&
    entries.map((entry) => entry.licenseText.match(pattern)?.[0]).find(Boolean);
  if (!terms) {
    const names = entries.map((entry) => entry.name).join(', ');
    throw new Error(
      `TERMS_PATTERNS matches no text of the licence "${licenseId}" (${names}). Review the licence, then add a pattern.`,
    );
  }
  return terms
    .replace(/-{5,}/g, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function groupByLicense(entries) {
  const licenseIds = [
    ...new Set(entries.map((entry) => entry.licenseId)),
  ].sort();
  return licenseIds.map((id) => {
    const licenseEntries = entries.filter((entry) => entry.licenseId === id);
    return {
      id,
      terms: findTerms(id, licenseEntries),
      packages: licenseEntries.map(({name, licenseText}) => ({
        name,
        copyright: licenseText.match(COPYRIGHT_PATTERN)?.[1].trim(),
      })),
    };
  });
}

runWithTemporaryDirectory(async (outputDirectory) => {
  // A dependency can ship native code without adding a module to the bundle.
  const files = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  for (const platform of PLATFORMS) {
    files.push(...(await buildBundle(platform, outputDirectory)).sourceFiles);
  }

  const packagesByName = new Map(
    findPackageDirectories(files)
      .sort()
      .map(readPackage)
      .map((entry) => [entry.name, entry]),
  );
  const fonts = Object.entries(FONT_LICENSE_FILES).map(([name, file]) => ({
    name,
    licenseId: 'OFL-1.1',
    licenseText: readText(file),
  }));
  const licenses = groupByLicense([...fonts, ...packagesByName.values()]);
  fs.writeFileSync(
    path.join(ROOT_DIRECTORY, 'assets/licenses.json'),
    `${JSON.stringify(licenses, null, 2)}\n`,
  );
});
