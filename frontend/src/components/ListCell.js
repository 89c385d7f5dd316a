import { useFlashListContext } from '@shopify/flash-list';
import { View } from 'react-native';

/** A FlashList's cell, positioned from the leading edge so that columns mirror in Arabic. */
export default function ListCell({ index, style: { left, ...style }, onLayout, ...viewProps }) {
  const list = useFlashListContext();

  // A deferred render drops rows' layouts before it unmounts them, and FlashList would then throw.
  function handleLayout(event) {
    if (list.getRef()?.getLayout(index)) onLayout(event);
  }

  return <View {...viewProps} onLayout={handleLayout} style={{ ...style, start: left }} />;
}
