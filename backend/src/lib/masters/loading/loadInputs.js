import { AppError } from '@rookscout/core/contracts/errors.js';
import { splitIntoBatches } from '../parsing/pgnBatches.js';
import { GameLoader } from './GameLoader.js';
import { removeGames } from './segmentUpdates.js';
import { detachSource } from './sourceLists.js';

const MAX_EXAMPLES_PER_PROBLEM = 10;

async function* listParseTasks(inputs, speed, inputTotals) {
  for await (const { source, name, stream } of inputs) {
    const index = inputTotals.push({ name, gameCount: 0 }) - 1;
    let isFirstBatch = true;
    try {
      for await (const pgnBytes of splitIntoBatches(stream)) {
        yield { pgnBytes, speed, input: { source, name, index, isFirstBatch } };
        isFirstBatch = false;
      }
    } catch (error) {
      if (error instanceof AppError) throw error;
      throw new AppError('invalid_request', `Cannot read ${name}: ${error.message}`);
    }
  }
}

function recordSkippedGames(report, { skipped, input }, precedingGameCount) {
  for (const { gameNumber, code, text } of skipped) {
    report.skipped++;
    const problem = (report.problems[code] ??= { count: 0, examples: [] });
    if (++problem.count > MAX_EXAMPLES_PER_PROBLEM) continue;
    problem.examples.push({
      fileName: input.name,
      gameNumber: precedingGameCount + gameNumber,
      text,
    });
  }
}

/**
 * Loads `inputs`, an async iterable of `{ source, name, stream }`. The games of `replacedSource`
 * that the inputs do not repeat are removed.
 */
export async function loadInputs(update, inputs, { speed, replacedSource }) {
  const replacedFlags = replacedSource ? await detachSource(update, replacedSource) : null;
  const loader = await GameLoader.open(update, replacedFlags);
  const report = { added: 0, removed: 0, duplicates: 0, skipped: 0, problems: {} };

  const inputTotals = [];
  let precedingGameCount = 0;
  for await (const batch of update.workers.mapInOrder(
    'parseBatch',
    listParseTasks(inputs, speed, inputTotals),
  )) {
    if (batch.input.isFirstBatch) precedingGameCount = 0;
    recordSkippedGames(report, batch, precedingGameCount);
    precedingGameCount += batch.fingerprints.length + batch.skipped.length;
    inputTotals[batch.input.index].gameCount += batch.fingerprints.length;

    const addedCount = await loader.addBatch(batch.input.source, batch);
    report.added += addedCount;
    report.duplicates += batch.fingerprints.length - addedCount;
  }

  if (replacedFlags) report.removed = await removeGames(update, replacedFlags);
  await loader.flush();
  const emptyInputs = inputTotals.filter(({ gameCount }) => gameCount === 0);
  return { ...report, emptyInputNames: emptyInputs.map(({ name }) => name) };
}
