// Access to the real chess data under CORPUS_DIR, which is not part of the repository.
import path from 'node:path';

export const hasCorpus = Boolean(process.env.CORPUS_DIR);

export function resolveCorpusPath(...segments) {
  return path.resolve(process.env.CORPUS_DIR, ...segments);
}

/** Like `describe`, but reports one skipped test without calling `defineTests` if there is no corpus. */
export function describeWithCorpus(title, defineTests) {
  if (hasCorpus) describe(title, defineTests);
  else test.skip(`${title} (skipped: CORPUS_DIR is not set)`, defineTests);
}
