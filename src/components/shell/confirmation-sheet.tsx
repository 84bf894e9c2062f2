import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { answerConfirmation, useConfirmationStore } from '@/stores/confirmation-store';

/** Displays the question of `confirmAction`. */
export function ConfirmationSheet(): ReactNode {
  const { t } = useTranslation();
  const request = useConfirmationStore((state) => state.request);

  if (!request) return null;
  return (
    <Sheet isOpen onClose={() => answerConfirmation(false)} title={request.title}>
      <Text color="muted" className="mb-2">
        {request.body}
      </Text>
      <Button
        variant={request.isDestructive ? 'destructive' : 'primary'}
        label={request.confirmLabel}
        onPress={() => answerConfirmation(true)}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={() => answerConfirmation(false)} />
    </Sheet>
  );
}
