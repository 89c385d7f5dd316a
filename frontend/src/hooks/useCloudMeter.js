import {
  BILLING_UNIT_MS,
  computeBilledMinutes,
  isSessionBilled,
} from '@rookscout/core/engine/cloudBilling.js';
import { useEffect, useState } from 'react';
import { useFormatters } from '../i18n/formatters.js';
import { useObservable } from './useObservable.js';
import { useServices } from './useServices.js';

const TICK_INTERVAL_MS = 1000;

/**
 * The minutes and formatted cost of this device's latest cloud session, or null. Between the
 * server's replies they advance with the device's clock.
 */
export function useCloudMeter() {
  const { formatMoney } = useFormatters();
  const { session, receivedAt } = useObservable(useServices().cloudEngine);
  const isBilled = isSessionBilled(session);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (!isBilled) return undefined;
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isBilled]);

  if (!session) return null;
  const unreportedMs = isBilled ? Math.max(0, now - receivedAt) : 0;
  const elapsedMs = Math.min(
    session.elapsedMs + unreportedMs,
    session.maxMinutes * BILLING_UNIT_MS,
  );
  const billedMinutes = computeBilledMinutes(elapsedMs);
  const cost = formatMoney(billedMinutes * session.ratePerMinuteCents, session.currency);
  return { session, isBilled, elapsedMs, billedMinutes, cost };
}
