import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** Like useIsFocused, for a heavy screen: it renders again only after the next one has been drawn. */
export const useDeferredFocus = () => {
  const [focused, setFocused] = useState(useNavigation().isFocused);
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setFocused(true));
      return () => startTransition(() => setFocused(false));
    }, []),
  );
  return focused;
};
