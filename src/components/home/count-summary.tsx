import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PriorityBadge } from '@/components/alarms/priority-badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { EMPLOYEE_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import type { Schemas } from '@/lib/api/types';

type CountSummaryProps = { home: Schemas['Home']; onOpenAlarms: () => void };

export function CountSummary({ home, onOpenAlarms }: CountSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSeeAlarms = useHasRole(EMPLOYEE_ROLES);

  return (
    <View className="flex-row flex-wrap justify-between gap-3 rounded-[22px] bg-primary p-5">
      {canSeeAlarms && (
        <Count
          label={t('home.activeAlarms')}
          count={home.active_alarm_count}
          priority={home.highest_alarm_priority}
          onPress={onOpenAlarms}
        />
      )}
      <Count
        label={t('home.myWorkOrders')}
        count={home.open_work_order_count}
        onPress={() => navigation.navigate('Tabs', { screen: 'Work' })}
      />
      <Count
        label={t('home.unread')}
        count={home.unread_message_count}
        onPress={() => navigation.navigate('Tabs', { screen: 'Messages' })}
      />
    </View>
  );
}

type CountProps = { label: string; count: number; priority?: number | null; onPress?: () => void };

function Count({ label, count, priority, onPress }: CountProps) {
  return (
    <Touchable aria-label={`${label}: ${count}`} onPress={onPress} disabled={!onPress} className="min-w-12">
      <View className="flex-row items-center gap-2">
        <Text variant="display" color="ink" isNumeric>
          {count}
        </Text>
        {priority ? <PriorityBadge priority={priority} size={24} /> : null}
      </View>
      <Text variant="label" color="ink">
        {label}
      </Text>
    </Touchable>
  );
}
