// Runs a production entry point as a child process.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

/**
 * `entry` is 'index.js' or 'worker.js'. Resolves to `{ url, pid, stop(signal) }` once the process
 * has started, and rejects with its standard error if it exits first.
 */
export function startServerProcess(entry, environment) {
  const entryPath = fileURLToPath(new URL(`../../backend/src/${entry}`, import.meta.url));
  const child = spawn(process.execPath, [entryPath], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      TABLEBASE_PREBUILT_PIECES: '3',
      ...environment,
    },
  });
  const errorOutput = readText(child.stderr);
  const exit = once(child, 'exit');

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const { message, port } = JSON.parse(line);
      if (message.endsWith(' started')) {
        resolve({ url: `http://127.0.0.1:${port}`, pid: child.pid, stop });
      }
    });
    exit.then(async () => reject(new Error(await errorOutput)));
  });
}
