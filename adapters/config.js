import {TurboModuleRegistry} from 'react-native';
import {version} from '../package.json';

const DEVELOPMENT_API_PORT = 8000;

/** The development API runs on the host from which Metro served the bundle. */
function getDevelopmentApiUrl() {
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const host = scriptURL.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
}

export default {
  // Inlined by babel.config.js, which rejects an empty value in a release build.
  apiUrl: process.env.KEVIUT_API_URL || getDevelopmentApiUrl(),
  appVersion: version,
};
