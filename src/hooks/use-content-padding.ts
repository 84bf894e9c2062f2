import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, TAB_BAR_CLEARANCE } from '@/constants/layout';

export const HasFooterContext = createContext(false);

export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** Returns the padding that keeps scrolling content clear of the tab bar and the home indicator. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  const coveredHeight = use(HasFooterContext) ? 0 : insets.bottom + (isTabScreen ? TAB_BAR_CLEARANCE : 0);
  return {
    paddingLeft: SCREEN_GUTTER,
    paddingRight: SCREEN_GUTTER,
    paddingTop: 4,
    paddingBottom: coveredHeight + 16,
  };
}
