const PRESET = 'module:@react-native/babel-preset';
const OWN_MODULE = /^(\.|@rookscout\/)/;

export default {
  presets: [PRESET],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // Metro's inline requires skip default imports, which is how screens and languages are
      // imported. This makes our own modules load on first use whatever the form of the import.
      test: (fileName = '') => !fileName.includes('node_modules'),
      presets: [[PRESET, { lazyImportExportTransform: (specifier) => OWN_MODULE.test(specifier) }]],
    },
  ],
};
