import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
export const STOCKFISH_PACKAGE_DIRECTORY = path.join(
  REPOSITORY_DIRECTORY,
  'node_modules/dawikk-stock/cpp',
);
export const BUILD_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'build/native');
export const HOST_BUILD_DIRECTORY = path.join(BUILD_DIRECTORY, 'host');
export const ARM64_BUILD_DIRECTORY = path.join(BUILD_DIRECTORY, 'arm64');
export const HOST_SCRIPT_PATH = path.join(BUILD_DIRECTORY, 'script/hostScript.js');
