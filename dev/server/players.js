import { readFile } from 'node:fs/promises';
import { NO_TITLE } from '@rookscout/core/players/player.js';
import { saveListedPlayers } from '../../backend/src/lib/players/playerWrites.js';
import { RATING_TYPES } from '../../backend/src/lib/players/ratingListFormat.js';

const SAMPLE_URL = new URL('../sample/players.json', import.meta.url);

export async function seedPlayers({ db }) {
  const records = JSON.parse(await readFile(SAMPLE_URL)).map(
    ({ fideId, title, ratings, ...player }) => ({
      ...player,
      ...ratings,
      id: Number(fideId),
      title: title === NO_TITLE ? null : title,
    }),
  );
  await saveListedPlayers(db, records, RATING_TYPES);
}
