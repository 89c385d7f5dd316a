import { loadPlayers } from '../../support/ratingLists.js';
import { useTestServer } from '../../support/testServer.js';

const PLAYERS = [
  { id: 1500001, name: 'Lindqvist, Magnus', federation: 'SWE', title: 'GM', rating: 2700 },
  { id: 1500002, name: 'Lindqvist, Magnus', federation: 'FIN', rating: 1800 },
  { id: 1500003, name: 'Huebscher, Juergen', federation: 'GER', title: 'IM', rating: 2450 },
  {
    id: 1500004,
    name: 'Shcherbakova, Yulia',
    federation: 'RUS',
    title: 'IM',
    womensTitle: 'WGM',
    rating: 2400,
  },
  { id: 1500005, name: 'Tejas R', federation: 'IND', rating: 2300 },
  { id: 1500006, name: 'Ashby, Tom', federation: 'ENG', rating: 2200 },
  { id: 1500007, name: 'Baird, Ewan', federation: 'SCO', rating: 2100 },
  { id: 1500008, name: 'Hamad, Ali', federation: 'BRN' },
  { id: 1500009, name: 'Haji, Omar', federation: 'BRU' },
  ...Array.from({ length: 45 }, (_, index) => ({
    id: 1600000 + index,
    name: 'Filler, Name',
    federation: 'ISL',
  })),
];

const server = useTestServer();
let user;

beforeAll(() => loadPlayers(server.db, PLAYERS));
beforeEach(async () => {
  user = await server.createUser();
});

const findIds = async (query) =>
  (await user.get('/players', { query })).body.players.map(({ id }) => Number(id));
const readSearchCount = async () => (await user.get('/quota')).body.quota.searchCount;

test.each([
  [{ name: 'magnus lindqvist' }, [1500001, 1500002]],
  [{ name: 'Lindq' }, [1500001, 1500002]],
  [{ name: 'Lnidqvist' }, [1500001, 1500002]],
  [{ name: 'Tom Ashxy' }, [1500006]],
  [{ name: 'Jürgen Hübscher' }, [1500003]],
  [{ name: 'Hubscher J' }, [1500003]],
  [{ name: 'Юлия Ивановна Щербакова' }, [1500004]],
  [{ name: 'Tejas Raghunandan' }, [1500005]],
  [{ name: 'GM Lindqvist' }, [1500001, 1500002]],
  [{ name: 'Dr. Hübscher' }, [1500003]],
  [{ name: '12 FM Ashby, Tom ENG 2200' }, [1500006]],
  [{ name: '1500006' }, [1500006]],
  [{ name: 'Lindqvist', country: 'FIN' }, [1500002]],
  [{ name: 'Lindqvist', title: 'GM' }, [1500001]],
  [{ name: 'Lindqvist', title: 'none' }, [1500002]],
  [{ country: 'GBR', title: 'None' }, [1500006, 1500007]],
  [{ country: 'SWE', title: 'none' }, []],
  [{ title: 'IM' }, [1500003, 1500004]],
  [{ title: 'WGM' }, [1500004]],
  [{ country: 'DEU', title: 'IM' }, [1500003]],
  [{ country: 'GER' }, [1500003]],
  [{ country: 'Deutschland' }, [1500003]],
  [{ country: 'GBR' }, [1500006, 1500007]],
  [{ country: 'England' }, [1500006]],
  [{ country: 'BHR' }, [1500008]],
  [{ country: 'BRN' }, [1500009]],
  [{ federation: 'BRN' }, [1500008]],
  [{ country: 'Atlantis' }, []],
  [{ name: "%' OR 1=1 --" }, []],
])('searching %j finds %j', async (query, expectedIds) => {
  expect(await findIds(query)).toEqual(expectedIds);
});

test('a further page costs no search', async () => {
  const { nextCursor } = (await user.get('/players', { query: { country: 'ISL' } })).body;
  expect(await findIds({ country: 'ISL', cursor: nextCursor })).toHaveLength(5);
  expect(await readSearchCount()).toBe(1);
});

describe('matching an entry list', () => {
  async function matchEntry(entry) {
    const [{ candidates, isCertain }] = (await user.post('/players/match', { entries: [entry] }))
      .body.matches;
    return [candidates[0]?.id, isCertain];
  }

  test.each([
    ['a FIDE id decides', { name: 'Lindqvist M.', fideId: '1500002' }, ['1500002', true]],
    ["another player's id is ignored", { name: 'Tom Ashby', fideId: '1500002' }, ['1500006', true]],
    [
      'the rating tells namesakes apart',
      { name: 'Lindqvist, Magnus', rating: 1830 },
      ['1500002', true],
    ],
    ['bare namesakes are left to the user', { name: 'Lindqvist, Magnus' }, ['1500001', false]],
    [
      'another federation is left to the user',
      { name: 'Ashby, Tom', federation: 'AUS' },
      ['1500006', false],
    ],
    ['an unknown name has no candidate', { name: 'Zzyzx, Quentin' }, [undefined, false]],
  ])('%s', async (title, entry, expected) => expect(await matchEntry(entry)).toEqual(expected));

  test('a whole list costs one search', async () => {
    await user.post('/players/match', { entries: [{ name: 'Ashby' }, { name: 'Baird' }] });
    expect(await readSearchCount()).toBe(1);
  });
});
