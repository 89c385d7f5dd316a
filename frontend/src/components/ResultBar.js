import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n/formatters.js';
import { useAppearance, useStyles } from '../theme/AppearanceContext.js';
import DirectionView from './DirectionView.js';
import Typography from './Typography.js';

/** White's wins, draws and Black's wins as whole percentages that total 100. */
export default memo(function ResultBar({ white, draw, black }) {
  const { colors } = useAppearance();
  const { formatPercent } = useFormatters();
  const styles = useStyles(createStyles);
  const segments = [
    { percent: white, background: 'whiteSide', text: 'blackSide' },
    { percent: draw, background: 'drawSide', text: 'blackSide' },
    { percent: black, background: 'blackSide', text: 'whiteSide' },
  ].filter((segment) => segment.percent > 0);
  return (
    <DirectionView testID="result-bar" style={styles.bar}>
      {segments.map(({ percent, background, text }) => (
        <View
          key={background}
          style={[styles.segment, { flexGrow: percent, backgroundColor: colors[background] }]}
        >
          <Typography
            variant="caption"
            color={text}
            align="center"
            maxFontSizeMultiplier={1.2}
            isLtr
          >
            {formatPercent(percent / 100)}
          </Typography>
        </View>
      ))}
    </DirectionView>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flex: 1,
      minHeight: 20,
      flexDirection: 'row',
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.muted,
      borderRadius: 6,
    },
    segment: { flexBasis: 0, minWidth: 29, justifyContent: 'center' },
  });
