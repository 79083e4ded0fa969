import path from 'node:path';
import {transformAsync} from '@babel/core';
import {getPorts, LOOPBACK_HOST} from '../emulators/settings';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const WORKLET_IMPORT =
  /from 'react-native-(reanimated|worklets|gesture-handler)'/;

// The libraries ship their own web files; the project has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

/** Compiles the project's JSX. Babel is far slower than Oxc, so it sees only files with worklets. */
function createSourcePlugin(transformWithOxc) {
  return {
    name: 'tidypin-source',
    enforce: 'pre',
    transform: {
      filter: {id: {include: /\.js$/, exclude: /node_modules|\0/}},
      async handler(source, filename) {
        if (!WORKLET_IMPORT.test(source)) {
          return transformWithOxc(source, filename, {lang: 'jsx'});
        }
        const {code, map} = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          plugins: [
            ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
            'react-native-worklets/plugin',
          ],
        });
        return {code, map};
      },
    },
  };
}

export async function createViteConfig({portOffset, isDevelopment}) {
  const {transformWithOxc} = await import('vite');
  const address = {
    host: LOOPBACK_HOST,
    port: getPorts(portOffset).preview,
    strictPort: true,
  };
  return {
    configFile: false,
    root: __dirname,
    cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.vite'),
    logLevel: isDevelopment ? 'warn' : 'error',
    clearScreen: false,
    plugins: [createSourcePlugin(transformWithOxc)],
    define: {
      global: 'globalThis',
      __DEV__: isDevelopment,
      'process.env.PORT_OFFSET': portOffset,
    },
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // The JSX transforms add these imports after Vite's scan, and a late one aborts the first page load.
      include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        moduleTypes: {'.js': 'jsx'},
      },
    },
    build: {
      outDir: path.join(PROJECT_DIRECTORY, `build/preview-${portOffset}`),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
    },
    server: {...address, fs: {allow: [PROJECT_DIRECTORY]}},
    preview: address,
  };
}
