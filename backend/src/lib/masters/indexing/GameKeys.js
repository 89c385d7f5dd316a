import { NO_MOVE } from '@rookscout/core/board/moves.js';
import { FIELDS, readField } from '@rookscout/core/masters/gameHeader.js';
import { GameReplay, START_BOARD } from '@rookscout/core/masters/GameReplay.js';
import { MAX_PLY_COUNT } from '@rookscout/core/masters/packing/packGame.js';
import { KEY_COUNT, PositionKeys } from '@rookscout/core/masters/PositionKeys.js';

const START_KEYS = new PositionKeys().reset(START_BOARD);

/** The keys of every position of one game: `keys[ply * KEY_COUNT + keyIndex]`. */
export class GameKeys {
  constructor() {
    this.replay = new GameReplay();
    this.positionKeys = new PositionKeys();
    this.keys = new Int32Array((MAX_PLY_COUNT + 1) * KEY_COUNT);
    /** The move played from each position; NO_MOVE from the last. */
    this.moves = new Uint16Array(MAX_PLY_COUNT + 1);
    this.positionCount = 0;
  }

  readGame(bytes) {
    const { replay, positionKeys, keys, moves } = this;
    replay.start(bytes);
    if (readField(bytes, FIELDS.hasStartFen)) positionKeys.reset(replay.board);
    else positionKeys.copyFrom(START_KEYS);

    let ply = 0;
    for (; ; ply++) {
      for (let index = 0; index < KEY_COUNT; index++) {
        keys[ply * KEY_COUNT + index] = positionKeys.values[index];
      }
      moves[ply] = replay.readMove();
      if (moves[ply] === NO_MOVE) break;
      positionKeys.play(replay.board, moves[ply]);
    }
    this.positionCount = ply + 1;
  }

  /** Returns the first ply after `ply` at which the key differs, or `positionCount`. */
  findRunEnd(ply, keyIndex) {
    const { keys, positionCount } = this;
    const key = keys[ply * KEY_COUNT + keyIndex];
    let end = ply + 1;
    while (end < positionCount && keys[end * KEY_COUNT + keyIndex] === key) end++;
    return end;
  }
}
