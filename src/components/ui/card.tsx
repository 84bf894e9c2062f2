import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_SHADOW } from '@/constants/colors';

import { Text } from './text';
import { Touchable } from './touchable';

export function Card({ className = '', style, ...props }: ViewProps): ReactNode {
  return (
    <View className={`gap-3 rounded-card bg-card p-4 ${className}`} style={[CARD_SHADOW, style]} {...props} />
  );
}

type CardHeaderProps = {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the header the card's link, so that buttons in the card are not nested in another control. */
  onPress?: () => void;
};

export function CardHeader({ title, subtitle, leading, trailing, onPress }: CardHeaderProps): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} className="min-h-12 flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Container>
  );
}
