import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expandDirectories } from '../../../backend/src/lib/files/expandDirectories.js';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'rookscout-inputs-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

test('a directory expands to its matching files and archives, in name order', async () => {
  for (const name of ['b.PGN', 'notes.md', 'a.pgn.zst']) {
    writeFileSync(path.join(directory, name), '');
  }
  expect(await expandDirectories([directory], '.pgn')).toEqual([
    path.join(directory, 'a.pgn.zst'),
    path.join(directory, 'b.PGN'),
  ]);
});

test('a directory with no matching file is refused', async () => {
  await expect(expandDirectories([directory], '.pgn')).rejects.toThrow('holds no .pgn');
});
