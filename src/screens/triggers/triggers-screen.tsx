import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TriggerCard } from '@/components/triggers/trigger-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useTriggers } from '@/hooks/triggers/use-triggers';
import { getTriggerGroup, type Trigger } from '@/lib/triggers/ordering';

export function TriggersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  const query = useTriggers();
  const addProps = {
    icon: 'add',
    label: t('triggers.newTrigger'),
    onPress: () => navigation.navigate('TriggerEditor', {}),
  } as const;

  const renderTrigger = (trigger: Trigger, index: number) => {
    const group = getTriggerGroup(trigger);
    const previousTrigger = query.data?.[index - 1];
    return (
      <View className="gap-2">
        {(!previousTrigger || getTriggerGroup(previousTrigger) !== group) && (
          <Text role="heading" variant="label" color="muted" className="pt-1">
            {t(`triggers.groups.${group}`)}
          </Text>
        )}
        <TriggerCard trigger={trigger} />
      </View>
    );
  };

  return (
    <Screen title={t('triggers.title')} actions={canEdit && <IconButton {...addProps} />}>
      <ItemList
        query={query}
        renderItem={renderTrigger}
        emptyState={
          <EmptyState
            icon="calendar"
            title={t('triggers.emptyTitle')}
            body={t(canEdit ? 'triggers.emptyBody' : 'triggers.emptyReaderBody')}
            action={canEdit && <Button {...addProps} />}
          />
        }
      />
    </Screen>
  );
}
