import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { openInputStreams } from '../../../backend/src/lib/files/inputStreams.js';

// Holds a.txt with the text "2400", uncompressed.
const ZIP_FILE = Buffer.from(
  'UEsDBBQAAAAAAGV1KF4lpJuhBAAAAAQAAAAFAAAAYS50eHQyNDAwUEsBAhQDFAAAAAAAZXUoXiWkm6EEAAAABAAAAAUAAAAAAAAAAAAAAIABAAAAAGEudHh0UEsFBgAAAAABAAEAMwAAACcAAAAAAA==',
  'base64',
);

// One frame with the text "2400".
const ZSTD_FRAME = Buffer.from('KLUv/QRYIQAAMjQwMN1tHOM=', 'base64');

let directory;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'rookscout-inputs-'));
});
afterAll(() => rm(directory, { recursive: true }));

async function readInputs(filePath) {
  const texts = [];
  for await (const { stream } of openInputStreams(filePath, { entryPattern: /\.txt$/ })) {
    texts.push(await readText(stream));
  }
  return texts;
}

test.each(['.zip', '.gz', '.zst'])('a corrupt %s file is refused by name', async (extension) => {
  const filePath = path.join(directory, `list${extension}`);
  await writeFile(filePath, '<html><body>404 Not Found</body></html>');
  await expect(readInputs(filePath)).rejects.toMatchObject({
    code: 'invalid_request',
    message: `${filePath} is damaged, incomplete or not a ${extension} file`,
  });
});

test('a .zst file of many frames is read whole', async () => {
  const filePath = path.join(directory, 'frames.zst');
  await writeFile(filePath, Buffer.concat(Array(3).fill(ZSTD_FRAME)));
  expect(await readInputs(filePath)).toEqual(['240024002400']);
});

test('a truncated .zst file is refused', async () => {
  const filePath = path.join(directory, 'truncated.zst');
  await writeFile(filePath, ZSTD_FRAME.subarray(0, -6));
  await expect(readInputs(filePath)).rejects.toThrow('is damaged');
});

test('a zip entry that fails its checksum is refused', async () => {
  const filePath = path.join(directory, 'altered.zip');
  await writeFile(filePath, ZIP_FILE.toString('latin1').replace('2400', '2900'), 'latin1');
  await expect(readInputs(filePath)).rejects.toThrow('is damaged');
});
