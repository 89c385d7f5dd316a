// Under half of a frame at 60 Hz, which leaves the rest to a drag on the board.
const WORK_SLICE_MS = 6;

/**
 * Returns a function to await between the steps of a long computation. Once in each slice of work it
 * calls `onYield` with its argument and lets the app handle touches and redraw.
 */
export function createWorkSlicer(onYield) {
  let sliceStart = Date.now();
  return async function yieldIfBusy(progress) {
    if (Date.now() - sliceStart < WORK_SLICE_MS) return;
    onYield?.(progress);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = Date.now();
  };
}
