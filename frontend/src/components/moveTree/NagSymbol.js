import { findNagDefinition, getNagSymbol } from '@rookscout/core/chess/nags.js';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '../../theme/AppearanceContext.js';
import { useTextScale } from '../../theme/TextScaleContext.js';
import { TEXT_VARIANTS } from '../../theme/typography.js';
import Typography from '../Typography.js';

const CIRCLE = 'M2 8a6 6 0 1 0 12 0a6 6 0 1 0-12 0';

// Strokes on a 16-unit grid, for the symbols that phone fonts may lack.
const PATHS_BY_NAME = {
  onlyMove: 'M3 3.5h10v10H3z',
  whiteBetter: 'M8 2v8M3.5 6h9M3.5 13.5h9',
  blackBetter: 'M3.5 2.5h9M8 6v8M3.5 10h9',
  whiteSlightlyBetter: 'M8 1.5v6.5M3.5 4.75h9M3.5 11h9M3.5 14.5h9',
  blackSlightlyBetter: 'M3.5 1.5h9M3.5 5h9M8 8v6.5M3.5 11.25h9',
  unclear: 'M8 8.5C5 3 1 5.5 1 8.5S5 14 8 8.5S15 5.5 15 8.5S11 14 8 8.5',
  compensation: 'M8 4.5C5 0 2 2 2 4.5S5 9 8 4.5S14 2 14 4.5S11 9 8 4.5M2 11h12M2 14.5h12',
  zugzwang: `${CIRCLE}M7.25 8a.75 .75 0 1 0 1.5 0a.75 .75 0 1 0-1.5 0`,
  timeTrouble: `${CIRCLE}M8 2v12M2 8h12`,
  development: 'M13.5 9A5.5 5.5 0 1 1 12 4.5M12.5 1.5V5H9',
  initiative: 'M8 14V2.5M4 6.5l4-4l4 4',
  attack: 'M2 8.5h11.5M9.5 4.5l4 4l-4 4',
  counterplay: 'M14 5H2.5M5 2.5L2.5 5L5 7.5M2 11.5h11.5M11 9l2.5 2.5L11 14',
  withIdea: 'M8 2.5l6 11H2z',
  betterIs: 'M1.5 12.5a6.5 7.5 0 0 1 13 0z',
};

/** An annotation symbol, sized as text of the type scale's `variant`. */
export default function NagSymbol({ nag, variant, color }) {
  const { colors } = useAppearance();
  const { fontScale } = useTextScale();
  const pathData = PATHS_BY_NAME[findNagDefinition(nag)?.name];
  if (pathData === undefined) {
    return (
      <Typography isLtr variant={variant} weight={700} color={color}>
        {getNagSymbol(nag)}
      </Typography>
    );
  }
  const size = TEXT_VARIANTS[variant].fontSize * fontScale;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 16 16" style={styles.symbol}>
      <Path
        d={pathData}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  symbol: { marginHorizontal: 1 },
});
