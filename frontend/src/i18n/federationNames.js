import { getFederationCountry } from '@rookscout/core/players/federations.js';
import countries from 'i18n-iso-countries/index.js';
import ar from 'i18n-iso-countries/langs/ar.json';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import ru from 'i18n-iso-countries/langs/ru.json';
import zh from 'i18n-iso-countries/langs/zh.json';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** These federations are no ISO country, or the ISO list has only a long official name. */
const SELF_NAMED_FEDERATIONS = ['ENG', 'SCO', 'WLS', 'TPE', 'FID', 'NON', 'CHN'];

for (const localeData of [ar, de, en, es, fr, ru, zh]) countries.registerLocale(localeData);

/** Returns a function that names a FIDE federation code in the interface language. */
export function useFederationName() {
  const { t, i18n } = useTranslation();
  return useCallback(
    (federation) => {
      if (SELF_NAMED_FEDERATIONS.includes(federation)) return t(`federations.${federation}`);
      const country = getFederationCountry(federation);
      return (
        (country && countries.getName(country, i18n.language, { select: 'alias' })) ?? federation
      );
    },
    [t, i18n.language],
  );
}
