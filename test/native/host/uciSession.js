// Raw UCI, for lines that the app's client would never send.
import { EventEmitter, on } from 'node:events';

export async function openUciSession(startProcess) {
  const events = new EventEmitter();
  const lineIterator = on(events, 'line', { close: ['exit'] });
  const { sendLine, terminate } = await startProcess({
    onLine: (line) => events.emit('line', line),
    onExit: () => events.emit('exit'),
  });

  /** Sends `commands`, and returns the output up to the first line that starts with `prefix`. */
  async function exchangeLines(commands, prefix) {
    for (const command of commands) sendLine(command);
    const lines = [];
    while (!lines.at(-1)?.startsWith(prefix)) {
      const { done, value } = await lineIterator.next();
      if (done) throw new Error(`The engine exited after: ${commands.join('; ')}`);
      lines.push(value[0]);
    }
    return lines;
  }

  return { exchangeLines, terminate };
}
