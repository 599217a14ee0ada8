import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig, transformWithOxc} from 'vite';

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

export default defineConfig(({mode}) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: '../../node_modules/.cache/vite',
    plugins: [reactNativeSyntaxPlugin],
    define,
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      include: ['pdfjs-dist'],
      rolldownOptions: {
        moduleTypes: {'.js': 'jsx'},
        plugins: [reactNativeSyntaxPlugin],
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
