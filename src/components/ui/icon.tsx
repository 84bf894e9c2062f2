import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { ICONS, MIRRORED_ICONS, type IconName } from '@/constants/icons';
import { useColors } from '@/hooks/use-colors';
import { useDirection } from '@/hooks/use-direction';

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = 22, color = 'foreground' }: IconProps): ReactNode {
  const colors = useColors();
  const isMirrored = useDirection() === 'rtl' && MIRRORED_ICONS.includes(name);
  const [iosName, materialName] = ICONS[name];

  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <SymbolView
        name={{ ios: iosName, android: materialName, web: materialName }}
        size={size}
        tintColor={colors[color]}
      />
    </View>
  );
}
