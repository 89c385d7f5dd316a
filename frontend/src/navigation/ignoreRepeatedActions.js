// While JavaScript is busy, both taps of a double tap reach the same button, before the transition
// can cover it. The second would open the next screen again, or go back a second time.

/** `source` is the key of the route that dispatched the action, if a screen did. */
function isRepeatedAction({ routes }, { type, payload, source }) {
  if (source === undefined) return false;
  if (type === 'GO_BACK') return !routes.some(({ key }) => key === source);
  const topRoute = routes.at(-1);
  return type === 'PUSH' && topRoute.name === payload.name && topRoute.key !== source;
}

/** Overrides for a stack navigator's `router`. */
export function ignoreRepeatedActions(router) {
  return {
    getStateForAction: (state, action, options) =>
      isRepeatedAction(state, action) ? state : router.getStateForAction(state, action, options),
  };
}
