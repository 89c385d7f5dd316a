import { replacePublicLinks } from '../../../backend/src/lib/players/playerLinks.js';
import { readChecksumList } from '../../../backend/src/lib/tablebases/syzygy/checksumList.js';
import { loadListText, withTemporaryFile } from '../../support/ratingLists.js';
import { useTestServer } from '../../support/testServer.js';

const LONG_LINE = Buffer.alloc(9_000_000, '(');

const server = useTestServer();
const loadLinks = (filePath) => replacePublicLinks(server.db, filePath);

test.each([
  ['list of links', loadLinks],
  ['checksum list', readChecksumList],
])('an oversized %s is refused', async (_title, readInput) => {
  await expect(withTemporaryFile('input.txt', LONG_LINE, readInput)).rejects.toThrow(
    'has 9000000 bytes; the limit for this input is 8388608',
  );
});

test('a rating list without line ends is refused', async () => {
  await expect(loadListText(server.db, LONG_LINE)).rejects.toThrow('a line is longer than');
});

test('a list of links with an unclosed quote is refused as bad input', async () => {
  await expect(withTemporaryFile('links.csv', '1503014,"lichess', loadLinks)).rejects.toMatchObject(
    {
      code: 'invalid_request',
    },
  );
});
