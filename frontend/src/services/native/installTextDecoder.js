// PGN files come in legacy encodings, which Hermes cannot be relied on to decode.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

globalThis.TextDecoder = TextDecoder;
