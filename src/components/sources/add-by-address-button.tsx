import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

export function AddByAddressButton({ sourceId }: { sourceId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="add"
      label={t('addresses.addByHand')}
      onPress={() => navigation.navigate('NewTag', { sourceId })}
    />
  );
}
