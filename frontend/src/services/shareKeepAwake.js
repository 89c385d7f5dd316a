/** Counts the holders of the device's one keep-awake flag, so that the last one releases it. */
export function shareKeepAwake(keepAwake) {
  let holderCount = 0;
  return {
    activate() {
      holderCount += 1;
      if (holderCount === 1) keepAwake.activate();
    },
    deactivate() {
      holderCount -= 1;
      if (holderCount === 0) keepAwake.deactivate();
    },
  };
}
