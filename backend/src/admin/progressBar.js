import { Presets, SingleBar } from 'cli-progress';
import { createReadProgress } from '../lib/files/inputStreams.js';

const LOG_INTERVAL_MS = 5000;

/**
 * Runs `operation(onProgress)` with a progress bar on standard error, which restarts at each new
 * stage of `onProgress({ stage, completed, total })`. Without a terminal it prints lines instead.
 */
export async function withProgressBar(operation) {
  const format = '{stage} {bar} {percentage}% · {duration_formatted}';
  const options = { format, noTTYOutput: true, notTTYSchedule: LOG_INTERVAL_MS };
  const bar = new SingleBar(options, Presets.shades_classic);
  let currentStage = null;

  function onProgress({ stage, completed, total }) {
    if (stage !== currentStage) {
      bar.stop();
      bar.start(total, completed, { stage: stage.padEnd(20) });
      currentStage = stage;
    }
    bar.update(completed);
  }

  try {
    return await operation(onProgress);
  } finally {
    bar.stop();
  }
}

/** Runs `operation(onBytesRead)` with a progress bar over the total size of `filePaths`. */
export function withFileProgressBar(stage, filePaths, operation) {
  return withProgressBar(async (onProgress) =>
    operation(await createReadProgress(filePaths, stage, onProgress)),
  );
}
