// Exports the server's OpenAPI document and generates the clients' types from it.
const fs = require('node:fs');
const path = require('node:path');
const {ROOT_DIRECTORY, runScript} = require('../stack/processes');
const {renderApiFiles} = require('./apiFiles');

runScript(async () => {
  for (const [filePath, content] of Object.entries(await renderApiFiles())) {
    fs.writeFileSync(path.join(ROOT_DIRECTORY, filePath), content);
    console.log(`Wrote ${filePath}`);
  }
});
