import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import type { SharedCard } from '@/lib/messages/types';

/** A title bar action that sends `card` to a conversation of the user's choice. */
export function ShareButton({ card }: { card: SharedCard }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="message"
      label={t('messages.share')}
      onPress={() => navigation.navigate('ShareCard', card)}
    />
  );
}
