const STORAGE_KEY = 'keviut.editorSession';

/** Returns `{token, email, expires_at}`, or null when signed out or expired. */
export function getSession() {
  const session = JSON.parse(localStorage.getItem(STORAGE_KEY));
  return session && Date.parse(session.expires_at) > Date.now()
    ? session
    : null;
}

export function saveSession(session) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

export function clearSession() {
  localStorage.removeItem(STORAGE_KEY);
}
