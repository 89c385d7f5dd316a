import path from 'node:path';
import { execaNode } from 'execa';

const SCHEDULE_COUNT = 200;
const TIMEOUT_MS = 15 * 60_000;

// Runs the command by which a failed seed is replayed, outside Jest's slower sandbox.
test(
  `three devices converge and lose no edit in ${SCHEDULE_COUNT} seeded schedules with faults`,
  async () => {
    const scriptPath = path.resolve('bench/suites/sync-simulation.js');
    const { stdout } = await execaNode(scriptPath, [SCHEDULE_COUNT]);
    expect(JSON.parse(stdout)).toMatchObject({ passedCount: SCHEDULE_COUNT, failedSeeds: [] });
  },
  TIMEOUT_MS,
);
