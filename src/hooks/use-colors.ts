import { createContext, use } from 'react';

import { COLORS, type Colors, type ColorScheme } from '@/constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For props that take no class name, such as SVG fills. */
export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}
