import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './createWorkletsPlugin.mts';

// React Native libraries ship their browser implementations as `.web.*` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const jsx = { runtime: 'automatic' } as const;
const workletsPlugin = createWorkletsPlugin();

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  // The browser tests' server can run beside `npm run dev`, so each has a cache.
  cacheDir: `../node_modules/.vite/${mode}`,
  plugins: [workletsPlugin],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  oxc: { jsx },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions },
      transform: { jsx },
    },
  },
  server: {
    // With `--host 0.0.0.0`, the browser's name for this machine is unknown.
    allowedHosts: true,
    // Saving a file must not reload the page of a running test.
    hmr: mode !== 'test',
    warmup: { clientFiles: ['./main.tsx'] },
  },
}));
