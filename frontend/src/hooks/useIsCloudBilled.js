import { isSessionBilled } from '@rookscout/core/engine/cloudBilling.js';
import { useObservable } from './useObservable.js';
import { useServices } from './useServices.js';

/** Unlike useCloudMeter, this does not render again every second. */
export function useIsCloudBilled() {
  return useObservable(useServices().cloudEngine, ({ session }) => isSessionBilled(session));
}
