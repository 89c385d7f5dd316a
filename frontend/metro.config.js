import path from 'node:path';
import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';

export default mergeConfig(getDefaultConfig(import.meta.dirname), {
  watchFolders: ['../core', '../node_modules'].map((directory) =>
    path.join(import.meta.dirname, directory),
  ),
  transformer: {
    // A module loads when it is first used, so start-up loads only what the first screen needs.
    getTransformOptions: async () => ({ transform: { inlineRequires: true } }),
  },
});
