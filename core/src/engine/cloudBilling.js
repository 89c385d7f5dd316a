// The cloud engine's billing rule, shared by the server's records and the app's live counter.
export const BILLING_UNIT_MS = 60_000;
export const BILLED_STATES = ['starting', 'running'];

export function isSessionBilled(session) {
  return BILLED_STATES.includes(session?.state);
}

export function computeBilledMinutes(elapsedMs) {
  return Math.ceil(elapsedMs / BILLING_UNIT_MS);
}
