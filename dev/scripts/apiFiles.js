const path = require('node:path');
const prettier = require('prettier');
const fs = require('node:fs');
const os = require('node:os');
const {ROOT_DIRECTORY, runCommand} = require('../stack/processes');

const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'data/api/schema.d.ts';

/** Returns the expected contents of the generated API files, by relative path. */
async function renderApiFiles() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'keviut-api-'));
  const documentPath = path.join(directory, 'openapi.json');
  try {
    runCommand([
      ...['poetry', '-C', 'server', 'run'],
      ...['keviut', 'export-openapi', documentPath],
    ]);
    const types = runCommand([
      'node_modules/.bin/openapi-typescript',
      documentPath,
    ]);
    const filepath = path.join(ROOT_DIRECTORY, TYPES_PATH);
    const options = await prettier.resolveConfig(filepath);
    return {
      [OPENAPI_PATH]: fs.readFileSync(documentPath, 'utf8'),
      [TYPES_PATH]: await prettier.format(types, {...options, filepath}),
    };
  } finally {
    fs.rmSync(directory, {recursive: true});
  }
}

module.exports = {renderApiFiles};
