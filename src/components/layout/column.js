import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, maxWidths, space, TAB_BAR_HEIGHT } from '../../theme/index.js';

export const columnStyle = width => ({
  alignSelf: 'center',
  width: '100%',
  maxWidth: maxWidths[width] + 2 * GUTTER,
  paddingHorizontal: GUTTER,
});

export const UnderTabBar = createContext(false);

/** How much of the window's bottom the home bar and the floating tab bar cover. */
export const useBottomClearance = () =>
  useSafeAreaInsets().bottom + (useContext(UnderTabBar) ? TAB_BAR_HEIGHT + space.sm : 0);
