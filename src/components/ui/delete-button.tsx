import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/stores/confirmation-store';

import { IconButton } from './icon-button';

type DeleteButtonProps = {
  id: string;
  name: string;
  /** What deleting does, in the user's words. */
  consequence: string;
  mutation: UseMutationResult<unknown, Error, string>;
  /** The default goes back one screen. */
  onDeleted?: () => void;
};

/** A title bar action that asks, deletes, then leaves the screen. */
export function DeleteButton({ id, name, consequence, mutation, onDeleted }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const confirmDeletion = async () => {
    const isConfirmed = await confirmAction({
      title: t('common.deleteTitle', { name }),
      body: consequence,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(id, { onSuccess: onDeleted ?? (() => navigation.goBack()) });
  };

  return (
    <IconButton
      icon="delete"
      label={t('common.delete')}
      onPress={confirmDeletion}
      isDisabled={mutation.isPending}
    />
  );
}
