import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SourceCard } from '@/components/sources/source-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { ADMIN_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useSources } from '@/hooks/sources/use-sources';

export function SourcesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole(ADMIN_ROLES);
  const addSource = () => navigation.navigate('SourceEditor', {});

  return (
    <Screen
      title={t('sources.title')}
      actions={isAdmin && <IconButton icon="add" label={t('sources.newSource')} onPress={addSource} />}
    >
      <ItemList
        query={useSources()}
        renderItem={(source) => <SourceCard source={source} />}
        emptyState={
          <EmptyState
            icon="sensor"
            title={t('sources.emptyTitle')}
            body={t(isAdmin ? 'sources.emptyBody' : 'sources.emptyReaderBody')}
            action={isAdmin && <Button icon="add" label={t('sources.add')} onPress={addSource} />}
          />
        }
      />
    </Screen>
  );
}
