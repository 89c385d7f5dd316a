import { useFormatters } from '../../i18n/formatters.js';

/** Returns a function of a tie-break's `name` and `value`. A direct encounter of 0 did not apply. */
export function useTieBreakFormatter() {
  const { formatUngroupedNumber } = useFormatters();
  return (name, value) =>
    name === 'direct_encounter' && value === 0 ? '–' : formatUngroupedNumber(value);
}
