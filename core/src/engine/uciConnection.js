// One running engine process: the handshake, its options and one exchange of lines at a time.
import { EngineError } from './engineError.js';
import { parseOptionLine } from './uciProtocol.js';

// Covers loading the networks and allocating the hash table on a slow or busy device.
const REPLY_TIMEOUT_MS = 30_000;

export class UciConnection {
  isClosed = false;
  #process = null;
  #exchange = null;
  #replyTimer = null;
  #optionRanges = new Map();
  #optionValues = new Map();

  async open(startProcess) {
    this.#process = await startProcess({
      onLine: (line) => this.#handleLine(line.trim()),
      onExit: () => this.close('The engine process exited'),
    });
    if (this.isClosed) this.#process.terminate();
    await this.#request('uci', 'uciok', (line) => {
      const option = parseOptionLine(line);
      if (option) this.#optionRanges.set(option.name, option);
    });
  }

  /** Sets each of `options` that the engine supports and that has changed. */
  async setOptions(options) {
    let hasChanged = false;
    for (const [name, value] of Object.entries(options)) {
      const range = this.#optionRanges.get(name);
      if (!range || this.#optionValues.get(name) === value) continue;
      const supportedValue =
        typeof value === 'number' ? Math.min(Math.max(value, range.minimum), range.maximum) : value;
      this.#sendLine(`setoption name ${name} value ${supportedValue}`);
      this.#optionValues.set(name, value);
      hasChanged = true;
    }
    if (hasChanged) await this.#request('isready', 'readyok');
  }

  async clearHash() {
    this.#sendLine('ucinewgame');
    await this.#request('isready', 'readyok');
  }

  /** Resolves at `bestmove`, so that no line of this search can be taken for the next one's. */
  async runSearch({ positionCommand, goCommand, signal, onLine }) {
    const stopSearch = () => {
      this.#startReplyTimer('stop');
      this.#sendLine('stop');
    };
    const finished = this.#readUntil('bestmove', onLine);
    signal.addEventListener('abort', stopSearch);
    try {
      this.#sendLine(positionCommand);
      this.#sendLine(goCommand);
      await finished;
    } finally {
      signal.removeEventListener('abort', stopSearch);
      clearTimeout(this.#replyTimer);
    }
  }

  close(reason) {
    if (this.isClosed) return;
    this.isClosed = true;
    this.#exchange?.reject(new EngineError('engine_unavailable', reason));
    this.#exchange = null;
    this.#process?.terminate();
  }

  #sendLine(line) {
    if (this.isClosed) return;
    try {
      this.#process.sendLine(line);
    } catch (error) {
      this.close(`The engine refused "${line}": ${error.message}`);
    }
  }

  #handleLine(line) {
    const exchange = this.#exchange;
    if (!exchange) return;
    if (line.startsWith(exchange.finalToken)) {
      this.#exchange = null;
      exchange.resolve();
    } else {
      exchange.onLine?.(line);
    }
  }

  #readUntil(finalToken, onLine) {
    return new Promise((resolve, reject) => {
      if (this.isClosed) reject(new EngineError('engine_unavailable', 'The engine process exited'));
      else this.#exchange = { finalToken, onLine, resolve, reject };
    });
  }

  #startReplyTimer(command) {
    this.#replyTimer = setTimeout(
      () => this.close(`The engine did not answer "${command}" within ${REPLY_TIMEOUT_MS} ms`),
      REPLY_TIMEOUT_MS,
    );
  }

  async #request(command, finalToken, onLine) {
    const finished = this.#readUntil(finalToken, onLine);
    this.#startReplyTimer(command);
    try {
      this.#sendLine(command);
      await finished;
    } finally {
      clearTimeout(this.#replyTimer);
    }
  }
}
