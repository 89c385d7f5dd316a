// The entry point of the loader's worker threads. Each export is a task.
import '../../installTextDecoder.js';

export { countKeys } from './indexing/countKeys.js';
export { reducePartition } from './indexing/reducePartition.js';
export { spillRecords } from './indexing/spillRecords.js';
export { parseBatch } from './parsing/parseBatch.js';
