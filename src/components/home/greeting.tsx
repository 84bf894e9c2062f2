import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useIsOffline } from '@/hooks/realtime/use-socket';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import { useCurrentTime } from '@/hooks/use-current-time';
import type { Schemas } from '@/lib/api/types';

function getPartOfDay(hour: number) {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

/** The user's name, and whether the plant's data is arriving. */
export function Greeting({ home }: { home: Schemas['Home'] | undefined }): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const partOfDay = getPartOfDay(new Date(useCurrentTime(60_000)).getHours());
  const failedCount = isOffline ? 0 : (home?.failed_source_count ?? 0);

  const describeSources = () => {
    if (failedCount > 0) return t('home.sourcesDown', { count: failedCount });
    return !isOffline && home?.source_count ? t('home.sourcesLive', { count: home.source_count }) : null;
  };

  return (
    <View className="mb-1">
      <Text role="heading" variant="title">
        {t(`home.greetings.${partOfDay}`, { name: user.display_name.split(/\s+/)[0] })}
      </Text>
      <Text color={failedCount > 0 ? 'error' : 'muted'}>
        {[user.organization_name, describeSources()].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
