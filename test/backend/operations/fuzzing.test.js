// A short, seeded run of each fuzz target. `npm run bench -- fuzz` runs them for longer.
import fc from 'fast-check';
import { BINARY_TARGETS } from '../../support/fuzzing/binaryTargets.js';
import { buildMasterTables } from '../../support/fuzzing/memoryMasterStore.js';
import { TEXT_TARGETS } from '../../support/fuzzing/textTargets.js';

let tables;

beforeAll(async () => {
  tables = await buildMasterTables();
});

function assertTarget({ inputs, check, examples = [] }) {
  const property = fc.asyncProperty(inputs, async (input) => check(input));
  return fc.assert(property, { seed: 1, numRuns: 200, examples: examples.map((input) => [input]) });
}

test.each(TEXT_TARGETS)('mutated $name', assertTarget);

test.each(BINARY_TARGETS)('corrupt bytes in $name are read or refused clearly', async (target) => {
  await assertTarget(await target.create(tables));
});
