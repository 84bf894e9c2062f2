import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { WidgetGrid, WidgetGridSkeleton } from '@/components/hmi/widget-grid';
import { ActionSheetButton } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { useHub, useHubs } from '@/hooks/hmi/use-hubs';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import type { Schemas } from '@/lib/api/types';

type HubSummary = Schemas['HubSummary'];

export function HmiScreen({ route }: StaticScreenProps<{ hubId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const query = useHubs();
  const hubs = query.data ?? [];
  // A deleted or revoked hub leaves the list, and the first one takes over.
  const hub = hubs.find(({ id }) => id === route.params?.hubId) ?? hubs[0];
  const isOwner = hub?.owner_id === user.id;
  const createHub = () => navigation.navigate('NewHub');

  return (
    <Screen
      title={hub?.name ?? t('hmi.title')}
      subtitle={hub && !isOwner ? t('hmi.sharedBy', { name: hub.owner_name }) : undefined}
      actions={<HubActions hub={hub} isOwner={isOwner} canReorder={hubs.length > 1} />}
      toolbar={
        hub && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            className="-mx-5 grow-0"
            contentContainerClassName="gap-2 px-5 py-0.5"
          >
            {hubs.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === hub.id}
                onPress={() => navigation.navigate('Tabs', { screen: 'Hmi', params: { hubId: id } })}
              />
            ))}
            <Chip icon="add" label={t('hmi.newHub')} onPress={createHub} />
          </ScrollView>
        )
      }
    >
      <QueryState query={query} skeleton={<WidgetGridSkeleton />}>
        {() =>
          hub ? (
            <HubContent key={hub.id} hub={hub} isOwner={isOwner} />
          ) : (
            <ScrollContent>
              <EmptyState
                icon="gauge"
                title={t('hmi.emptyTitle')}
                body={t('hmi.emptyBody')}
                action={<Button icon="add" label={t('hmi.newHub')} onPress={createHub} />}
              />
            </ScrollContent>
          )
        }
      </QueryState>
    </Screen>
  );
}

type HubActionsProps = { hub: HubSummary | undefined; isOwner: boolean; canReorder: boolean };

function HubActions({ hub, isOwner, canReorder }: HubActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownHubId = isOwner && hub ? hub.id : false;

  return (
    <>
      {hub && (
        <IconButton
          icon="arView"
          label={t('hmi.viewInRoom')}
          onPress={() => navigation.navigate('HubRoom', { hubId: hub.id })}
        />
      )}
      {ownHubId && (
        <IconButton
          icon="share"
          label={t('hmi.shareHub')}
          onPress={() => navigation.navigate('HubSharing', { hubId: ownHubId })}
        />
      )}
      <ActionSheetButton
        title={hub?.name ?? t('hmi.title')}
        actions={[
          ownHubId !== false && {
            icon: 'edit',
            label: t('hmi.editHub'),
            onPress: () => navigation.navigate('HubEditor', { hubId: ownHubId }),
          },
          { icon: 'arView', label: t('hmi.siteAr'), onPress: () => navigation.navigate('SiteAr') },
          canReorder && {
            icon: 'list',
            label: t('hmi.orderHubs'),
            onPress: () => navigation.navigate('HubOrder'),
          },
        ]}
      />
    </>
  );
}

function HubContent({ hub, isOwner }: { hub: HubSummary; isOwner: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renderAddButton = (variant: 'primary' | 'secondary') =>
    isOwner && (
      <Button
        variant={variant}
        icon="add"
        label={t('hmi.addWidget')}
        onPress={() => navigation.navigate('WidgetEditor', { hubId: hub.id })}
      />
    );

  return (
    <QueryState query={useHub(hub.id)} skeleton={<WidgetGridSkeleton />}>
      {({ widgets }) => (
        <ScrollContent>
          {widgets.length === 0 ? (
            <EmptyState
              icon="gauge"
              title={t('hmi.emptyHubTitle')}
              body={isOwner ? t('hmi.emptyHubBody') : t('hmi.emptySharedHubBody', { name: hub.owner_name })}
              action={renderAddButton('primary')}
            />
          ) : (
            <>
              <WidgetGrid widgets={widgets} />
              {renderAddButton('secondary')}
            </>
          )}
        </ScrollContent>
      )}
    </QueryState>
  );
}
