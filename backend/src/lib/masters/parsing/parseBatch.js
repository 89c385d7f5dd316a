import { PgnTokenizer } from '@rookscout/core/chess/pgnTokenizer.js';
import { ByteWriter } from '@rookscout/core/masters/bytes.js';
import { FIELDS, readField, writeField } from '@rookscout/core/masters/gameHeader.js';
import { HeaderEncoder } from '@rookscout/core/masters/packing/HeaderEncoder.js';
import { packGame } from '@rookscout/core/masters/packing/packGame.js';
import { ensureString } from 'ensure-string';
import { computeLooseFingerprint } from '../fingerprints.js';
import { loadEcoClassifier } from './ecoClassifier.js';

export function splitBatchGames({ bytes, offsets }) {
  return Array.from({ length: offsets.length - 1 }, (_, index) =>
    bytes.subarray(offsets[index], offsets[index + 1]),
  );
}

async function fillMissingEcoCodes(games) {
  const unclassified = games.filter(
    (bytes) => readField(bytes, FIELDS.eco) === 0 && !readField(bytes, FIELDS.hasStartFen),
  );
  if (unclassified.length === 0) return;
  const classifyEco = await loadEcoClassifier();
  for (const bytes of unclassified) writeField(bytes, FIELDS.eco, classifyEco(bytes));
}

/** The worker task that packs the games of some PGN bytes. `input` is passed through. */
export async function parseBatch({ pgnBytes, speed, input }) {
  const tokenizer = new PgnTokenizer(ensureString(pgnBytes));
  const headers = new HeaderEncoder(speed);
  const writer = new ByteWriter();
  const offsets = [0];
  const skipped = [];

  for (let gameNumber = 1; tokenizer.nextGame(); gameNumber++) {
    const { problem } = packGame(writer, tokenizer, headers);
    if (problem) skipped.push({ gameNumber, code: problem.code, text: problem.text });
    else offsets.push(writer.length);
  }

  const packed = { bytes: writer.toBytes().slice(), offsets: Uint32Array.from(offsets) };
  const games = splitBatchGames(packed);
  await fillMissingEcoCodes(games);
  const fingerprints = Int32Array.from(games.map(computeLooseFingerprint));
  const labels = { names: headers.names.labels, events: headers.events.labels };
  return { ...packed, ...labels, fingerprints, skipped, input };
}
