import { vars } from 'nativewind';
import { use, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/colors';
import { ColorSchemeContext } from '@/hooks/use-colors';
import { useDirection } from '@/hooks/use-direction';

// Tailwind's opacity modifier (`bg-primary/10`) needs each variable as RGB channels.
function createVariables(colors: Colors) {
  const getChannels = (hex: string) =>
    [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16)).join(' ');
  return vars(
    Object.fromEntries(Object.entries(colors).map(([name, hex]) => [`--${name}`, getChannels(hex)])),
  );
}

const VARIABLES = { light: createVariables(COLORS.light), dark: createVariables(COLORS.dark) };

/** Sets the colours and layout direction of its children. Wrap the content of a `Modal` in one too. */
export function ThemeScope({ scheme, style, ...props }: ViewProps & { scheme?: ColorScheme }): ReactNode {
  const inheritedScheme = use(ColorSchemeContext);
  const direction = useDirection();
  const activeScheme = scheme ?? inheritedScheme;

  return (
    <ColorSchemeContext value={activeScheme}>
      <View {...props} style={[VARIABLES[activeScheme], { direction }, style]} />
    </ColorSchemeContext>
  );
}
