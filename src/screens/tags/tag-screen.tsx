import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TagTrend } from '@/components/charts/tag-trend';
import { LiveValue } from '@/components/tags/live-value';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useTag } from '@/hooks/tags/use-tags';

export function TagScreen({ route }: StaticScreenProps<{ tagId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tagId } = route.params;
  const canEdit = useHasRole(MANAGEMENT_ROLES);

  return (
    <QueryScreen title={t('tags.tag')} query={useTag(tagId)} skeleton={<DetailSkeleton />}>
      {(tag) =>
        tag && (
          <Screen
            title={tag.name}
            subtitle={tag.device_name ?? undefined}
            actions={
              canEdit && (
                <IconButton
                  icon="edit"
                  label={t('tags.editTag')}
                  onPress={() => navigation.navigate('TagEditor', { tagId })}
                />
              )
            }
            footer={
              canEdit && (
                <Button
                  className="flex-1"
                  icon="alarm"
                  label={t('alarms.newAlarm')}
                  onPress={() => navigation.navigate('AlarmEditor', { tagId })}
                />
              )
            }
          >
            <ScrollContent>
              <Card>
                <LiveValue tag={tag} isLarge />
                {tag.data_type !== 'string' && <TagTrend tag={tag} />}
              </Card>
            </ScrollContent>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
