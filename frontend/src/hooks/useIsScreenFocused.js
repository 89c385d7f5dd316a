import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** useIsFocused a frame late, so that a navigation is drawn before either screen renders again. */
export function useIsScreenFocused() {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(navigation.isFocused);
  useFocusEffect(
    useCallback(() => {
      requestAnimationFrame(() => setIsFocused(true));
      return () => requestAnimationFrame(() => setIsFocused(false));
    }, []),
  );
  return isFocused;
}
