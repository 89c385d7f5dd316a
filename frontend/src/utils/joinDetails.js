/** Joins the parts of a detail line, leaving out the falsy ones. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
