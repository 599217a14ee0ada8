const {randomUUID} = require('node:crypto');

function createEmail() {
  return `learner-${randomUUID().slice(0, 8)}@example.org`;
}

/** Returns the latest code that the stack's mail server received for `email`. */
async function readSignInCode(stack, email) {
  const response = await fetch(`${stack.mailUrl}/codes/${email}`);
  return (await response.json()).code;
}

function createWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

/** Signs `app` in without its pages, and waits for the first sync. */
async function signIn(app, stack, email) {
  await app.run(({core}, address) => core.account.requestCode(address), email);
  const code = await readSignInCode(stack, email);
  await app.run(
    async ({core}, credentials) => {
      await core.account.signIn(...credentials);
      await core.sync.syncNow();
    },
    [email, code],
  );
}

module.exports = {createEmail, createWrongCode, readSignInCode, signIn};
