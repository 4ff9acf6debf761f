import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// Libraries ship their own browser builds under the first two extensions.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
// Several React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({command}) => ({
  root: 'dev/preview',
  cacheDir: '../../build/vite',
  clearScreen: false,
  plugins: [react()],
  define: {global: 'globalThis', __DEV__: JSON.stringify(command === 'serve')},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {moduleTypes},
  },
  server: {host: '127.0.0.1', port: 5173, strictPort: true},
}));
