const fs = require('node:fs');
const path = require('node:path');
const allGlyphs = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');
const {ROOT_DIRECTORY} = require('./reactNativeCli');

const VIEW_DIRECTORIES = ['components', 'navigation', 'pages'];
const STRING_LITERAL_PATTERN = /['"]([a-z\d-]+)['"]/g;

function readViewSources() {
  return VIEW_DIRECTORIES.flatMap((directory) =>
    fs
      .readdirSync(path.join(ROOT_DIRECTORY, directory), {recursive: true})
      .filter((file) => file.endsWith('.js'))
      .map((file) =>
        fs.readFileSync(path.join(ROOT_DIRECTORY, directory, file), 'utf8'),
      ),
  );
}

/** Returns the code point of each icon whose name is a string literal in a view. */
function findUsedGlyphs() {
  const literals = readViewSources().flatMap((source) =>
    Array.from(source.matchAll(STRING_LITERAL_PATTERN), (match) => match[1]),
  );
  return Object.fromEntries(
    literals
      .filter((name) => Object.hasOwn(allGlyphs, name))
      .sort()
      .map((name) => [name, allGlyphs[name]]),
  );
}

module.exports = {findUsedGlyphs};
