// A fake UCI process. `go depth 1` is answered at once; a test answers other searches itself.
//   const engine = createScriptedEngine();
//   createUciClient({ startProcess: engine.startProcess }).search(…);
//   await engine.waitForSearch();
//   engine.emitLines('info depth 9 score cp 30 pv e2e4', 'bestmove e2e4');
import { waitUntil } from './waitUntil.js';

const AUTOMATIC_REPLIES = {
  uci: [
    'option name Threads type spin default 1 min 1 max 8',
    'option name Hash type spin default 16 min 1 max 256',
    'option name MultiPV type spin default 1 min 1 max 500',
    'option name UCI_Chess960 type check default false',
    'uciok',
  ],
  isready: ['readyok'],
  stop: ['bestmove e2e4'],
  'go depth 1': ['info depth 1 score cp 20 pv e2e4', 'bestmove e2e4'],
};

export function createScriptedEngine() {
  let listeners = null;
  const engine = {
    commands: [],
    startCount: 0,
    runningCount: 0,
    /** While false, no command is answered automatically. */
    isResponsive: true,

    async startProcess(processListeners) {
      listeners = processListeners;
      engine.startCount += 1;
      engine.runningCount += 1;
      return {
        sendLine(command) {
          engine.commands.push(command);
          if (engine.isResponsive) {
            queueMicrotask(() => engine.emitLines(...(AUTOMATIC_REPLIES[command] ?? [])));
          }
        },
        terminate() {
          engine.runningCount -= 1;
        },
      };
    },

    emitLines: (...lines) => lines.forEach((line) => listeners.onLine(line)),
    crashProcess: () => listeners.onExit(),
    listCommands: (prefix) => engine.commands.filter((command) => command.startsWith(prefix)),
    /** Resolves once the engine has been sent `count` searches in all. */
    waitForSearch: (count = 1) => waitUntil(() => engine.listCommands('go').length >= count),
  };
  return engine;
}
