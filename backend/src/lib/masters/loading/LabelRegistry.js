// Gives database ids to the names or the events of a load. The caller holds the update lock, so
// new ids are simply the next free ones.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { FIELDS } from '@rookscout/core/masters/gameHeader.js';
import { joinLabel, splitLabel } from '@rookscout/core/masters/packing/HeaderEncoder.js';
import { buildEventSearchText } from '@rookscout/core/masters/search/eventSearchText.js';

const MAX_LABEL_ID = FIELDS.eventId.maxValue;

export const NAME_TABLE = {
  tableName: 'master_names',
  qualifierColumn: 'fide_id',
  toRow: (name, fideId) => ({ name, fide_id: fideId || null, game_count: 0 }),
};
export const EVENT_TABLE = {
  tableName: 'master_events',
  qualifierColumn: 'site',
  toRow: (name, site) => ({ name, site, search_text: buildEventSearchText(name, site) }),
};

export class LabelRegistry {
  static async open(client, table) {
    const { rows } = await client.query(
      `SELECT coalesce(max(id), 0) AS id FROM ${table.tableName}`,
    );
    return new LabelRegistry(client, table, rows[0].id);
  }

  constructor(client, table, lastId) {
    this.client = client;
    this.table = table;
    this.hasEarlierLabels = lastId > 0;
    this.lastId = lastId;
    this.idByLabel = new Map();
  }

  async fetchStoredLabels(labels) {
    const { tableName, qualifierColumn } = this.table;
    const { rows } = await this.client.query(
      `SELECT id, name, ${qualifierColumn} AS qualifier FROM ${tableName} WHERE name = ANY($1)`,
      [labels.map((label) => splitLabel(label)[0])],
    );
    for (const { id, name, qualifier } of rows) this.idByLabel.set(joinLabel(name, qualifier), id);
  }

  async insertLabels(labels) {
    const { tableName, toRow } = this.table;
    if (this.lastId + labels.length > MAX_LABEL_ID) {
      throw new AppError('payload_too_large', `${tableName} is limited to ${MAX_LABEL_ID} rows`);
    }
    for (const label of labels) this.idByLabel.set(label, ++this.lastId);
    const rows = labels.map((label) => ({
      id: this.idByLabel.get(label),
      ...toRow(...splitLabel(label)),
    }));
    await this.client.query(
      `INSERT INTO ${tableName} SELECT * FROM json_populate_recordset(NULL::${tableName}, $1)`,
      [JSON.stringify(rows)],
    );
  }

  /** Returns the id of each label, inserting those that are new. */
  async resolveIds(labels) {
    const isUnknown = (label) => !this.idByLabel.has(label);
    const unknownLabels = [...new Set(labels.filter(isUnknown))];
    if (unknownLabels.length > 0 && this.hasEarlierLabels) {
      await this.fetchStoredLabels(unknownLabels);
    }
    const newLabels = unknownLabels.filter(isUnknown);
    if (newLabels.length > 0) await this.insertLabels(newLabels);
    return labels.map((label) => this.idByLabel.get(label));
  }
}
