import frozenDevice from '../fixtures/device-storage-format-1.json';
import {createTestCore} from '../support/createTestCore';
import {createSessionServices} from './studySession';

export {frozenDevice};

/** Launches the frozen device, with `textsByKey` written over its stored values. */
export async function launchFrozenDevice({
  textsByKey = {},
  isOnline = false,
} = {}) {
  const services = createSessionServices();
  for (const [key, value] of Object.entries(frozenDevice.values)) {
    services.keyValueStorage.values.set(
      key,
      textsByKey[key] ?? JSON.stringify(value),
    );
  }
  Object.entries(frozenDevice.files).forEach((entry) =>
    services.fileSystem.files.set(...entry),
  );
  await services.keychain.writeSession(frozenDevice.session);
  services.server.on('PUT /progress', () => new Promise(() => {}));
  services.network.setState({isOnline});
  return createTestCore({services});
}
