import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { usedIconsOnly } from './usedIconsOnly.js';

const path = relative => fileURLToPath(new URL(relative, import.meta.url));

// The service worker holds the app's own files, so that it starts with no network. It never holds
// an answer of the API.
const offlineStart = () =>
  VitePWA({
    registerType: 'autoUpdate',
    injectRegister: 'script-defer',
    workbox: {
      globPatterns: ['**/*.{js,css,html,svg,woff2,ttf}'],
      importScripts: ['notification-taps.js'],
      clientsClaim: true,
      skipWaiting: true,
      sourcemap: false,
    },
    manifest: {
      name: 'Alento',
      short_name: 'Alento',
      description: undefined,
      theme_color: '#27798D',
      background_color: '#F4F7F8',
      icons: [{ src: 'icon.svg', sizes: 'any', type: 'image/svg+xml' }],
    },
  });

export default defineConfig({
  root: path('.'),
  base: '/app/',
  publicDir: path('public'),
  plugins: [react(), usedIconsOnly(path('../src')), offlineStart()],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: ['.web.js', '.js', '.jsx', '.mjs', '.json'],
    // With "jsnext:main" too, moment's locales would attach to a second copy of moment.
    mainFields: ['browser', 'module'],
  },
  build: {
    outDir: path('../dist/web'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      // react-native-progress ships JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      // Lets a component that only later screens take from ui/index.js wait for them.
      treeshake: { moduleSideEffects: [{ test: /components.ui/, sideEffects: false }] },
      // What every start needs goes in one file, which compresses better than thirty.
      output: { codeSplitting: { groups: [{ name: 'app', tags: ['$initial'] }] } },
    },
  },
});
