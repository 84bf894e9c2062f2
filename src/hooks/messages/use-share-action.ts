import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui/action-sheet';
import type { SharedCard } from '@/lib/messages/types';

/** The action that sends `card` to a conversation of the user's choice. */
export function useShareAction(card: SharedCard): SheetAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    icon: 'message',
    label: t('messages.share'),
    onPress: () => navigation.navigate('ShareCard', card),
  };
}
