import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PriorityBadge } from '@/components/alarms/priority-badge';
import { Card, CardHeader } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Schemas } from '@/lib/api/types';

type AlarmRankingProps = { name: 'frequent' | 'chattering' | 'stale'; alarms: Schemas['RankedAlarm'][] };

/** Each row opens the alarm's editor, where the cause is fixed. */
export function AlarmRanking({ name, alarms }: AlarmRankingProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const highestCount = alarms[0]?.count ?? 1;

  return (
    <Card>
      <CardHeader
        title={t(`reports.rankings.${name}.title`)}
        subtitle={t(`reports.rankings.${name}.${alarms.length ? 'body' : 'empty'}`)}
      />
      {alarms.map((alarm) => (
        <View key={alarm.id} className="gap-1">
          <CardHeader
            leading={<PriorityBadge priority={alarm.priority} size={28} />}
            title={alarm.name}
            subtitle={alarm.archived_at ? t('reports.deletedAlarm') : alarm.device_name}
            trailing={
              <Text variant="heading" isNumeric>
                {alarm.count}
              </Text>
            }
            onPress={
              alarm.archived_at ? undefined : () => navigation.navigate('AlarmEditor', { alarmId: alarm.id })
            }
          />
          <View className="h-1.5 rounded-full bg-fill">
            <View
              className="h-1.5 rounded-full bg-muted"
              style={{ width: `${(100 * alarm.count) / highestCount}%` }}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}
