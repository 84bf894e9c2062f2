import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';

/** A row of a `Menu` that is editable while the invoice is a preview. */
export function InvoiceRow({ onPress, children }: PropsWithChildren<{ onPress?: () => void }>): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} className="min-h-14 flex-row items-center gap-3 py-3">
      {children}
      {onPress && <Icon name="edit" size={18} color="muted" />}
    </Container>
  );
}
