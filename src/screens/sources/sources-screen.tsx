import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SourceCard } from '@/components/sources/source-card';
import { ActionSheetButton } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { ADMIN_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useSources } from '@/hooks/sources/use-sources';

const CSV_RESOURCES = ['tags', 'devices'] as const;

export function SourcesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole(ADMIN_ROLES);
  const addSource = () => navigation.navigate('SourceEditor', {});

  return (
    <Screen
      title={t('sources.title')}
      actions={
        <>
          {isAdmin && <IconButton icon="add" label={t('sources.newSource')} onPress={addSource} />}
          <ActionSheetButton
            title={t('sources.title')}
            actions={CSV_RESOURCES.map((resource) => ({
              icon: 'document',
              label: t(`csv.titles.${resource}`),
              onPress: () => navigation.navigate('CsvTransfer', { resource }),
            }))}
          />
        </>
      }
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
