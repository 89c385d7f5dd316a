// Applies numbered events in order. Events from different server processes can overtake each
// other, so a gap first waits a moment, and causes a refetch only if it stays open.

const GAP_TIMEOUT_MS = 400;
const MAX_GAP_TIMEOUT_MS = 10_000;

/** `getSequence` returns the number of the last applied event, or undefined before any state. */
export function createEventSequencer({ getSequence, refetch }) {
  const pendingEvents = new Map();
  let expectedSequence = 0;
  let refetchCount = 0;
  let gapTimer = null;
  let isStopped = false;

  /** Returns whether the state is up to date afterwards. */
  function applyPendingEvents() {
    while (pendingEvents.has(getSequence() + 1)) pendingEvents.get(getSequence() + 1)();
    const sequence = getSequence();
    for (const pendingSequence of pendingEvents.keys()) {
      if (pendingSequence <= sequence) pendingEvents.delete(pendingSequence);
    }
    return sequence >= expectedSequence;
  }

  async function resynchronize() {
    await refetch();
    checkForGap();
  }

  function handleGapTimeout() {
    gapTimer = null;
    if (applyPendingEvents()) return;
    refetchCount += 1;
    resynchronize();
  }

  function checkForGap() {
    if (isStopped || applyPendingEvents()) {
      clearTimeout(gapTimer);
      gapTimer = null;
      refetchCount = 0;
      return;
    }
    // The jitter spreads the requests of viewers who all see the same gap.
    const timeoutMs = Math.min(GAP_TIMEOUT_MS * 2 ** refetchCount, MAX_GAP_TIMEOUT_MS);
    gapTimer ??= setTimeout(handleGapTimeout, timeoutMs * (1 + Math.random()));
  }

  /** Notes that the server has sent the events up to `sequence`. */
  function expectSequence(sequence) {
    expectedSequence = Math.max(expectedSequence, sequence);
    checkForGap();
  }

  /** `applyEvent` must advance the state's sequence number to `sequence`. */
  function addEvent(sequence, applyEvent) {
    pendingEvents.set(sequence, applyEvent);
    expectSequence(sequence);
  }

  function stop() {
    isStopped = true;
    clearTimeout(gapTimer);
  }

  return { addEvent, expectSequence, resynchronize, stop };
}
