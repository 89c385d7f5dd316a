// Builds the phone app for a browser. The only alias is the platform binding, react-native-web.
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { transformWithOxc } from 'vite';
import { createLazyImportPlugin } from './createLazyImportPlugin.js';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
// Libraries ship their own browser builds as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const APP_SOURCE_PATTERN = /^(?!.*\/node_modules\/).*\/(frontend|dev\/browser)\/.*\.js$/;
const UNCOMPILED_LIBRARY_PATTERN =
  /\/node_modules\/(@gorhom\/bottom-sheet|react-native-circular-progress)\/.*\.js$/;
const WORKLET_PATTERN = /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]/;

// Threaded WebAssembly needs a cross-origin isolated page.
const ISOLATION_HEADERS = {
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
};

/** Does what Metro's Babel preset does for a phone: JSX in .js files, then worklets. */
async function compileReactNativeSource(source, filename) {
  const compiled = await transformWithOxc(source, filename, {
    lang: 'jsx',
    jsx: { runtime: 'automatic' },
  });
  if (!WORKLET_PATTERN.test(source)) return { code: compiled.code, map: compiled.map };
  const { code, map } = await transformAsync(compiled.code, {
    filename,
    cwd: REPOSITORY_ROOT,
    babelrc: false,
    configFile: false,
    inputSourceMap: compiled.map,
    sourceMaps: true,
    plugins: [
      ['react-native-worklets/plugin', { disableSourceMaps: true, omitNativeOnlyData: true }],
    ],
  });
  return { code, map };
}

function createCompilePlugin(pathPattern) {
  return {
    name: 'compile-react-native-source',
    enforce: 'pre',
    transform: { filter: { id: pathPattern }, handler: compileReactNativeSource },
  };
}

export function createViteConfig({ isProduction, apiUrl = null }) {
  const define = {
    __DEV__: String(!isProduction),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    configFile: false,
    root: import.meta.dirname,
    cacheDir: path.join(REPOSITORY_ROOT, 'node_modules/.vite'),
    logLevel: 'warn',
    define: { ...define, 'import.meta.env.API_URL': JSON.stringify(apiUrl) },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    plugins: [
      createCompilePlugin([APP_SOURCE_PATTERN, UNCOMPILED_LIBRARY_PATTERN]),
      createLazyImportPlugin(),
    ],
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes: { '.js': 'jsx' },
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [createCompilePlugin(UNCOMPILED_LIBRARY_PATTERN)],
      },
    },
    worker: { format: 'es', rolldownOptions: { checks: { bundlerTimings: false } } },
    build: {
      outDir: path.join(REPOSITORY_ROOT, 'build/browser'),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      // The libraries' 'use client' directives mean nothing without a server renderer.
      rolldownOptions: { checks: { moduleLevelDirective: false, bundlerTimings: false } },
    },
    server: { headers: ISOLATION_HEADERS, fs: { allow: [REPOSITORY_ROOT] } },
  };
}
