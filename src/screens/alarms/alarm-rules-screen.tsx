import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PriorityBadge } from '@/components/alarms/priority-badge';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { StatusPill } from '@/components/ui/status-pill';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useAlarms } from '@/hooks/alarms/use-alarms';
import { useHasRole } from '@/hooks/session/use-current-user';
import { describeRule, describeTag } from '@/lib/tag-values';

export function AlarmRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  const openEditor = (alarmId?: string) => navigation.navigate('AlarmEditor', { alarmId });

  return (
    <Screen
      title={t('alarms.rulesTitle')}
      actions={canEdit && <IconButton icon="add" label={t('alarms.newAlarm')} onPress={() => openEditor()} />}
    >
      <ItemList
        query={useAlarms({})}
        renderItem={(alarm) => (
          <Card>
            <CardHeader
              leading={<PriorityBadge priority={alarm.priority} />}
              title={alarm.name}
              subtitle={`${describeTag(alarm.tag)}\n${describeRule(alarm)}`}
              trailing={!alarm.enabled && <StatusPill label={t('tags.off')} />}
              onPress={() =>
                canEdit ? openEditor(alarm.id) : navigation.navigate('Tag', { tagId: alarm.tag_id })
              }
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="alarm"
            title={t('alarms.noRulesTitle')}
            body={t(canEdit ? 'alarms.noRulesBody' : 'alarms.noRulesReaderBody')}
            action={
              canEdit && <Button icon="add" label={t('alarms.newAlarm')} onPress={() => openEditor()} />
            }
          />
        }
      />
    </Screen>
  );
}
