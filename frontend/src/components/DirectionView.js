import { View } from 'react-native';

/** Sets the layout direction of its children. The default keeps boards and bars unmirrored. */
export default function DirectionView({ direction = 'ltr', style, ...viewProps }) {
  return <View {...viewProps} dir={direction} style={[style, { direction }]} />;
}
