import { formatScore, getLeadingColor } from '@rookscout/core/engine/score.js';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme/AppearanceContext.js';
import { SPACING } from '../../theme/metrics.js';
import Typography from '../Typography.js';

/** A score on the colour of the side that leads. */
export default function ScoreBadge({ score }) {
  const styles = useStyles(createStyles);
  const isBlackLeading = getLeadingColor(score) === 'black';
  return (
    <View style={[styles.badge, isBlackLeading && styles.black]}>
      <Typography
        isLtr
        variant="detail"
        weight={700}
        align="center"
        color={isBlackLeading ? 'whiteSide' : 'blackSide'}
      >
        {formatScore(score)}
      </Typography>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    badge: {
      minWidth: 52,
      paddingHorizontal: SPACING.tight,
      paddingVertical: 1,
      borderWidth: 1,
      borderColor: colors.drawSide,
      borderRadius: 6,
      backgroundColor: colors.whiteSide,
    },
    black: { borderColor: colors.muted, backgroundColor: colors.blackSide },
  });
