import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { HOUR_MS } from '@rookscout/core/time.js';
import { execa } from 'execa';
import { readSmallFile } from '../../../backend/src/lib/files/readSmallFile.js';
import {
  parsePgnPath,
  parseSeconds,
  parseStartTime,
} from '../../../backend/src/organiser/argumentParsers.js';
import { createOrganiserClient } from '../../../backend/src/organiser/organiserClient.js';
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

describe('an existing round', () => {
  let viewer, broadcastId, roundId;

  const readBroadcast = async () => (await viewer.get(`/broadcasts/${broadcastId}`)).body.broadcast;

  beforeEach(async () => {
    const client = createOrganiserClient({ serverUrl: server.url, ...DEV_ACCOUNTS.organiser });
    viewer = await server.createUser();
    broadcastId = (await client.createBroadcast({ name: 'Open' })).broadcast.id;
    const newRound = { name: 'Round 1', startsAt: '2026-03-14T12:00:00Z' };
    roundId = (await client.createRound(broadcastId, newRound)).round.id;
    await client.pushPgn(roundId, formatFeedGame({ moves: '1. e4' }));
  });

  test('delete-game takes the id that games prints', async () => {
    const { stdout } = await runCommand(['games', roundId]);
    await runCommand(['delete-game', stdout.split(' ')[0]]);
    expect(stdout).toContain('Adler, Anna - Brandt, Boris *');
    expect((await viewer.get(`/broadcast-rounds/${roundId}/boards`)).body.boards).toEqual([]);
  });

  test('change and change-round set the delay and the start', async () => {
    await Promise.all([
      runCommand(['change', broadcastId, '--delay-seconds', '900']),
      runCommand(['change-round', roundId, '--starts-at', '2030-01-31T15:00:00+01:00']),
    ]);
    expect(await readBroadcast()).toMatchObject({
      delaySeconds: 900,
      rounds: [{ startsAt: '2030-01-31T14:00:00.000Z' }],
    });
  });

  test('delete-round deletes it', async () => {
    await runCommand(['delete-round', roundId]);
    expect((await readBroadcast()).rounds).toEqual([]);
  });

  test('push fails for a file without games', async () => {
    await writeFile(filePath, '');
    expect(await runCommand(['push', roundId, filePath])).toMatchObject({
      exitCode: 1,
      stderr: `${filePath} has no game for this round`,
    });
  });
});

test.each([
  [parseSeconds, '15m', '900'],
  [parseStartTime, '2030-01-31 15:00', '2030-01-31T15:00:00+01:00'],
  [parsePgnPath, 'games.pgn.zst', 'decompress'],
])('%p refuses "%s" with advice', (parseArgument, value, advice) => {
  expect(() => parseArgument(value)).toThrow(advice);
});

test('a directory in place of a file is refused by name', async () => {
  const directory = path.dirname(filePath);
  await expect(readSmallFile(directory)).rejects.toThrow(`${directory} is a directory`);
});
