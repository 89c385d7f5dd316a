import { View } from 'react-native';
import { useAppearance } from '../theme/AppearanceContext.js';

/** Sets the layout direction of its children. The default keeps boards and bars unmirrored. */
export default function DirectionView({ direction = 'ltr', style, ...viewProps }) {
  // In a browser, a view with `dir` renders all its descendants again whenever it renders.
  const dir = useAppearance().direction === 'rtl' ? direction : undefined;
  return <View {...viewProps} dir={dir} style={[style, { direction }]} />;
}
