import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { IconTile } from '@/components/ui/status-pill';
import { TextField } from '@/components/ui/text-field';
import { useDeleteAccount } from '@/hooks/team/use-profile';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { getErrorMessage } from '@/lib/api/errors';
import { confirmAction } from '@/stores/confirmation-store';
import { countUnsentItems, useQueueStore } from '@/stores/queue-store';

const deletionSchema = z.object({ password: z.string().min(1, 'required') });

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  const unsentCount = useQueueStore(countUnsentItems);
  const form = useValidatedForm({
    schema: deletionSchema,
    defaultValues: { password: '' },
    onSubmit: async (values) => {
      const isConfirmed = await confirmAction({
        title: t('profile.deletion.confirmTitle'),
        body: t('profile.deletion.confirmBody'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) await deleteAccount.mutateAsync(values);
    },
  });

  return (
    <Screen
      title={t('profile.deleteAccount')}
      footer={
        <Button
          className="flex-1"
          variant="destructive"
          label={t('profile.deleteAccount')}
          isLoading={deleteAccount.isPending}
          onPress={form.submit}
        />
      }
    >
      <ScrollContent gap={16}>
        <Card>
          <CardHeader
            leading={<IconTile icon="delete" tone="error" />}
            title={t('profile.deletion.removedTitle')}
            subtitle={t('profile.deletion.removedBody')}
          />
          <CardHeader
            leading={<IconTile icon="archive" />}
            title={t('profile.deletion.keptTitle')}
            subtitle={t('profile.deletion.keptBody')}
          />
        </Card>
        {unsentCount > 0 && <Notice tone="warning" icon="warning" text={t('profile.deletion.unsent')} />}
        <TextField kind="password" label={t('auth.password')} {...form.getFieldProps('password')} />
        {form.formError && <Notice tone="error" text={getErrorMessage(form.formError)} />}
      </ScrollContent>
    </Screen>
  );
}
