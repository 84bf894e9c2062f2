import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ServerAddressForm } from '@/components/auth/server-address-form';
import { Screen, ScrollContent } from '@/components/ui/screen';

export function ServerAddressScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('auth.server')}>
      <ScrollContent gap={16}>
        <ServerAddressForm onSaved={() => navigation.goBack()} />
      </ScrollContent>
    </Screen>
  );
}
