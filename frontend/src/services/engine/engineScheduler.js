// Shares one engine between the screens and background reviews. The engine is the cloud session's
// while that is usable, else the device's. An interrupted search starts again by itself, so callers
// never see a pause or a change of engine.
import { createUciClient } from '@rookscout/core/engine/uciClient.js';

export function createEngineScheduler({ startEngineProcess, cloudEngine }) {
  const engines = {
    local: createUciClient({ startProcess: startEngineProcess }),
    cloud: cloudEngine,
  };
  let jobs = [];
  let currentRun = null;
  let isPaused = false;

  const getSource = () => (cloudEngine.getState().isUsable ? 'cloud' : 'local');

  async function runJob(job, source) {
    const controller = new AbortController();
    currentRun = { job, source, controller };
    const onUpdate = (analysis) => job.onUpdate?.({ ...analysis, source });
    try {
      const { signal } = controller;
      const analysis = await engines[source].search({ ...job.request, signal, onUpdate });
      if (!controller.signal.aborted) job.resolve({ ...analysis, source });
    } catch (error) {
      if (!controller.signal.aborted) job.reject(error);
    }
  }

  function scheduleJobs() {
    const nextJob = isPaused ? undefined : (jobs.findLast((job) => !job.isBackground) ?? jobs[0]);
    const source = getSource();
    if (currentRun?.job === nextJob && currentRun?.source === source) return;
    currentRun?.controller.abort();
    currentRun = null;
    if (nextJob) runJob(nextJob, source);
  }

  /**
   * Like the UCI client's `search`, with `source` in each analysis. Resolves to null once `signal`
   * aborts. An `isBackground` search runs only while no other kind is pending.
   */
  async function search({ signal, onUpdate, isBackground = false, ...request }) {
    if (signal.aborted) return null;
    const job = { request, onUpdate, isBackground };
    const result = new Promise((resolve, reject) => Object.assign(job, { resolve, reject }));
    const removeJob = () => {
      job.resolve(null);
      jobs = jobs.filter((other) => other !== job);
      scheduleJobs();
    };
    signal.addEventListener('abort', removeJob);
    jobs.push(job);
    scheduleJobs();
    try {
      return await result;
    } finally {
      signal.removeEventListener('abort', removeJob);
      removeJob();
    }
  }

  function setPaused(value) {
    isPaused = value;
    scheduleJobs();
  }

  cloudEngine.subscribe(scheduleJobs);
  return { search, getSource, setPaused, configureLocalEngine: engines.local.configure };
}
