import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Step } from '@/lib/work/queries';
import { splitStepText } from '@/lib/work/steps';

type StepRowProps = PropsWithChildren<{
  step: Step;
  index: number;
  isDone?: boolean;
  caption?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}>;

function StepMarker({ index, isDone = false }: { index: number; isDone?: boolean }): ReactNode {
  return (
    <View
      className={`h-8 w-8 items-center justify-center rounded-full ${isDone ? 'bg-foreground' : 'bg-fill'}`}
    >
      {isDone ? (
        <Icon name="check" size={18} color="background" />
      ) : (
        <Text variant="label" isNumeric allowFontScaling={false}>
          {index + 1}
        </Text>
      )}
    </View>
  );
}

/** A step in a list. `children` go below its heading, outside the pressable area. */
export function StepRow({
  step,
  index,
  isDone,
  caption,
  trailing,
  onPress,
  children,
}: StepRowProps): ReactNode {
  const { t } = useTranslation();
  const Container = onPress ? Touchable : View;
  const gateLabel = step.is_gate ? t('verification.gate.label') : undefined;
  const subtitle = caption ?? (step.required ? gateLabel : t('work.optional'));

  return (
    <View>
      <Container onPress={onPress} className="min-h-14 flex-row items-center gap-3 py-2">
        <StepMarker index={index} isDone={isDone} />
        <View className="flex-1">
          <Text variant="strong">{splitStepText(step.text).heading}</Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </Container>
      {children}
    </View>
  );
}
