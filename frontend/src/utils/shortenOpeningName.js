/** 'Sicilian Defense: Najdorf Variation, English Attack' → 'Sicilian: Najdorf, English Attack' */
export function shortenOpeningName(name) {
  return name.includes(':') ? name.replace(/ Defense(?=:)| Variation\b/g, '') : name;
}
