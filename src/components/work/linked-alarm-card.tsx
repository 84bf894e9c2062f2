import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useIsOffline } from '@/hooks/realtime/use-socket';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';

type LinkedAlarm = Schemas['LinkedAlarm'];

const STATUS_TILES = {
  active: { icon: 'alarm', tone: 'error' },
  activeAgain: { icon: 'alarm', tone: 'error' },
  cleared: { icon: 'checkCircle', tone: 'success' },
  closed: { icon: 'bellOff', tone: 'neutral' },
} as const;

function getStatus({ is_active, cleared_at, clear_reason }: LinkedAlarm): keyof typeof STATUS_TILES {
  if (is_active) return cleared_at ? 'activeAgain' : 'active';
  return clear_reason === 'recovered' ? 'cleared' : 'closed';
}

/** Whether the alarm that caused a work order has cleared. */
export function LinkedAlarmCard({ alarm }: { alarm: LinkedAlarm }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useDateFormat();
  const isOffline = useIsOffline();
  const status = getStatus(alarm);
  const time = alarm.cleared_at ? formatTimestamp(alarm.cleared_at) : '';

  return (
    <Card className="!gap-2">
      <CardHeader
        leading={<IconTile {...STATUS_TILES[status]} />}
        title={t(`verification.alarm.${status}`, { name: alarm.name })}
        subtitle={t(`verification.alarm.${status}Body`, { time })}
        trailing={<Icon name="forward" size={18} color="muted" />}
        onPress={() => navigation.navigate('AlarmEvent', { eventId: alarm.id })}
      />
      {isOffline && (
        <Text variant="caption" color="muted">
          {t('verification.alarm.offline')}
        </Text>
      )}
    </Card>
  );
}
