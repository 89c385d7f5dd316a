const STANDARD_PATTERN = /^(|standard|normal|regular|classical|chess|fromposition|odds(chess)?)$/;
const CHESS960_PATTERN = /^((chess)?960|fischerr?andom(chess)?|frc|freestyle(chess)?|wildfr)$/;

/** Reads a PGN Variant tag. Returns null for a variant with other rules. */
export function parseVariantTag(value = '') {
  const name = value.toLowerCase().replace(/[\s\-_/?]/g, '');
  if (STANDARD_PATTERN.test(name)) return 'standard';
  return CHESS960_PATTERN.test(name) ? 'chess960' : null;
}
