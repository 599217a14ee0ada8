const path = require('node:path');
const {startTestStack} = require('../../dev/stack/testStack');

module.exports = async function startStackForRun() {
  const {stack, stop} = await startTestStack({
    logDirectory: path.resolve(process.env.E2E_OUTPUT_DIRECTORY, 'logs'),
  });
  // Playwright runs the returned function after SIGINT, but not after SIGTERM.
  process.once('SIGTERM', () => stop().finally(() => process.exit(1)));
  process.env.E2E_STACK = JSON.stringify(stack);
  return stop;
};
