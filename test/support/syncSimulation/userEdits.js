// What the simulated user does. Each edit of a game writes a unique note. `schedule.expectedNotes`
// holds the notes that were saved and that the user has not since seen and deleted.
import { listNodes } from '@rookscout/core/chess/game.js';
import { addMove, annotateNode, deleteNode } from '@rookscout/core/chess/gameEdits.js';
import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import { listLegalMoves, playUci } from '@rookscout/core/chess/rules.js';
import { parseGame } from '../movetext.js';

export const listNotes = (game) => writePgn(game).match(/note\d+;/g) ?? [];

/** Lists a library's items in an order that does not depend on their random ids. */
export async function readLibrary(library) {
  const loadGames = async (summaries) => {
    const games = await Promise.all(summaries.map(({ id }) => library.getGame(id)));
    return games.sort((left, right) => writePgn(left.game).localeCompare(writePgn(right.game)));
  };
  return {
    folders: await library.listFolders(),
    files: await library.listFiles(),
    games: await loadGames(await library.listGames({})),
    conflicts: await loadGames(await library.listConflicts()),
  };
}

function forgetNotes(schedule, notes) {
  for (const note of notes) schedule.expectedNotes.delete(note);
}

async function addNote({ schedule, library }, { id, game, version }) {
  const comment = `note${schedule.nextName()};`;
  const node = schedule.pickItem(listNodes(game));
  const move = schedule.pickItem(listLegalMoves(node.fen).slice(0, 3));
  const added = move
    ? addMove(game, node.id, playUci(node.fen, move.uci))
    : { game, nodeId: node.id };
  const previousComment = listNodes(added.game).find((other) => other.id === added.nodeId).comment;
  const edited = annotateNode(added.game, added.nodeId, { comment: previousComment + comment });
  await library.saveGame({ id, game: edited, version });
  schedule.expectedNotes.add(comment);
}

async function deleteSelection({ schedule, library, device, games }, selection) {
  const deletion = await library.deleteItems(selection);
  device.stepsUntilKill = Infinity;
  if (schedule.nextRandom() < 0.25) return library.undoDeletion(deletion);
  const remainingIds = await library.listGameIds({});
  const deletedGames = games.filter(({ id }) => !remainingIds.includes(id));
  return forgetNotes(
    schedule,
    deletedGames.flatMap(({ game }) => listNotes(game)),
  );
}

async function importNotes({ schedule, library }, target) {
  const notes = [1, 2, 3].map(() => `note${schedule.nextName()};`);
  const preview = await library.previewImport(notes.map((note) => `1. e4 {${note}} *`).join('\n'));
  await library.importGames(preview, target);
  for (const note of notes) schedule.expectedNotes.add(note);
}

const pickFolderId = ({ schedule, folders }) => schedule.pickItem([...folders, null])?.id ?? null;

// Each entry is a weight, the list from which the edit takes its item, and the edit.
const EDITS = [
  [8, 'games', addNote],
  [1, 'files', (context, { id }) => importNotes(context, { fileId: id })],
  [1, null, (context) => importNotes(context, { name: context.schedule.nextName() })],
  [
    3,
    'files',
    async ({ schedule, library }, file) => {
      const note = `note${schedule.nextName()};`;
      await library.createGame({ fileId: file.id, game: parseGame(`1. e4 {${note}} *`) });
      schedule.expectedNotes.add(note);
    },
  ],
  [
    1,
    'games',
    async ({ schedule, library }, { id, game, version }) => {
      const edited = deleteNode(game, schedule.pickItem(listNodes(game)).id);
      await library.saveGame({ id, game: edited, version });
      forgetNotes(
        schedule,
        listNotes(game).filter((note) => !listNotes(edited).includes(note)),
      );
    },
  ],
  // A board that stays open while sync changes its game, and is edited later.
  [
    2,
    'games',
    async (context, record) => {
      const { openGame } = context.device;
      context.device.openGame = record;
      if (openGame) await addNote(context, openGame);
    },
  ],
  [
    1,
    'games',
    ({ schedule, library }, { id }) => library.saveReview(id, { name: schedule.nextName() }),
  ],
  [
    1,
    'games',
    ({ schedule, library, files }, { id }) =>
      files.length > 0 && library.moveGames([id], schedule.pickItem(files).id),
  ],
  [1, 'games', (context, { id }) => deleteSelection(context, { gameIds: [id] })],
  [1, 'files', (context, { id }) => deleteSelection(context, { fileIds: [id] })],
  [1, 'folders', (context, { id }) => deleteSelection(context, { folderIds: [id] })],
  [
    1,
    'files',
    ({ schedule, library }, { id }) => library.updateFile(id, { name: schedule.nextName() }),
  ],
  [
    1,
    'files',
    (context, { id }) => context.library.updateFile(id, { folderId: pickFolderId(context) }),
  ],
  [
    3,
    'folders',
    (context, { id }) => context.library.updateFolder(id, { parentId: pickFolderId(context) }),
  ],
  [
    1,
    null,
    (context) =>
      context.library.createFolder({
        name: context.schedule.nextName(),
        parentId: pickFolderId(context),
      }),
  ],
  [
    1,
    null,
    (context) =>
      context.library.createFile({
        name: context.schedule.nextName(),
        folderId: pickFolderId(context),
      }),
  ],
  [4, 'conflicts', ({ library }, { id }) => library.mergeConflict(id)],
  [
    1,
    'conflicts',
    async ({ schedule, library }, { id, game }) => {
      await library.discardConflict(id);
      forgetNotes(schedule, listNotes(game));
    },
  ],
];

export async function editRandomly(schedule, device) {
  const { library, stepsUntilKill } = device;
  device.stepsUntilKill = Infinity;
  const context = { schedule, device, library, ...(await readLibrary(library)) };
  device.stepsUntilKill = stepsUntilKill;

  const choices = EDITS.filter(([, listName]) => !listName || context[listName].length > 0);
  const [, listName, applyEdit] = schedule.pickItem(
    choices.flatMap((edit) => Array(edit[0]).fill(edit)),
  );
  try {
    await applyEdit(context, listName && schedule.pickItem(context[listName]));
  } catch (error) {
    if (error.code !== 'folder_cycle') throw error;
  }
}
