import frozenDevice from '../fixtures/device-storage-format-1.json';
import {createTestCore} from '../support/createTestCore';
import {createSessionServices} from './studySession';

export {frozenDevice};

/** Launches the frozen device, with `textsByKey` written over its stored values. */
export async function launchFrozenDevice({
  values = frozenDevice.values,
  textsByKey = {},
  isOnline = false,
} = {}) {
  const services = createSessionServices();
  for (const [key, value] of Object.entries(values)) {
    services.keyValueStorage.values.set(
      key,
      textsByKey[key] ?? JSON.stringify(value),
    );
  }
  Object.entries(frozenDevice.files).forEach((entry) =>
    services.fileSystem.files.set(...entry),
  );
  await services.keychain.writeSession(frozenDevice.session);
  // The server must not supply or change the records under test.
  ['GET /progress', 'PUT /progress'].forEach((route) =>
    services.server.on(route, () => new Promise(() => {})),
  );
  services.network.setState({isOnline});
  return createTestCore({services});
}
