import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PriorityBadge } from '@/components/alarms/priority-badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Schemas } from '@/lib/api/types';

type Card = Schemas['MessageCard'];

export const CARD_KINDS = {
  alarm_event: { icon: 'alarm', path: '/alarm-events', statePrefix: 'messages.alarmStates' },
  device: { icon: 'device', path: '/devices', statePrefix: null },
  work_order: { icon: 'work', path: '/work-orders', statePrefix: 'work.states' },
} as const;

type SharedCardViewProps = { card: Pick<Card, 'kind' | 'id' | 'title'> & Partial<Card>; isOwn: boolean };

export function SharedCardView({ card, isOwn }: SharedCardViewProps): ReactNode {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { icon, path, statePrefix } = CARD_KINDS[card.kind];
  const color = isOwn ? 'ink' : 'foreground';
  const kindName = t(`messages.contentKinds.${card.kind}`);
  const state = statePrefix && card.state && t(`${statePrefix}.${card.state}`, '');
  const details = [card.subtitle ?? kindName, state].filter(Boolean).join(' · ');

  return (
    <Touchable
      disabled={card.id === null}
      onPress={() => linkTo(`${path}/${card.id}`)}
      className={`min-h-14 flex-row items-center gap-3 rounded-xl px-3 py-2 ${isOwn ? 'bg-paper/60' : 'bg-fill'}`}
    >
      {card.priority ? (
        <PriorityBadge priority={card.priority} size={24} />
      ) : (
        <Icon name={card.id === null ? 'lock' : icon} color={color} />
      )}
      <View className="shrink">
        <Text variant="strong" color={color}>
          {card.title ?? kindName}
        </Text>
        <Text variant="caption" color={color}>
          {card.id === null ? t('messages.restrictedCard') : details}
        </Text>
      </View>
    </Touchable>
  );
}
