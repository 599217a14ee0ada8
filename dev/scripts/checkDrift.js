// Fails when a generated API file or the migrations differ from the server's code.
const fs = require('node:fs');
const path = require('node:path');
const {getDatabaseUrl} = require('../stack/configuration');
const {
  ROOT_DIRECTORY,
  createPythonCommand,
  runCommand,
  runScript,
} = require('../stack/processes');
const {renderApiFiles} = require('./apiFiles');

async function checkApiFiles() {
  for (const [filePath, expected] of Object.entries(await renderApiFiles())) {
    const actual = fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
    if (actual !== expected) {
      throw new Error(`${filePath} is stale. Run \`npm run generate:api\`.`);
    }
  }
}

function checkMigrations() {
  const environment = {
    DATABASE_URL: getDatabaseUrl(`keviut_drift_${process.pid}`),
  };
  const runDatabaseCommand = (name) =>
    runCommand(createPythonCommand(['dev.backend.database', name]), {
      environment,
    });
  try {
    runDatabaseCommand('check');
  } finally {
    runDatabaseCommand('drop');
  }
}

runScript(async () => {
  await checkApiFiles();
  checkMigrations();
  console.log('The API files and the migrations match the server.');
});
