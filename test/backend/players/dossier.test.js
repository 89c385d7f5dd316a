import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import { openDossier } from '@rookscout/core/masters/preparation/dossier.js';
import { buildOpeningTree } from '@rookscout/core/masters/preparation/openingTree.js';
import { describePosition } from '@rookscout/core/masters/preparation/positionReport.js';
import { unpackGame } from '@rookscout/core/masters/unpackGame.js';
import { replaceSource } from '../../../backend/src/lib/masters/sources.js';
import { replacePublicLinks } from '../../../backend/src/lib/players/playerLinks.js';
import { formatGame } from '../../support/opponentGames.js';
import { loadPlayers, withTemporaryFile } from '../../support/ratingLists.js';
import { useTestServer } from '../../support/testServer.js';

const AFTER_E4 = 'rnbqkbnr/pppppppp/8/8/4P3/8/PPPP1PPP/RNBQKBNR b KQkq - 0 1';
const RIVAL = { Black: 'Rival, Rita', BlackFideId: 1001 };

const server = useTestServer();
let user;

beforeAll(async () => {
  await loadPlayers(server.db, [
    { id: 1001, name: 'Rival, Rita' },
    { id: 1002, name: 'Quiet, Quentin' },
  ]);
  const games = [
    formatGame('1. e4 c5 2. Nf3', RIVAL),
    ...['e5', 'e6', 'c6'].map((san) => formatGame(`1. e4 ${san}`, { Black: 'Someone Else' })),
  ];
  await replaceSource(server.services.pool, { source: 'test', pgn: games.join('') });
});
beforeEach(async () => {
  user = await server.createUser();
});

const readDossier = async (playerId) =>
  (await user.get(`/players/${encodeURIComponent(playerId)}/dossier`)).body.dossier;
const readPrepCount = async () => (await user.get('/quota')).body.quota.prepCount;
const listHandles = async (client, playerId) =>
  (await client.get(`/players/${playerId}/links`)).body.links.map(({ handle }) => handle);

describe('a dossier', () => {
  test('holds each game as the master database has it', async () => {
    const [game] = openDossier(await readDossier('1001')).games;
    const { body } = await user.get(`/master-games/${game.id}`);
    expect(writePgn(unpackGame(game, game.labels))).toBe(body.game.pgn);
  });

  test("holds the master statistics beside the player's moves", async () => {
    const { games, masterBook } = openDossier(await readDossier('1001'));
    const { moves } = describePosition(
      { tree: buildOpeningTree(games, 'black'), masterBook },
      AFTER_E4,
    );
    expect(moves).toMatchObject([{ san: 'c5', masterShare: 0.25 }]);
  });

  test('costs one preparation view a day, however often it is read', async () => {
    await readDossier('1001');
    await readDossier('1001');
    expect(await readPrepCount()).toBe(1);
  });

  test('is free for a player without master games', async () => {
    await readDossier('1002');
    expect(await readPrepCount()).toBe(0);
  });

  test('of an unknown player is not found', async () => {
    expect((await user.get('/players/999/dossier')).status).toBe(404);
  });

  test('of a club opponent has the master games of the linked FIDE id', async () => {
    await user.post('/players/club:rita99/links', { site: 'fide', handle: '1001' });
    expect(openDossier(await readDossier('club:rita99')).games).toHaveLength(1);
  });
});

describe('linked accounts', () => {
  test('a profile address decides the site', async () => {
    const { body } = await user.post('/players/1001/links', {
      site: 'lichess',
      handle: 'https://www.chess.com/de/member/RookLift',
    });
    expect(body.links).toContainEqual(
      expect.objectContaining({ site: 'chesscom', isPrivate: true }),
    );
  });

  test('a profile address is stored as its handle', async () => {
    await user.post('/players/1001/links', {
      site: 'lichess',
      handle: 'https://lichess.org/@/RookLift/all',
    });
    expect(await listHandles(user, 1001)).toEqual(['RookLift']);
  });

  test("a user's link is hidden from other users", async () => {
    await user.post('/players/1001/links', { site: 'chesscom', handle: 'secret' });
    expect(await listHandles(await server.createUser(), 1001)).toEqual([]);
  });

  test('a link is removed in any letter case', async () => {
    await user.post('/players/1001/links', { site: 'lichess', handle: 'RookLift' });
    expect((await user.delete('/players/1001/links/lichess/rooklift')).body.links).toEqual([]);
  });

  test('an invalid handle is refused', async () => {
    expect(
      (await user.post('/players/1001/links', { site: 'lichess', handle: 'two words' })).status,
    ).toBe(400);
  });

  test("a user cannot remove the operator's public link", async () => {
    const csv = 'FIDE id;Site;Handle\r\n1002;Chess.com;QuietQ\r\n';
    await withTemporaryFile('links.csv', csv, (filePath) =>
      replacePublicLinks(server.db, filePath),
    );
    await user.delete('/players/1002/links/chesscom/QuietQ');
    expect(await listHandles(user, 1002)).toEqual(['QuietQ']);
  });
});

describe('following', () => {
  const listFollowedNames = async (client) =>
    (await client.get('/followed-players')).body.players.map(({ name }) => name);

  test('following twice lists the player once, for that user alone', async () => {
    await user.put('/followed-players/1001');
    await user.put('/followed-players/1001');
    expect(await listFollowedNames(user)).toEqual(['Rival, Rita']);
    expect(await listFollowedNames(await server.createUser())).toEqual([]);
  });

  test('an unfollowed player leaves the list', async () => {
    await user.put('/followed-players/1001');
    await user.delete('/followed-players/1001');
    expect(await listFollowedNames(user)).toEqual([]);
  });
});
