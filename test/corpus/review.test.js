import { readdirSync, readFileSync } from 'node:fs';
import { getMainLine } from '@rookscout/core/chess/game.js';
import { readPgnGame } from '@rookscout/core/chess/pgnReader.js';
import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import { annotateGame } from '@rookscout/core/engine/review/annotateGame.js';
import { createReview } from '@rookscout/core/engine/review/reviewRecord.js';
import { getBetterLine, listMistakes } from '@rookscout/core/engine/review/reviewSummary.js';
import { runReview } from '@rookscout/core/engine/review/runReview.js';
import { createUciClient } from '@rookscout/core/engine/uciClient.js';
import { createDevEngineTransport } from '../../dev/serverEngine.js';
import { describeWithCorpus, resolveCorpusPath } from '../support/corpus.js';

describeWithCorpus('a real engine reviews the first game of each PGN sample', () => {
  const engine = createUciClient({ startProcess: createDevEngineTransport() });
  const evaluatePosition = async ({ position }) =>
    (await engine.search({ position, depth: 2 })).lines[0];
  const samples = readdirSync(resolveCorpusPath('pgn-samples'), { recursive: true })
    .filter((name) => name.endsWith('.pgn'))
    .map((name) => [
      name,
      readPgnGame(readFileSync(resolveCorpusPath('pgn-samples', name), 'utf8')).game,
    ])
    .filter(([, game]) => game && getMainLine(game).length > 0);
  afterAll(() => engine.terminate());

  test.each(samples)('%s gets better lines that are legal and survive export', async (_, game) => {
    const review = await runReview({ game, review: createReview(game), evaluatePosition });
    const illegalLines = listMistakes(game, review).filter(
      (mistake) => getBetterLine(mistake, game.variant).length < mistake.before.pv.length,
    );
    expect(illegalLines).toEqual([]);
    expect(readPgnGame(writePgn(annotateGame(game, review))).problem).toBeNull();
  });
});
