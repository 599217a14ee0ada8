export default function createFakeKeychain() {
  let storedSession = null;
  return {
    async readSession() {
      return storedSession;
    },
    async writeSession(session) {
      storedSession = session;
    },
    async removeSession() {
      storedSession = null;
    },
  };
}
