// One library's database, and the transaction in which a user's edit is both
// stored and marked for sync. So after a crash an edit is either absent or on its way.
import { formatAssignments, readState, writeState } from './rows.js';

function createEdit(transaction, sequence, time) {
  return {
    execute: transaction.execute,
    sequence,
    time,

    /** Returns the sync columns of a new row whose fields are `fieldNames`. */
    stampNewRow(fieldNames) {
      const changedAt = JSON.stringify(Object.fromEntries(fieldNames.map((name) => [name, time])));
      return { editSequence: sequence, fieldsUpdatedAt: time, changedAt };
    },

    /** Sets synced `fields`. Their time is after the row's last, whatever this device's clock says. */
    updateFields(table, fields, condition, params) {
      const fieldTime = `MAX(${time}, fieldsUpdatedAt + 1)`;
      const changedPaths = Object.keys(fields).map((name) => `'$.${name}', ${fieldTime}`);
      return transaction.execute(
        `UPDATE ${table} SET ${formatAssignments(fields)}, editSequence = ${sequence}, refusal = NULL,
           changedAt = json_set(changedAt, ${changedPaths.join()}), fieldsUpdatedAt = ${fieldTime}
         WHERE ${condition}`,
        [...Object.values(fields), ...params],
      );
    },

    /** Sets `fields` of games as a new version of their content: their PGN, or their deletion. */
    updateContent(fields, condition, params) {
      return transaction.execute(
        `UPDATE games SET ${formatAssignments(fields)}, editSequence = ${sequence}, refusal = NULL,
           isPgnEdited = 1, updatedAt = MAX(${time}, updatedAt + 1)
         WHERE ${condition}`,
        [...Object.values(fields), ...params],
      );
    },
  };
}

export function createLibraryStore({ database, getTime, notifyListeners }) {
  async function runEdit(callback) {
    const result = await database.transaction(async (transaction) => {
      const { lastEditSequence, clockOffsetMs } = await readState(transaction);
      await writeState(transaction, { lastEditSequence: lastEditSequence + 1 });
      return callback(createEdit(transaction, lastEditSequence + 1, getTime() + clockOffsetMs));
    });
    notifyListeners({ isEdit: true });
    return result;
  }

  return { database, getTime, runEdit, notifyListeners };
}
