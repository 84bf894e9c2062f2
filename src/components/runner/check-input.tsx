import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { TONES } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CARD_SHADOW } from '@/constants/colors';

const OUTCOMES = [
  { outcome: 'pass', icon: 'checkCircle', tone: TONES.success, borderClass: 'border-success' },
  { outcome: 'fail', icon: 'error', tone: TONES.error, borderClass: 'border-error' },
] as const;

type CheckInputProps = { value: string; onChange: (value: string) => void };

export function CheckInput({ value, onChange }: CheckInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="flex-row gap-3">
      {OUTCOMES.map(({ outcome, icon, tone, borderClass }) => {
        const isSelected = outcome === value;
        const color = isSelected ? tone.color : 'foreground';
        const stateClass = isSelected ? `${tone.className} ${borderClass}` : 'border-transparent bg-card';
        return (
          <Touchable
            key={outcome}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(outcome)}
            className={`min-h-40 flex-1 items-center justify-center gap-2 rounded-card border-2 ${stateClass}`}
            style={CARD_SHADOW}
          >
            <Icon name={icon} size={44} color={color} />
            <Text variant="heading" color={color}>
              {t(`verification.check.${outcome}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
