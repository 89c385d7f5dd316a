// Runs a UCI program as a child process, in the shape that createUciClient takes as `startProcess`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export function createChildProcessTransport({ command, args = [] }) {
  return async function startProcess({ onLine, onExit }) {
    // The program gets none of the server's secrets. It exits when its stdin closes, so it does
    // not outlive a worker that is killed.
    const child = spawn(command, args, {
      env: { PATH: process.env.PATH },
      stdio: ['pipe', 'pipe', 'ignore'],
    });
    await once(child, 'spawn');
    const terminate = () => child.kill('SIGKILL');
    child.stdin.on('error', terminate);
    child.once('close', () => onExit());
    createInterface({ input: child.stdout }).on('line', onLine);
    return { sendLine: (line) => child.stdin.write(`${line}\n`), terminate };
  };
}
