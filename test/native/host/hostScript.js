/* global stockfishModule, printLine */
// Runs inside ModuleHost.cpp: the app's own engine adapter, driven by JSON lines from moduleHost.js.
import { createNativeEngineTransport } from '../../../frontend/src/services/native/engineProcess.js';

const startEngineProcess = createNativeEngineTransport(stockfishModule);
const processPromises = new Map();

function sendMessage(message) {
  printLine(JSON.stringify(message));
}

function startProcess(processId) {
  return startEngineProcess({
    onLine: (line) => sendMessage({ event: `line:${processId}`, value: line }),
    onExit: (error) => sendMessage({ event: `exit:${processId}`, value: error.message }),
  });
}

globalThis.onInputLine = async (text) => {
  const { method, processId, line } = JSON.parse(text);
  if (method === 'getDevice') sendMessage({ event: 'device', value: stockfishModule.getDevice() });
  else if (method === 'start') processPromises.set(processId, startProcess(processId));
  else (await processPromises.get(processId))[method](line);
};
