import { useLinkTo } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { useUrgentEvents } from '@/hooks/alarms/use-alarm-events';
import { useAnnunciation } from '@/hooks/alarms/use-annunciation';
import type { Schemas } from '@/lib/api/types';

import { PriorityBadge } from './priority-badge';

/** Puts the banner of unacknowledged priority 1 and 2 alarms above `children`, so that it covers no control. */
export function AlarmBannerLayout({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const events = useUrgentEvents();
  const { isSounding, silenceEvents } = useAnnunciation(events);
  const [firstEvent] = events;

  return (
    <View className="flex-1 bg-background">
      {firstEvent && (
        <View
          className="items-center"
          style={{
            paddingTop: insets.top + 6,
            paddingLeft: insets.left + 12,
            paddingRight: insets.right + 12,
          }}
        >
          <AlarmBanner
            event={firstEvent}
            otherCount={events.length - 1}
            onSilence={isSounding ? silenceEvents : undefined}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={firstEvent ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

type AlarmBannerProps = { event: Schemas['AlarmEvent']; otherCount: number; onSilence?: () => void };

function AlarmBanner({ event, otherCount, onSilence }: AlarmBannerProps) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const color = event.priority === 1 ? 'error' : 'warning';
  const colorClass =
    event.priority === 1 ? 'border-priority-1 bg-error-fill' : 'border-priority-2 bg-warning-fill';
  const details = [
    otherCount > 0 && t('alarms.banner.others', { otherCount }),
    event.cleared_at && t('alarms.cleared'),
    event.tag.device_name ?? event.tag.name,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View
      role="alert"
      className={`w-full flex-row items-center gap-2 rounded-card border-2 pe-1 ps-3 ${colorClass}`}
      style={{ maxWidth: MAX_CONTENT_WIDTH }}
    >
      <Touchable
        aria-label={t('alarms.banner.label', { name: event.alarm_name, priority: event.priority, details })}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-1"
        onPress={() => linkTo(otherCount > 0 ? '/alarms' : `/alarm-events/${event.id}`)}
      >
        <PriorityBadge priority={event.priority} />
        <View className="flex-1">
          <Text variant="strong" color={color} numberOfLines={1}>
            {event.alarm_name}
          </Text>
          <Text variant="caption" color={color} numberOfLines={1}>
            {details}
          </Text>
        </View>
      </Touchable>
      {onSilence && <IconButton icon="mute" label={t('alarms.banner.silence')} onPress={onSilence} />}
    </View>
  );
}
