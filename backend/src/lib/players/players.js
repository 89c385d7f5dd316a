// The server's player service: core's directory and dossiers over PostgreSQL.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { buildDossier } from '@rookscout/core/masters/preparation/dossier.js';
import { createPlayerDirectory } from '@rookscout/core/players/playerDirectory.js';
import { listLinks } from './playerLinks.js';
import { createPlayerStore } from './playerStore.js';

export function createPlayers({ db, masters, quotas }) {
  const directory = createPlayerDirectory(createPlayerStore(db));

  async function requirePlayer(playerId) {
    const [player] = await directory.readPlayers([playerId]);
    if (!player) throw new AppError('not_found', `No player has id ${playerId}`);
    return player;
  }

  /** Costs one preparation view for each opponent and day, unless there are no master games. */
  async function readDossier(user, playerId) {
    const player = await requirePlayer(playerId);
    const links = await listLinks(db, { userId: user.id, playerId });
    const owner = await directory.findGameOwner(player, links);
    if (owner.gameCount === 0) return buildDossier({ player, links, nameIds: [] }, masters);
    const nameIds = await directory.readNameIds(owner.id);
    const build = () => buildDossier({ player, links, nameIds }, masters);
    return quotas.spend(user, 'prep', build, { onceKey: owner.id });
  }

  return { ...directory, requirePlayer, readDossier };
}
