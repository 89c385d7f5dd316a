// Runs the built module in ModuleHost.cpp, and offers it to Node as `platform` would on a phone.
import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { HOST_BUILD_DIRECTORY, HOST_SCRIPT_PATH } from './paths.js';

export function startModuleHost() {
  const child = spawn(path.join(HOST_BUILD_DIRECTORY, 'module_host'), [HOST_SCRIPT_PATH], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'close').then(([exitCode, signal]) => signal ?? exitCode);
  const events = new EventEmitter();
  let processCount = 0;

  createInterface({ input: child.stdout }).on('line', (text) => {
    const { event, value } = JSON.parse(text);
    events.emit(event, value);
  });

  function sendMessage(message) {
    child.stdin.write(`${JSON.stringify(message)}\n`);
  }

  return {
    pid: child.pid,
    async startEngineProcess({ onLine, onExit }) {
      processCount += 1;
      const processId = processCount;
      events.on(`line:${processId}`, onLine).on(`exit:${processId}`, onExit);
      exitPromise.then((status) => onExit(`The host exited with ${status}.`));
      sendMessage({ method: 'start', processId });
      return {
        sendLine: (line) => sendMessage({ method: 'sendLine', processId, line }),
        terminate: () => sendMessage({ method: 'terminate', processId }),
      };
    },
    async getDevice() {
      sendMessage({ method: 'getDevice' });
      const [device] = await once(events, 'device');
      return device;
    },
    getProcessCount: () => processCount,
    /** Resolves with the exit code, or with the name of the signal that ended the host. */
    stop() {
      child.stdin.end();
      return exitPromise;
    },
  };
}
