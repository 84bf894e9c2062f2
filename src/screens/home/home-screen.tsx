import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlarmEventCard } from '@/components/alarms/alarm-event-card';
import { CountSummary } from '@/components/home/count-summary';
import { Greeting } from '@/components/home/greeting';
import { MapShortcuts } from '@/components/home/map-shortcuts';
import { ReviewMenu } from '@/components/home/review-menu';
import { SetupChecklist } from '@/components/home/setup-checklist';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { SyncBanner } from '@/components/sync/sync-banner';
import { UserAvatar } from '@/components/team/user-avatar';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { QueryFallback } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { IconTile } from '@/components/ui/status-pill';
import { Touchable } from '@/components/ui/touchable';
import { MyWorkCards } from '@/components/work/my-work-cards';
import { useHome } from '@/hooks/home/use-home';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import type { Schemas } from '@/lib/api/types';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useHome();

  return (
    <Screen title={t('common.tabs.Home')} header={<AccountBar />} banner={<SyncBanner />}>
      <ScrollContent>
        <Greeting home={query.data} />
        {query.data ? (
          <HomeContent home={query.data} />
        ) : (
          <QueryFallback query={query} skeleton={<HomeSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}

function AccountBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();

  return (
    <View className="flex-row items-center justify-between">
      <Touchable aria-label={t('settings.title')} onPress={() => navigation.navigate('Settings')}>
        <UserAvatar user={user} size={48} />
      </Touchable>
      <BrandMark size={36} />
      <NotificationBell />
    </View>
  );
}

function HomeContent({ home }: { home: Schemas['Home'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openAlarms = () => navigation.navigate('Tabs', { screen: 'Alarms' });
  const hasAlarms = home.alarm_events.length > 0;

  return (
    <>
      <CountSummary home={home} onOpenAlarms={openAlarms} />
      <MapShortcuts />
      <Section
        title={t('home.needsYouNow')}
        action={
          hasAlarms && <Button isCompact variant="plain" label={t('common.seeAll')} onPress={openAlarms} />
        }
      >
        {home.alarm_events.map((event) => (
          <AlarmEventCard key={event.id} event={event} />
        ))}
        <MyWorkCards />
        {!hasAlarms && home.open_work_order_count === 0 && (
          <Card>
            <CardHeader
              leading={<IconTile icon="checkCircle" />}
              title={t('home.quietTitle')}
              subtitle={t('home.quietBody')}
            />
          </Card>
        )}
      </Section>
      {home.setup && <SetupChecklist setup={home.setup} />}
      <ReviewMenu />
    </>
  );
}

function HomeSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-[104px]" />
      <SkeletonBlock className="mt-3 h-5 w-2/5" />
      <SkeletonBlock className="h-32" />
    </Skeleton>
  );
}
