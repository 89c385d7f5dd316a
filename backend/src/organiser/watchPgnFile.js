// Pushes a PGN file whenever it changes. It polls, because DGT LiveChess replaces the file and
// often writes to a network share, and file system events miss both.
import { setTimeout as delay } from 'node:timers/promises';
import { readSmallFile } from '../lib/files/readSmallFile.js';

const POLL_INTERVAL_MS = 500;
// Tells the server that the feed works while every player is thinking.
const KEEPALIVE_INTERVAL_MS = 30_000;
const TEMPORARY_ERROR_CODES = ['service_unavailable', 'internal_error', 'rate_limited'];

// A system call fails while the file does not exist yet, or LiveChess has it locked.
const isTemporaryError = (error) =>
  Boolean(error.syscall) || TEMPORARY_ERROR_CODES.includes(error.code);

export function describePush({ gameCount, delaySeconds, problems }) {
  const delayNote = delaySeconds > 0 ? `, shown after ${delaySeconds} s` : '';
  const problemLines = problems.map(({ game, reason, text }) =>
    `  game ${game}: ${reason}: ${text}`.replace(/\p{Cc}/gu, ' '),
  );
  return [`Games pushed: ${gameCount}${delayNote}`, ...problemLines].join('\n');
}

/** Runs until `signal` aborts, and rejects on a permanent error. */
export async function watchPgnFile({ filePath, pushPgn, log, signal }) {
  let lastPush = null;
  let lastFailure = null;

  async function pushIfDue() {
    const bytes = await readSmallFile(filePath);
    const isRecent = lastPush && performance.now() - lastPush.time < KEEPALIVE_INTERVAL_MS;
    if (isRecent && bytes.equals(lastPush.bytes)) return;
    log(describePush(await pushPgn(bytes)));
    lastPush = { bytes, time: performance.now() };
  }

  while (!signal.aborted) {
    try {
      await pushIfDue();
      lastFailure = null;
    } catch (error) {
      if (!isTemporaryError(error)) throw error;
      if (error.message !== lastFailure) log(`${error.message}. Retrying.`);
      lastFailure = error.message;
    }
    await delay(POLL_INTERVAL_MS);
  }
}
