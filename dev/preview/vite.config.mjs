import { transformAsync } from '@babel/core';
import path from 'node:path';
import { defineConfig } from 'vite';

const ROOT = import.meta.dirname;
const PROJECT_ROOT = path.join(ROOT, '../..');
const SERVER_PATHS =
  '^/(feed|static|events|traveltimes|forecasts|cameras|reports|rescue|status|socket\\.io)([/?]|$)';

// The `.web` extensions select the libraries' own browser code. The app has no such file.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Some React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' };
const WORKLET_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\//;

function mayContainWorklets(filename, source) {
  const isOtherPackage = filename.includes('/node_modules/') && !WORKLET_PACKAGES.test(filename);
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

export default defineConfig(({ command, mode }) => ({
  root: ROOT,
  // One for each mode, so that screenshots can run beside `npm run dev`.
  cacheDir: path.join(PROJECT_ROOT, 'node_modules/.vite', mode),
  // Hides the warnings about the libraries' "use client" directives.
  logLevel: 'error',
  define: { global: 'globalThis', __DEV__: String(command === 'serve') },
  plugins: [workletsPlugin],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    entries: mode === 'screenshots' ? 'screenshots.html' : ['index.html', 'phone.html'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
      plugins: [workletsPlugin],
    },
  },
  build: {
    rolldownOptions: {
      input: [path.join(ROOT, 'index.html'), path.join(ROOT, 'phone.html')],
      moduleTypes: MODULE_TYPES,
    },
  },
  server: {
    strictPort: true,
    // A reload in the middle of a screenshot spec would lose its state.
    hmr: mode !== 'screenshots',
    proxy: {
      [SERVER_PATHS]: { target: `http://127.0.0.1:${process.env.SERVER_PORT}`, ws: true },
      '/feed-simulator/': `http://127.0.0.1:${process.env.FEED_SIMULATOR_PORT}`,
    },
  },
}));
