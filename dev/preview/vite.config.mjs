import { transformAsync } from '@babel/core';
import path from 'node:path';
import { defineConfig } from 'vite';

const ROOT = import.meta.dirname;
// Outside node_modules: Metro watches that, and exits when Vite renames a temporary directory.
const DEFAULT_CACHE_DIRECTORY = path.join(ROOT, '../../.dev-data/vite');
const CACHE_DIRECTORY = process.env.PREVIEW_CACHE_DIRECTORY ?? DEFAULT_CACHE_DIRECTORY;
const PAGES = ['index.html', 'phone.html', 'screenshots.html'];
const SERVER_PATHS =
  '^/(feed|static|events|traveltimes|forecasts|cameras|reports|rescue|status|socket\\.io)([/?]|$)';

// The `.web` extensions select the libraries' own browser code. The app has no such file.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Some React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' };
// In a browser, Reanimated's own code needs no transformation. Only its callers do.
const WORKLET_PACKAGE = '/node_modules/@gorhom/bottom-sheet/';

function mayContainWorklets(filename, source) {
  const isLibrary = filename.includes('/node_modules/') || filename.startsWith(CACHE_DIRECTORY);
  const isOtherPackage = isLibrary && !filename.includes(WORKLET_PACKAGE);
  const isScript = /\.[jt]sx?$/.test(filename);
  return isScript && !isOtherPackage && /worklet|react-native-reanimated/.test(source);
}

/** Without Reanimated's Babel plugin, animated styles never update. */
const workletsPlugin = {
  name: 'worklets',
  transform(source, id) {
    const [filename] = id.split('?');
    if (!mayContainWorklets(filename, source)) {
      return null;
    }
    return transformAsync(source, {
      filename,
      configFile: false,
      babelrc: false,
      sourceMaps: true,
      parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
  },
};

export default defineConfig({
  root: ROOT,
  cacheDir: CACHE_DIRECTORY,
  // Hides the warnings about the libraries' "use client" directives.
  logLevel: 'error',
  define: { global: 'globalThis', __DEV__: 'true' },
  plugins: [workletsPlugin],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
      plugins: [workletsPlugin],
    },
  },
  // Only the browser tests use a build. It keeps names, which development checks rely on.
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { input: PAGES.map(page => path.join(ROOT, page)), moduleTypes: MODULE_TYPES },
  },
  server: {
    strictPort: true,
    proxy: {
      [SERVER_PATHS]: { target: `http://127.0.0.1:${process.env.SERVER_PORT}`, ws: true },
      '/feed-simulator/': `http://127.0.0.1:${process.env.FEED_SIMULATOR_PORT}`,
    },
  },
});
