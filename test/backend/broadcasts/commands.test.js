import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { HOUR_MS } from '@rookscout/core/time.js';
import { execa } from 'execa';
import { watchPgnFile } from '../../../backend/src/organiser/watchPgnFile.js';
import { DEV_ACCOUNTS } from '../../../dev/server/accounts.js';
import { formatFeedGame } from '../../support/broadcasts.js';
import { useTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const COMMAND_PATH = fileURLToPath(
  new URL('../../../backend/src/organiser/index.js', import.meta.url),
);
const server = useTestServer({ seed: ['accounts'] });
let filePath;

function runCommand(commandArguments, { email, password } = DEV_ACCOUNTS.organiser) {
  const env = { ROOKSCOUT_URL: server.url, ROOKSCOUT_EMAIL: email, ROOKSCOUT_PASSWORD: password };
  return execa(process.execPath, [COMMAND_PATH, ...commandArguments], { env, reject: false });
}

beforeEach(async () => {
  filePath = path.join(await mkdtemp(path.join(tmpdir(), 'livechess-')), 'games.pgn');
});

afterEach(() => rm(path.dirname(filePath), { recursive: true }));

test('watch pushes a file that appears late, and outlives its access token', async () => {
  const { stdout: broadcastId } = await runCommand([
    'create',
    'Club Open',
    '--format',
    'round_robin',
  ]);
  const { stdout: roundId } = await runCommand([
    'add-round',
    broadcastId,
    'Round 1',
    '2026-03-14T12:00:00Z',
  ]);
  const viewer = await server.createUser();
  const readBoards = async () =>
    (await viewer.get(`/broadcast-rounds/${roundId}/boards`)).body.boards;
  const watcher = runCommand(['watch', roundId, filePath]);
  try {
    await writeFile(filePath, formatFeedGame({ moves: '1. e4' }));
    await waitUntil(async () => (await readBoards()).length === 1);
    server.clock.advance(HOUR_MS);
    await writeFile(filePath, formatFeedGame({ moves: '1. e4 e5' }));
    await waitUntil(async () => (await readBoards())[0].ply === 2);
  } finally {
    watcher.kill('SIGINT');
  }
  expect(await watcher).toMatchObject({ exitCode: 0, stderr: '' });
});

test('watch stops with the reason when the account is not an organiser', async () => {
  await writeFile(filePath, formatFeedGame());
  const { exitCode, stderr } = await runCommand(['watch', 'any', filePath], DEV_ACCOUNTS.free);
  expect({ exitCode, stderr }).toEqual({
    exitCode: 1,
    stderr: 'This route requires the organiser role',
  });
});

test('the watcher retries while the server is unreachable', async () => {
  await writeFile(filePath, formatFeedGame());
  const abortController = new AbortController();
  const messages = [];
  async function pushPgn() {
    if (messages.length === 0) throw new AppError('service_unavailable', 'No reply');
    abortController.abort();
    return { gameCount: 1, delaySeconds: 0, problems: [] };
  }

  await watchPgnFile({
    filePath,
    pushPgn,
    log: (message) => messages.push(message),
    signal: abortController.signal,
  });

  expect(messages).toEqual(['No reply. Retrying.', 'Games pushed: 1']);
});
