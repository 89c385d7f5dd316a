import { parseEntryList } from '@rookscout/core/players/entryList.js';
import { isFederation } from '@rookscout/core/players/federations.js';
import { players } from '../../backend/db/schema/players.js';
import { loadRatingLists } from '../../backend/src/lib/players/loadRatingLists.js';
import { describeWithCorpus, resolveCorpusPath } from '../support/corpus.js';
import { useTestServer } from '../support/testServer.js';

describeWithCorpus("FIDE's rating lists", () => {
  const server = useTestServer();
  let reports;

  beforeAll(async () => {
    const fileNames = ['fide-standard-2025-09-titled.txt.zst', 'fide-combined-head.txt'];
    const filePaths = fileNames.map((fileName) => resolveCorpusPath('players', fileName));
    reports = await loadRatingLists(server.db, { filePaths });
  }, 120_000);

  test('every named row is read', () => {
    expect(reports).toMatchObject([
      { playerCount: 23301, unreadableLines: [] },
      { playerCount: 997, unreadableLines: [] },
    ]);
  });

  test('every federation is known', async () => {
    const rows = await server.db.selectDistinct({ code: players.federation }).from(players);
    expect(rows.filter(({ code }) => code !== 'NON' && !isFederation(code))).toEqual([]);
  });

  test.each([
    ['magnus', 'Carlsen, Magnus'],
    ['nepo', 'Nepomniachtchi, Ian'],
    ['Ян Непомнящий', 'Nepomniachtchi, Ian'],
    ['Иванчук Василий', 'Ivanchuk, Vasyl'],
    ['Каруана', 'Caruana, Fabiano'],
    ['Artur Yusupov', 'Jussupow, Artur'],
    ['Matthias Blübaum', 'Bluebaum, Matthias'],
    ['丁立人', 'Ding, Liren'],
    ['Gukesh Dommaraju', 'Gukesh D'],
    ['Nakamrua', 'Nakamura, Hikaru'],
  ])('"%s" finds %s first', async (name, expectedName) => {
    const found = await server.services.players.searchPlayers({ name });
    expect(found.players[0].name).toBe(expectedName);
  });

  test('an entry list without ids is matched with certainty', async () => {
    const entries = parseEntryList(
      '1 GM Wesley So USA 2750\n2 GM Wei Yi CHN 2750\n3 GM Jorden van Foreest NED 2690',
    );
    const matches = await server.services.players.matchEntries(entries);
    expect(matches.map(({ candidates, isCertain }) => isCertain && candidates[0].name)).toEqual([
      'So, Wesley',
      'Wei, Yi',
      'Van Foreest, Jorden',
    ]);
  });
});
