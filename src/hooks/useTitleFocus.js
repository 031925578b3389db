import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** A browser does not know that the page changed, so its focus is moved to the title with this ref. */
export const useTitleFocus = () => {
  const title = useRef(null);
  const shown = useIsFocused();
  useEffect(() => {
    if (shown && Platform.OS === 'web') title.current.focus();
  }, [shown]);
  return title;
};
