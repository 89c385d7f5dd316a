import { START_FEN } from '@rookscout/core/chess/fen.js';
import { findNodeByPath, getMainLine } from '@rookscout/core/chess/game.js';
import { parseGame } from '../../support/movetext.js';
import {
  createTestDevice,
  importText,
  readMovetext,
  saveMovetext,
} from '../../support/testLibrary.js';

const CLUB_GAMES = `
[White "Müller, Anna"] [Black "Zhou, Wei"] [Event "Club Open"] [Date "2024.05.02"] 1. e4 c5 1-0
[White "Adams, Tom"] [Black "Anna Muller"] [Event "League"] [Date "2023.??.??"] 1. d4 d5 2. c4 0-1
[White "Zhou, Wei"] [Black "Adams, Tom"] [Event "League"] [Date "2023.11.20"] 1. c4 1/2-1/2`;

const getFinalFen = (movetext) => getMainLine(parseGame(movetext)).at(-1).fen;
const listField = (items, name) => items.map((item) => item[name]);

async function readExport(library, selection) {
  let text = '';
  for await (const chunk of library.exportPgn(selection)) text += chunk;
  return text;
}

let device;
let library;
beforeEach(() => {
  device = createTestDevice();
  library = device.library;
});

describe('folders and files', () => {
  test('a file counts its games and their PGN bytes', async () => {
    const { fileId } = await importText(library, '1. e4 {é} *');
    const sizeBytes = Buffer.byteLength(await readExport(library, { fileIds: [fileId] }));
    expect(await library.listFiles()).toMatchObject([{ name: 'Games', gameCount: 1, sizeBytes }]);
  });

  test('a file’s updatedAt follows the changes of its games', async () => {
    const { fileId } = await importText(library, '1. e4 *');
    const [gameId] = await library.listGameIds({ fileId });
    const [fileBefore] = await library.listFiles();

    await saveMovetext(library, gameId, '1. e4 e5 *');

    const [fileAfter] = await library.listFiles();
    expect(fileAfter.updatedAt).toBeGreaterThan(fileBefore.updatedAt);
  });

  test.each([
    ['white', 'White'],
    ['black', 'Black'],
    ['event', 'Event'],
  ])('sorting by %s puts accented letters with their base letters', async (sort, tag) => {
    const names = ['Ādams', 'Łukasz', 'meyer', 'Şahin', 'Zhou', 'Волков', 'Галкин'];
    const pgns = names.toReversed().map((name) => `[${tag} "${name}"]\n\n1. e4 *\n\n`);
    const { fileId } = await importText(library, pgns.join(''));

    expect(listField(await library.listGames({ fileId, sort }), sort)).toEqual(names);
  });

  test('a folder cannot move into its own subfolder', async () => {
    const parent = await library.createFolder({ name: 'Parent' });
    const child = await library.createFolder({ name: 'Child', parentId: parent.id });
    await expect(library.updateFolder(parent.id, { parentId: child.id })).rejects.toMatchObject({
      code: 'folder_cycle',
    });
  });

  test.each(['  ', 'x'.repeat(81)])('refuses the name "%s"', async (name) => {
    await expect(library.createFile({ name })).rejects.toMatchObject({ code: 'invalid_name' });
  });

  test('deleting a folder deletes all that is within it', async () => {
    const parent = await library.createFolder({ name: 'Parent' });
    const child = await library.createFolder({ name: 'Child', parentId: parent.id });
    await importText(library, CLUB_GAMES, { name: 'Club', folderId: child.id });
    await library.deleteItems({ folderIds: [parent.id] });
    expect([
      await library.listFolders(),
      await library.listFiles(),
      await library.getUsedBytes(),
    ]).toEqual([[], [], 0]);
  });

  test('undo restores what one deletion removed and nothing else', async () => {
    const { fileId, gameIds } = await importText(library, CLUB_GAMES);
    await library.deleteItems({ gameIds: [gameIds[0]] });
    await library.undoDeletion(await library.deleteItems({ fileIds: [fileId] }));
    expect(await library.listGameIds({ fileId })).toEqual(gameIds.slice(1));
  });

  test('moved games follow those of the target file, in the given order', async () => {
    const { gameIds } = await importText(library, CLUB_GAMES);
    const target = await importText(library, '1. b3 *');
    await library.moveGames([gameIds[2], gameIds[0]], target.fileId);
    expect(await library.listGameIds({ fileId: target.fileId })).toEqual([
      target.gameIds[0],
      gameIds[2],
      gameIds[0],
    ]);
  });

  test('a folder exports the games of its files, in order and across pages', async () => {
    const folder = await library.createFolder({ name: 'Season' });
    const rounds = Array.from({ length: 250 }, (_, index) => `[Round "${index}"]`);
    await importText(library, rounds.join(' *\n'), { name: 'Club', folderId: folder.id });
    expect((await readExport(library, { folderIds: [folder.id] })).match(/\[Round.*/g)).toEqual(
      rounds,
    );
  });
});

describe('game lists', () => {
  beforeEach(() => importText(library, CLUB_GAMES));

  test.each([
    [{ filterText: 'muller league' }, ['Adams, Tom']],
    [{ filterText: 'sicilian' }, ['Müller, Anna']],
    [{ filterText: "%' OR 1=1" }, []],
    [{ sort: 'date', isDescending: true }, ['Müller, Anna', 'Zhou, Wei', 'Adams, Tom']],
    [{ sort: 'white', offset: 1, limit: 1 }, ['Müller, Anna']],
  ])('lists by %j', async (criteria, expected) => {
    expect(listField(await library.listGames(criteria), 'white')).toEqual(expected);
  });

  test('finds a player under any order of the name, with their color', async () => {
    const games = await library.listGames({ playerNames: ['MULLER Anna'] });
    expect(listField(games, 'playerColor')).toEqual(['white', 'black']);
  });

  test('lists the players outside repertoire files', async () => {
    await importText(library, '[White "Najdorf"] 1. e4 *', {
      name: 'Black',
      repertoireColor: 'black',
    });
    expect(listField(await library.listPlayerNames(), 'name')).toEqual([
      'Adams, Tom',
      'Anna Muller',
      'Zhou, Wei',
    ]);
  });
});

describe('saving', () => {
  test('a save from an outdated board keeps the version that it replaces', async () => {
    const [id] = (await importText(library, '1. e4 *')).gameIds;
    await saveMovetext(library, id, '1. e4 e5 *');
    await library.saveGame({ id, game: parseGame('1. e4 c5 *'), version: 0 });
    const [conflict] = await library.listConflicts();
    expect(await readMovetext(library, conflict.id)).toBe('1. e4 e5 *');
  });

  test('saving an unchanged game leaves its time and version', async () => {
    const [id] = (await importText(library, '1. e4 *')).gameIds;
    const { updatedAt, version, game } = await library.getGame(id);
    await library.saveGame({ id, game, version });
    expect(await library.getGame(id)).toMatchObject({ updatedAt, version });
  });
});

describe('import', () => {
  test('reports flagged and skipped games by number', async () => {
    const report = await importText(library, '[Variant "Horde"] * 1. e4 * 1. d4 d5 2. Ke3 *');
    expect(report).toMatchObject({
      saved: 2,
      flagged: [{ game: 3, reason: 'illegal_move', text: '2. Ke3', gameId: report.gameIds[1] }],
      skipped: [{ game: 1, reason: 'unsupported_variant', text: 'Horde' }],
    });
  });

  test('cancelling midway writes nothing', async () => {
    const controller = new AbortController();
    const target = {
      name: 'Many',
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };
    await expect(importText(library, '1. e4 *\n'.repeat(600), target)).rejects.toMatchObject({
      code: 'canceled',
    });
    expect([await library.listFiles(), await library.listGames({})]).toEqual([[], []]);
  });

  test('an edit does not wait for a running import, and sees none of its games', async () => {
    let filesPromise;
    function createFileOnce() {
      filesPromise ??= library.createFile({ name: 'Notes' }).then(() => library.listFiles());
    }
    await importText(library, '1. e4 *\n'.repeat(1000), {
      name: 'Many',
      onProgress: createFileOnce,
    });
    expect(await filesPromise).toMatchObject([{ name: 'Notes' }]);
  });

  test('a file lists none of the games that are still being imported into it', async () => {
    const { id: fileId } = await library.createFile({ name: 'Games' });
    const listings = [];
    const onProgress = () => listings.push(library.listGameIds({ fileId }));
    await importText(library, '1. e4 *', { fileId, onProgress });
    expect(await Promise.all(listings)).toEqual([[]]);
  });

  test('of two racing imports that together exceed the storage, one is refused whole', async () => {
    device.user = { id: 'alice' };
    const preview = await device.library.previewImport(
      `1. e4 {${'x'.repeat(1_500_000)}} *\n`.repeat(20),
    );
    const outcomes = await Promise.allSettled(
      ['A', 'B'].map((name) => device.library.importGames(preview, { name })),
    );
    expect(outcomes[1].reason.code).toBe('storage_exceeded');
    expect(await device.library.listFiles()).toMatchObject([{ name: 'A', gameCount: 20 }]);
  });
});

describe('position search', () => {
  test('finds a transposition in a sideline and locates its node', async () => {
    await importText(library, '1. e4 (1. d4 e6 2. c4 {here}) e5 *');
    const [hit] = (await library.searchPosition(getFinalFen('1. c4 e6 2. d4'))).hits;
    const { game } = await library.getGame(hit.gameId);
    expect(hit).toMatchObject({ ply: 3, isMainLine: false, fileName: 'Games' });
    expect(findNodeByPath(game, hit.path).comment).toBe('here');
  });

  test('numbers a hit from the move number of a set-up position', async () => {
    const pgn = '[FEN "4k3/8/8/8/8/8/8/R3K3 b - - 0 40"] 40... Kd7 41. Ra6 *';
    await importText(library, pgn);
    const [hit] = (await library.searchPosition(getFinalFen(pgn))).hits;
    expect(hit.moveNumber).toBe(41);
  });

  test('pages through every game of sealed and open segments once', async () => {
    const { gameIds } = await importText(library, `1. e4 *\n${'1. d4 *\n'.repeat(29)}`.repeat(150));
    const foundIds = [];
    let cursor = null;
    do {
      const page = await library.searchPosition(getFinalFen('1. e4'), { cursor });
      foundIds.push(...listField(page.hits, 'gameId'));
      cursor = page.nextCursor;
    } while (cursor !== null);
    expect(foundIds).toEqual(gameIds.filter((_, index) => index % 30 === 0).reverse());
  });

  test('follows an edit of a game in a sealed segment', async () => {
    const { gameIds } = await importText(library, `1. e4 *\n${'1. d4 *\n'.repeat(2100)}`);
    await saveMovetext(library, gameIds[0], '1. c4 *');
    expect((await library.searchPosition(getFinalFen('1. e4'))).hits).toEqual([]);
    expect((await library.searchPosition(getFinalFen('1. c4'))).hits).toMatchObject([
      { gameId: gameIds[0] },
    ]);
  });

  test('the index of deleted games is dropped at the next launch', async () => {
    const { fileId } = await importText(library, '1. d4 *\n'.repeat(2100));
    await library.deleteItems({ fileIds: [fileId] });
    device.restart();
    await device.library.listFiles();
    const sql = 'SELECT 1 FROM positionBuckets UNION ALL SELECT 1 FROM positionEntries';
    expect((await device.databases.get('library-guest.sqlite').execute(sql)).rows).toEqual([]);
  });

  test('summarises my moves and notes in a position', async () => {
    await importText(library, '{Plan} 1. e4! {best} (1. d4) * 1. e4 *');
    expect(await library.summarizePosition(START_FEN)).toMatchObject({
      moves: [
        { san: 'e4', gameCount: 2, nags: [1], comments: ['best'] },
        { san: 'd4', gameCount: 1 },
      ],
      notes: [{ comment: 'Plan', path: [] }],
      isPartial: false,
    });
  });

  test('summarises a repertoire that is older than a page of newer games', async () => {
    const { fileId } = await importText(library, '1. d4 {my choice} *');
    await library.updateFile(fileId, { repertoireColor: 'white' });
    await importText(library, '1. e4 *\n'.repeat(60));
    expect((await library.summarizePosition(START_FEN)).moves).toMatchObject([
      { san: 'e4', gameCount: 50 },
      { san: 'd4', comments: ['my choice'] },
    ]);
  });
});

describe('accounts on one device', () => {
  test('a second account sees nothing of the first', async () => {
    device.user = { id: 'alice' };
    await importText(device.library, CLUB_GAMES);
    device.user = { id: 'bob' };
    expect(await device.library.listGames({})).toEqual([]);
  });

  test('deleting an account leaves no queue of its edits', async () => {
    await device.storage.setItem('editQueue:alice', '{"entries":[]}');
    await device.libraries.deleteLibrary('alice');
    expect(await device.storage.getAllKeys()).toEqual([]);
  });

  test("adoption moves the guest's folders, files and games to the account", async () => {
    const folder = await library.createFolder({ name: 'Season' });
    const { fileId, gameIds } = await importText(library, CLUB_GAMES, {
      name: 'Club',
      folderId: folder.id,
    });
    device.user = { id: 'alice' };
    await device.libraries.adoptGuestLibrary();
    expect(await device.library.listFiles()).toMatchObject([{ name: 'Club', folderId: folder.id }]);
    expect(await device.library.listGameIds({ fileId })).toEqual(gameIds);
    expect(await library.listFiles()).toEqual([]);
  });

  test("adoption loses no game of the guest's imports that end meanwhile", async () => {
    const { fileId } = await importText(library, '1. d4 *\n'.repeat(20));
    device.user = { id: 'alice' };
    const adoption = device.libraries.adoptGuestLibrary();
    for (let count = 0; count < 5; count++) await importText(library, '1. e4 *', { fileId });
    await adoption;
    const gameIds = [...(await library.listGameIds({})), ...(await device.library.listGameIds({}))];
    expect(gameIds).toHaveLength(25);
  });

  test('a declined adoption is offered again only after the guest saves more', async () => {
    await importText(library, CLUB_GAMES);
    device.user = { id: 'alice' };
    await device.libraries.declineAdoption();
    expect(await device.libraries.countAdoptableGames()).toBe(0);
    await importText(library, '1. e4 *');
    expect(await device.libraries.countAdoptableGames()).toBe(4);
  });
});
