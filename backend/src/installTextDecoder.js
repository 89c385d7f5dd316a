// Entry points import this first: Node 20's own TextDecoder decodes Windows-1252 as Latin-1.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

globalThis.TextDecoder = TextDecoder;
