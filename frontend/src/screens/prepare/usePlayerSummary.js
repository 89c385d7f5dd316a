import { isClubPlayerId } from '@rookscout/core/players/player.js';
import { useTranslation } from 'react-i18next';
import { useFederationName } from '../../i18n/federationNames.js';
import { joinDetails } from '../../utils/joinDetails.js';

/** Returns a function that gives a player's country and birth year, which tell namesakes apart. */
export function usePlayerSummary() {
  const { t } = useTranslation();
  const getFederationName = useFederationName();
  return function summarizePlayer({ id, federation, birthYear }) {
    if (isClubPlayerId(id)) return t('players.fromMyFiles');
    return joinDetails(
      federation && getFederationName(federation),
      birthYear && t('players.born', { year: birthYear }),
    );
  };
}
