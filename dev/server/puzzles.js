import { fileURLToPath } from 'node:url';
import { puzzles } from '../../backend/db/schema/puzzles.js';
import { loadPuzzleFiles } from '../../backend/src/lib/puzzles/loadPuzzles.js';

const SAMPLE_PATH = fileURLToPath(new URL('../sample/puzzles.csv', import.meta.url));

export async function seedPuzzles({ db }) {
  const [existingPuzzle] = await db.select().from(puzzles).limit(1);
  if (!existingPuzzle) await loadPuzzleFiles(db, { filePaths: [SAMPLE_PATH] });
}
