// Takes parsed batches, drops their duplicates, and stores the rest.
import { areBytesEqual } from '@rookscout/core/masters/bytes.js';
import { FIELDS, readField, writeField } from '@rookscout/core/masters/gameHeader.js';
import { createLabelReader } from '@rookscout/core/masters/labelReader.js';
import { MAX_TABLE_ROWS } from '../GameTable.js';
import { splitBatchGames } from '../parsing/parseBatch.js';
import {
  hasEqualFields,
  hasSameMovesAndDate,
  mayBeSamePlayer,
  NAME_FIELDS,
} from './duplicateRule.js';
import { EVENT_TABLE, LabelRegistry, NAME_TABLE } from './LabelRegistry.js';
import { appendGames } from './segmentUpdates.js';
import { addToSource } from './sourceLists.js';
import { StagedGames } from './StagedGames.js';
import { fetchStoredCandidates } from './storedCandidates.js';

export class GameLoader {
  /**
   * `replacedFlags` marks the games of a source that this load replaces. Those that the load
   * repeats exactly are unmarked, and so keep their ids.
   */
  static async open(update, replacedFlags) {
    const names = await LabelRegistry.open(update.client, NAME_TABLE);
    const events = await LabelRegistry.open(update.client, EVENT_TABLE);
    return new GameLoader({ update, replacedFlags, names, events });
  }

  constructor({ update, replacedFlags, names, events }) {
    this.update = update;
    this.replacedFlags = replacedFlags;
    this.names = names;
    this.events = events;
    this.readLabels = createLabelReader(update.store);
    this.staged = new StagedGames();
    this.membersBySource = new Map();
  }

  async resolveLabels(games, batch) {
    const nameIds = await this.names.resolveIds(batch.names);
    const eventIds = await this.events.resolveIds(batch.events);
    for (const bytes of games) {
      for (const field of NAME_FIELDS) writeField(bytes, field, nameIds[readField(bytes, field)]);
      writeField(bytes, FIELDS.eventId, eventIds[readField(bytes, FIELDS.eventId)]);
    }
  }

  async isDuplicate(bytes, candidate) {
    if (this.replacedFlags?.[candidate.id] === 1) return areBytesEqual(bytes, candidate.bytes);
    if (hasEqualFields(bytes, candidate.bytes, NAME_FIELDS)) return true;
    const { names } = await this.readLabels([{ bytes }, candidate]);
    return NAME_FIELDS.every((field) =>
      mayBeSamePlayer(
        names.get(readField(bytes, field)),
        names.get(readField(candidate.bytes, field)),
      ),
    );
  }

  async findDuplicate(bytes, candidates) {
    for (const candidate of candidates) {
      if (await this.isDuplicate(bytes, candidate)) return candidate;
    }
    return null;
  }

  getMembers(source) {
    if (!this.membersBySource.has(source)) this.membersBySource.set(source, { rows: [], ids: [] });
    return this.membersBySource.get(source);
  }

  /** Returns how many of the batch's games are new. */
  async addBatch(source, batch) {
    const games = splitBatchGames(batch);
    if (this.staged.table.rowCount + games.length > MAX_TABLE_ROWS) await this.flush();
    await this.resolveLabels(games, batch);
    const storedCandidates = await fetchStoredCandidates(this.update, games, batch.fingerprints);
    const members = this.getMembers(source);
    const previousRowCount = this.staged.table.rowCount;

    for (let index = 0; index < games.length; index++) {
      const bytes = games[index];
      const fingerprint = batch.fingerprints[index];
      const candidates = storedCandidates[index]
        .concat(this.staged.findCandidates(bytes, fingerprint))
        .filter((candidate) => hasSameMovesAndDate(bytes, candidate.bytes));
      const duplicate = candidates.length > 0 ? await this.findDuplicate(bytes, candidates) : null;
      if (!duplicate) {
        members.rows.push(this.staged.add(bytes, fingerprint));
      } else if (duplicate.id === undefined) {
        members.rows.push(duplicate.row);
      } else {
        members.ids.push(duplicate.id);
        if (this.replacedFlags) this.replacedFlags[duplicate.id] = 0;
      }
    }
    return this.staged.table.rowCount - previousRowCount;
  }

  async flush() {
    const { table } = this.staged;
    this.staged = new StagedGames();
    await appendGames(this.update, table);
    for (const [source, { rows, ids }] of this.membersBySource) {
      for (const row of rows) ids.push(table.ids.values[row]);
      await addToSource(this.update, source, ids);
    }
    this.membersBySource.clear();
  }
}
