const {randomUUID} = require('node:crypto');
const {runCommand} = require('../../dev/stack/processes');
const {readSignInCode} = require('./accounts');

function createEditor(stack) {
  const email = `editor-${randomUUID().slice(0, 8)}@example.org`;
  runCommand(
    ['poetry', '-C', 'server', 'run', 'keviut', 'editors', 'grant', email],
    stack,
  );
  return email;
}

/** Calls the API directly, to arrange state. A string `body` is sent as CSV. */
async function sendApiRequest(stack, token, method, route, body) {
  const isJson = typeof body === 'object';
  const response = await fetch(`${stack.apiUrl}${route}`, {
    method,
    headers: {
      ...(token && {Authorization: `Bearer ${token}`}),
      'Content-Type': isJson ? 'application/json' : 'text/csv',
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}

async function createEditorSession(stack) {
  const email = createEditor(stack);
  await sendApiRequest(stack, null, 'POST', '/auth/code', {email});
  const code = await readSignInCode(stack, email);
  return sendApiRequest(stack, null, 'POST', '/auth/editor/verify', {
    email,
    code,
  });
}

module.exports = {createEditor, createEditorSession, sendApiRequest};
