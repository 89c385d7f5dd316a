import { useTranslation } from 'react-i18next';
import { describeOutcome, formatStrength } from '../../components/broadcasts/boardState.js';
import LiveBadge from '../../components/broadcasts/LiveBadge.js';
import ColorDisc from '../../components/ColorDisc.js';
import ListRow from '../../components/ListRow.js';
import Typography from '../../components/Typography.js';
import { useTextScale } from '../../theme/TextScaleContext.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { useRoundName } from './useRoundName.js';

export default function PlayerGameRow({ game, isRoundLive, onPress }) {
  const { t } = useTranslation();
  const { hasVeryLargeText } = useTextScale();
  const formatRoundName = useRoundName();
  const { color, opponent, roundName, result } = game;
  const outcome = describeOutcome(result, color);
  const trailing = outcome ? (
    <Typography variant="heading" color={outcome.colorRole}>
      {outcome.symbol}
    </Typography>
  ) : (
    isRoundLive && <LiveBadge />
  );
  return (
    <ListRow
      testID="event-game"
      leading={<ColorDisc color={color} />}
      label={opponent.name}
      detail={joinDetails(
        formatRoundName(roundName),
        t(`broadcasts.playedAs.${color}`),
        formatStrength(opponent),
        opponent.team,
      )}
      trailing={trailing}
      hasChevron={!hasVeryLargeText}
      onPress={onPress}
    />
  );
}
