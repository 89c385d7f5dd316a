import path from 'node:path';
import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';

export default mergeConfig(getDefaultConfig(import.meta.dirname), {
  watchFolders: ['../core', '../node_modules'].map((directory) =>
    path.join(import.meta.dirname, directory),
  ),
  server: {
    // A debug build would fetch each import() by its path below the project root, and the
    // workspaces' packages lie above it.
    rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false'),
  },
  transformer: {
    // A module loads when it is first used, so start-up loads only what the first screen needs.
    getTransformOptions: async () => ({ transform: { inlineRequires: true } }),
  },
});
