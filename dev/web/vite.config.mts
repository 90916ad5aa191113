import {defineConfig} from 'vite';

// Libraries publish their own web builds under these extensions, and some ship JSX in .js files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  root: 'dev/web',
  base: '/app/',
  cacheDir: '../../.data/vite',
  logLevel: 'warn',
  define: {__DEV__: String(mode !== 'production'), global: 'globalThis'},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
  },
}));
