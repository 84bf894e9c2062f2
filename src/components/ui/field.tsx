import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export type FieldLabels = { label: string; hint?: string; error?: string };

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldLabels>): ReactNode {
  const note = error ?? hint;
  return (
    <View className="gap-1.5">
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      {note ? (
        <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'error' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export function getFieldBoxClass({
  hasError,
  isFocused = false,
}: {
  hasError: boolean;
  isFocused?: boolean;
}): string {
  const restingBorder = isFocused ? 'border-foreground' : 'border-input-border';
  return `min-h-14 flex-row items-center gap-3 rounded-2xl border bg-card ps-4 ${hasError ? 'border-error' : restingBorder}`;
}
