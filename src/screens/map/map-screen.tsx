import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MapTitle } from '@/components/map/map-title';
import { RequireSite } from '@/components/map/require-site';
import { SiteMap } from '@/components/map/site-map';
import { SiteSwitcher } from '@/components/map/site-switcher';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CARD_SHADOW } from '@/constants/colors';
import { EMPLOYEE_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { updatePreferences } from '@/stores/preferences-store';

export function MapScreen({ route }: StaticScreenProps<{ siteId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSearch = useHasRole(EMPLOYEE_ROLES);

  const chooseSite = (siteId: string) => {
    updatePreferences({ siteId });
    navigation.navigate('Tabs', { screen: 'Map', params: { siteId } });
  };

  return (
    <RequireSite title={t('common.tabs.Map')} preferredId={route.params?.siteId}>
      {(site) => (
        <SiteMap
          key={site.id}
          site={site}
          leadingChip={<SiteSwitcher site={site} onChange={chooseSite} />}
          bar={
            <>
              {canSearch ? <SearchButton /> : <MapTitle title={site.name} />}
              <IconButton
                icon="qrCode"
                label={t('map.scanner.title')}
                onPress={() => navigation.navigate('MarkerScanner')}
              />
            </>
          }
        />
      )}
    </RequireSite>
  );
}

function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Search')}
      className="min-h-12 flex-1 flex-row items-center gap-3 rounded-full bg-card px-4"
      style={CARD_SHADOW}
    >
      <Icon name="search" size={20} />
      <Text color="muted" numberOfLines={1} className="flex-1">
        {t('map.search.placeholder')}
      </Text>
    </Touchable>
  );
}
