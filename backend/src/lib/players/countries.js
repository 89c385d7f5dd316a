import { LOCALES } from '@rookscout/core/contracts/accounts.js';
import { isFederation, listCountryFederations } from '@rookscout/core/players/federations.js';
import countries from 'i18n-iso-countries';

const FEDERATIONS_BY_NAME = new Map([
  ['ENGLAND', 'ENG'],
  ['SCOTLAND', 'SCO'],
  ['WALES', 'WLS'],
  ['CHINESE TAIPEI', 'TPE'],
  ['FIDE', 'FID'],
]);

/** Lists the federations that `country` stands for: an ISO code, else a FIDE code, else a name. */
export function resolveFederations(country) {
  const code = country.toUpperCase();
  if (countries.isValid(code)) return listCountryFederations(countries.toAlpha3(code));
  if (isFederation(code)) return [code];
  if (FEDERATIONS_BY_NAME.has(code)) return [FEDERATIONS_BY_NAME.get(code)];
  const isoCodes = LOCALES.map((locale) => countries.getAlpha3Code(country, locale));
  return listCountryFederations(isoCodes.find(Boolean));
}
