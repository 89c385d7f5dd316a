// The games and names that the tour shows.
import { readFileSync } from 'node:fs';

const readSample = (name) =>
  readFileSync(new URL(`../../../dev/sample/${name}`, import.meta.url), 'utf8');

export const SAMPLE_PLAYERS = JSON.parse(readSample('players.json'));

export const SAMPLE_GAMES = readSample('games.pgn').split(/(?=\[Event )/, 24);

export const ANNOTATED_GAME = `[Event "Nordhavn Club Championship"]
[Date "2025.03.14"]
[White "Zhuravlinsky, Matvei"]
[Black "Olabarrieta Ruiz, Iñigo"]
[WhiteElo "2169"]
[BlackElo "2090"]

1. e4 e5 2. Nf3 d6 {Philidor's Defence: solid, but passive.} (2... Nc6 3. Bb5 a6 (3... Nf6 4. O-O
Nxe4 $10) 4. Ba4 $14) 3. Bc4 Bg4 $6 4. Nc3 g6 5. Nxe5 $1 Bxd1 6. Bxf7+ Ke7 7. Nd5# 1-0`;

export const GAME_WITH_ILLEGAL_MOVE = `[White "Adler, Anna"]
[Black "Brandt, Boris"]

1. d4 d5 2. c4 e6 3. Nc3 Nf6 4. Bb5 Be7 5. e3 O-O *`;
