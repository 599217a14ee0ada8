import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig, normalizePath, transformWithOxc} from 'vite';

// Libraries publish their browser implementations as `.web.*` files.
const EXTENSIONS = [
  ...['.web.js', '.web.ts', '.web.tsx'],
  ...['.mjs', '.js', '.ts', '.tsx', '.json'],
];
const JSX_PATTERN = /<\/|\/>/;
const WORKLET_PATTERN =
  /['"]worklet['"]|useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|Gesture\.|with(Timing|Spring|Decay|Repeat)\(/;
// In a browser only the callers of these packages need compiled worklets.
const WORKLET_RUNTIME_PATTERN =
  /node_modules.react-native-(reanimated|worklets)/;

const VIEW_DIRECTORIES = ['components', 'navigation', 'pages'].map((name) =>
  resolvePath(`../../${name}/`),
);

function resolvePath(relativePath) {
  return normalizePath(fileURLToPath(new URL(relativePath, import.meta.url)));
}

/** Compiles JSX in `.js` files, and worklets, as Metro's Babel preset does. */
const reactNativeSyntaxPlugin = {
  name: 'react-native-syntax',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /[\\/]vite[\\/]deps/}},
    async handler(source, id) {
      let result = null;
      if (JSX_PATTERN.test(source)) {
        result = await transformWithOxc(source, id, {lang: 'jsx'});
      }
      if (WORKLET_PATTERN.test(source) && !WORKLET_RUNTIME_PATTERN.test(id)) {
        result = await transformAsync(result?.code ?? source, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          inputSourceMap: result?.map,
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        });
      }
      return result && {code: result.code, map: result.map};
    },
  },
};

/** react-native-web ignores `accessibilityState`, which the radio buttons set. */
const checkedStatePlugin = {
  name: 'checked-state',
  enforce: 'pre',
  transform: {
    filter: {id: /react-native-radio-buttons-group/},
    handler: (source) => ({
      code: source.replace(
        /accessibilityState=\{\{ checked: (\w+)/,
        'aria-checked={$1} $&',
      ),
      map: null,
    }),
  },
};

/** Gives the app's views a Text that follows the text size setting. */
const scaledTextPlugin = {
  name: 'scaled-text',
  enforce: 'pre',
  transform: (source, id) =>
    VIEW_DIRECTORIES.some((directory) => id.startsWith(directory))
      ? {
          code: source.replace(
            "from 'react-native'",
            `from '${resolvePath('./scaledText.js')}'`,
          ),
          map: null,
        }
      : null,
};

const PLUGINS = [reactNativeSyntaxPlugin, checkedStatePlugin];

export default defineConfig(({mode}) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  return {
    root: resolvePath('.'),
    cacheDir: '../../node_modules/.cache/vite',
    plugins: [scaledTextPlugin, ...PLUGINS],
    define,
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      include: ['pdfjs-dist'],
      rolldownOptions: {
        moduleTypes: {'.js': 'jsx'},
        plugins: PLUGINS,
        resolve: {extensions: EXTENSIONS},
        transform: {define},
      },
    },
    build: {minify: false, reportCompressedSize: false},
    server: {
      proxy: {
        '/api': {
          target: process.env.API_URL ?? 'http://127.0.0.1:8000',
          rewrite: (path) => path.slice('/api'.length),
          ws: true,
        },
      },
    },
  };
});
