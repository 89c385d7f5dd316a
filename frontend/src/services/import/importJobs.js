// The imports in progress. One whose screen is closed while it runs goes on in the background, and is
// listed there until the user opens or dismisses it.
import { createEmitter } from '../createEmitter.js';
import { createObservable } from '../createObservable.js';
import { createImportJob, isImportRunning } from './importJob.js';

export function createImportJobs(services) {
  const jobsById = new Map();
  // Each entry is `{ job, library, unsubscribe }`. Only the account of `library` sees it.
  const background = createObservable({ entries: [] });
  const outcomes = createEmitter();

  function createJob({ text = '', fileId, folderId } = {}) {
    const job = createImportJob(services, { fileId, folderId });
    jobsById.set(job.id, job);
    job.setText(text);
    return job;
  }

  /** Also takes back a released job, when its screen is retried after a crash. */
  function moveToForeground(job) {
    jobsById.set(job.id, job);
    const { entries } = background.getState();
    entries.find((entry) => entry.job === job)?.unsubscribe();
    background.updateState({ entries: entries.filter((entry) => entry.job !== job) });
  }

  function moveToBackground(job) {
    const library = services.libraries.getLibrary();
    const unsubscribe = job.subscribe((state) => {
      if (!isImportRunning(state) && library === services.libraries.getLibrary()) {
        outcomes.emit(job);
      }
    });
    const { entries } = background.getState();
    background.updateState({ entries: [...entries, { job, library, unsubscribe }] });
  }

  function dismissJob(job) {
    moveToForeground(job);
    jobsById.delete(job.id);
    if (isImportRunning(job.getState())) job.cancelPhase();
  }

  /** Called when the job's screen closes. Typed text is read after each key, unasked, so it ends. */
  function releaseJob(job) {
    const state = job.getState();
    const isTyping = state.phase === 'reading' && state.source.kind === 'typed';
    if (isImportRunning(state) && !isTyping) moveToBackground(job);
    else jobsById.delete(job.id);
  }

  return {
    background,
    createJob,
    findJob: (id) => jobsById.get(id),
    moveToForeground,
    releaseJob,
    dismissJob,
    /** `listener(job)` is called when a background job has its preview, its report or an error. */
    subscribeToOutcomes: outcomes.subscribe,
  };
}
