// Assembles an engine's `info` lines into analyses whose lines belong together.
import { getTurn } from '../chess/fen.js';
import { orientScore } from './score.js';
import { parseInfoLine } from './uciProtocol.js';

export function createEmptyAnalysis(fen) {
  return { fen, depth: 0, nodes: 0, nodesPerSecond: 0, lines: [], isStopped: false };
}

/** `onChange` is called each time the engine has reported exact scores for all `lineCount` lines. */
export function createAnalysisCollector({ fen, lineCount, onChange }) {
  const turn = getTurn(fen);
  let analysis = createEmptyAnalysis(fen);
  let batch = [];

  function addLine(line) {
    const info = parseInfoLine(line);
    if (!info) return;
    analysis = { ...analysis, nodes: info.nodes, nodesPerSecond: info.nodesPerSecond };
    if (info.lineNumber === 1) batch = [];
    // A bound comes from an unfinished iteration: use it only if there is nothing else.
    if (info.isBound && analysis.lines.length > 0) return;
    batch.push(info);
    if (batch.length !== lineCount) return;
    analysis = {
      ...analysis,
      depth: Math.min(...batch.map(({ depth }) => depth)),
      lines: batch.map(({ score, pv }) => ({ ...orientScore(score, turn), pv })),
    };
    onChange();
  }

  return { addLine, getAnalysis: () => analysis };
}
