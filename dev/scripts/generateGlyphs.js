/** Writes assets/glyphs.json, the part of the icon font's glyph map that the views use. */
const fs = require('node:fs');
const path = require('node:path');
const {findUsedGlyphs} = require('../release/glyphs');
const {ROOT_DIRECTORY} = require('../release/reactNativeCli');

fs.writeFileSync(
  path.join(ROOT_DIRECTORY, 'assets/glyphs.json'),
  `${JSON.stringify(findUsedGlyphs(), null, 2)}\n`,
);
