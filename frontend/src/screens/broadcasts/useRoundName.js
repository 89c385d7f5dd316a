import { useTranslation } from 'react-i18next';

const NUMBERED_ROUND_PATTERN = /^Round (\d+)$/;

/** Returns a function that translates a round named "Round 3", and leaves other names as they are. */
export function useRoundName() {
  const { t } = useTranslation();
  return (name) => {
    const match = NUMBERED_ROUND_PATTERN.exec(name);
    return match ? t('broadcasts.roundNumber', { number: match[1] }) : name;
  };
}
