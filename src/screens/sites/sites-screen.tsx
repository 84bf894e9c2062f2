import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewSiteButtons } from '@/components/map/new-site-buttons';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { IconTile, StatusPill } from '@/components/ui/status-pill';
import { useSites } from '@/hooks/sites/use-sites';
import type { Schemas } from '@/lib/api/types';
import { describeSite } from '@/lib/map/site-labels';

export function SitesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen
      title={t('sites.title')}
      footer={
        <Button icon="add" label={t('sites.addSite')} onPress={() => setIsAdding(true)} className="flex-1" />
      }
    >
      <ItemList
        query={useSites()}
        header={
          <Card>
            <CardHeader
              leading={<IconTile icon="qrCode" />}
              title={t('sites.markers.title')}
              subtitle={t('sites.markers.summary')}
              trailing={<Icon name="forward" size={18} color="muted" />}
              onPress={() => navigation.navigate('Markers')}
            />
          </Card>
        }
        renderItem={(site) => <SiteCard site={site} />}
        emptyState={<EmptyState icon="map" title={t('map.emptyTitle')} body={t('map.emptyAdminBody')} />}
      />
      <Sheet isOpen={isAdding} onClose={() => setIsAdding(false)} title={t('sites.addSite')}>
        <NewSiteButtons onLeave={() => setIsAdding(false)} />
      </Sheet>
    </Screen>
  );
}

function SiteCard({ site }: { site: Schemas['Site'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = site.floor_status;

  return (
    <Card>
      <CardHeader
        leading={<IconTile icon="map" />}
        title={site.name}
        subtitle={describeSite(site)}
        trailing={
          status === 'ready' ? (
            <Icon name="forward" size={18} color="muted" />
          ) : (
            <StatusPill tone={status === 'failed' ? 'error' : 'info'} label={t(`sites.statuses.${status}`)} />
          )
        }
        onPress={() => navigation.navigate('Site', { siteId: site.id })}
      />
    </Card>
  );
}
