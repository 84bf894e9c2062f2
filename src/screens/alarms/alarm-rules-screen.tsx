import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmRuleCard } from '@/components/alarms/alarm-rule-card';
import { Button } from '@/components/ui/button';
import { EmptyState, NoMatches } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useAlarms } from '@/hooks/alarms/use-alarms';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

export function AlarmRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const openEditor = () => navigation.navigate('AlarmEditor', {});

  return (
    <Screen
      title={t('alarms.rulesTitle')}
      actions={canEdit && <IconButton icon="add" label={t('alarms.newAlarm')} onPress={() => openEditor()} />}
      toolbar={<SearchField label={t('common.search')} value={searchText} onChange={setSearchText} />}
    >
      <ItemList
        query={useAlarms({ q: debouncedText })}
        renderItem={(alarm) => <AlarmRuleCard alarm={alarm} />}
        emptyState={
          debouncedText ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="alarm"
              title={t('alarms.noRulesTitle')}
              body={t(canEdit ? 'alarms.noRulesBody' : 'alarms.noRulesReaderBody')}
              action={
                canEdit && <Button icon="add" label={t('alarms.newAlarm')} onPress={() => openEditor()} />
              }
            />
          )
        }
      />
    </Screen>
  );
}
