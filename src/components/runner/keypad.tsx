import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CARD_SHADOW } from '@/constants/colors';
import { parseDecimal } from '@/lib/numbers';
import { KEYPAD_ROWS, type KeypadKey } from '@/lib/work/keypad';
import type { Step } from '@/lib/work/queries';
import { describeRange, isOutOfRange } from '@/lib/work/steps';

import { SensorReading } from './sensor-reading';

type KeypadProps = { step: Step; text: string; onPressKey: (key: KeypadKey) => void };

/** A reading and the keys that edit it, sized for gloves. Like a phone's dial pad, it is never mirrored. */
export function Keypad({ step, text, onPressKey }: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const number = parseDecimal(text);
  const keyLabels: Partial<Record<KeypadKey, string>> = {
    sign: t('work.runner.changeSign'),
    '.': t('work.runner.decimalPoint'),
  };

  const pressKey = (key: KeypadKey) => {
    void Haptics.selectionAsync();
    onPressKey(key);
  };

  return (
    <>
      <Card className="!gap-1 !py-3">
        <View className="flex-row items-center gap-3" style={{ direction: 'ltr' }}>
          <Text
            aria-live="polite"
            variant="display"
            color={text ? 'foreground' : 'muted'}
            isNumeric
            className="flex-1"
          >
            {text || '–'}
            <Text variant="heading" color="muted" isNumeric>{` ${step.unit}`}</Text>
          </Text>
          <IconButton
            icon="backspace"
            variant="fill"
            label={t('work.runner.deleteDigit')}
            isDisabled={!text}
            onPress={() => pressKey('backspace')}
          />
        </View>
        <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="caption" color="muted">
            {describeRange(step)}
          </Text>
          {number !== null && isOutOfRange(number, step) && (
            <StatusPill tone="warning" label={t('work.outOfRange')} />
          )}
        </View>
        {step.tag_id && <SensorReading step={step} tagId={step.tag_id} enteredValue={number} />}
      </Card>
      <View className="max-h-80 grow gap-2" style={{ direction: 'ltr' }}>
        {KEYPAD_ROWS.map((keys) => (
          <View key={keys[0]} className="grow flex-row gap-2">
            {keys.map((key) => (
              <Touchable
                key={key}
                aria-label={keyLabels[key] ?? key}
                onPress={() => pressKey(key)}
                className="min-h-14 flex-1 items-center justify-center rounded-2xl bg-card"
                style={CARD_SHADOW}
              >
                <Text variant="title" isNumeric maxFontSizeMultiplier={1.5}>
                  {key === 'sign' ? '− / +' : key}
                </Text>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}
