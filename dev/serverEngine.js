// The UCI program that the dev server and the tests run: Stockfish if installed, else its WASM build.
import { createRequire } from 'node:module';
import path from 'node:path';
import which from 'which';
import { createChildProcessTransport } from '../backend/src/lib/engine/childProcessTransport.js';

// Debian installs Stockfish here, and root's PATH leaves the directory out.
const DEBIAN_GAMES_DIRECTORY = '/usr/games';
const WASM_BUILD = 'stockfish/bin/stockfish-19-lite-single.js';

export function findDevEngineProgram() {
  // npm scripts put the WASM package's own `stockfish` command, its largest build, first on PATH.
  const directories = process.env.PATH.split(path.delimiter).filter(
    (directory) => !directory.includes('node_modules'),
  );
  const searchPath = [...directories, DEBIAN_GAMES_DIRECTORY].join(path.delimiter);
  const command = which.sync('stockfish', { path: searchPath, nothrow: true });
  return command ? { command, args: [] } : getWasmEngineProgram();
}

export function getWasmEngineProgram() {
  return { command: process.execPath, args: [createRequire(import.meta.url).resolve(WASM_BUILD)] };
}

export function createDevEngineTransport() {
  return createChildProcessTransport(findDevEngineProgram());
}
