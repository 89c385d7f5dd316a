// A debug build asks Metro for the project root's index.js, which here is the dev phone entry.
import path from 'node:path';
import { mergeConfig } from '@react-native/metro-config';
import appConfig from '../../frontend/metro.config.js';

export default mergeConfig(appConfig, {
  projectRoot: import.meta.dirname,
  watchFolders: [
    ...appConfig.watchFolders,
    appConfig.projectRoot,
    path.dirname(import.meta.dirname),
  ],
});
