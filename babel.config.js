const {version: babelRuntimeVersion} = require('@babel/runtime/package.json');

const API_URL_PATTERN = /^https:\/\/[\w.-]+(:\d+)?(\/[\w./-]*)?$/;

/**
 * Replaces process.env.KEVIUT_API_URL with its value at build time. A release
 * build fails here unless the value is an HTTPS address.
 */
function inlineApiUrl(babel) {
  const isRelease = babel.env('production');

  return {
    visitor: {
      MemberExpression(path) {
        if (!path.matchesPattern('process.env.KEVIUT_API_URL')) {
          return;
        }
        const apiUrl = process.env.KEVIUT_API_URL ?? '';
        if (isRelease && !API_URL_PATTERN.test(apiUrl)) {
          throw new Error(
            `A release build needs KEVIUT_API_URL set to the API's https:// address; received "${apiUrl}". See docs/release.md.`,
          );
        }
        path.replaceWith(babel.types.stringLiteral(apiUrl.replace(/\/+$/, '')));
      },
    },
  };
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must be last.
  plugins: [inlineApiUrl, 'react-native-worklets/plugin'],
  env: {
    production: {
      // Without the runtime's version, Babel copies its newer helpers into every module.
      presets: [
        [
          'module:@react-native/babel-preset',
          {enableBabelRuntime: babelRuntimeVersion},
        ],
      ],
    },
  },
};
