// Turns finished games with clocks into the file that LiveChess would have written at any moment.
import { formatMoveNumber, getMainLine } from '@rookscout/core/chess/game.js';
import { formatCommands } from '@rookscout/core/chess/pgnComment.js';

/** A move's time is what its player's clock lost since their previous move, plus the increment. */
export function createTimeline(game, { baseSeconds, incrementSeconds }) {
  const clocks = [baseSeconds, baseSeconds];
  let elapsedSeconds = 0;
  const moves = getMainLine(game).map((node, index) => {
    const side = index % 2;
    const clockSeconds = node.clockSeconds ?? clocks[side];
    elapsedSeconds += Math.max(1, clocks[side] + incrementSeconds - clockSeconds);
    clocks[side] = clockSeconds;
    const [clockCommand] = formatCommands({ ...node, clockSeconds, commands: {} });
    return {
      elapsedSeconds,
      fen: node.fen,
      text: `${formatMoveNumber(node)} ${node.san} {${clockCommand}}`,
    };
  });
  return { headers: game.headers, moves, durationSeconds: elapsedSeconds };
}

export function listMovesAt(timeline, elapsedSeconds) {
  return timeline.moves.filter((move) => move.elapsedSeconds <= elapsedSeconds);
}

function formatGameAt(timeline, elapsedSeconds) {
  const result = elapsedSeconds >= timeline.durationSeconds ? timeline.headers.Result : '*';
  const tags = Object.entries({ ...timeline.headers, Result: result });
  const tagLines = tags.map(([name, value]) => `[${name} ${JSON.stringify(value)}]\n`);
  const moveTexts = listMovesAt(timeline, elapsedSeconds).map((move) => move.text);
  return `${tagLines.join('')}\n${[...moveTexts, result].join(' ')}\n\n`;
}

export function formatFeedAt(timelines, elapsedSeconds) {
  return timelines.map((timeline) => formatGameAt(timeline, elapsedSeconds)).join('');
}
