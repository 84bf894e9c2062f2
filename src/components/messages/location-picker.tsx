import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PointPicker } from '@/components/map/point-picker';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryFallback } from '@/components/ui/query-state';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { useCurrentSite } from '@/hooks/sites/use-current-site';
import { useSites } from '@/hooks/sites/use-sites';
import type { SitePoint } from '@/lib/map/geometry';

type LocationPickerProps = {
  initialPoint: SitePoint | null;
  onPick: (point: SitePoint) => void;
  onClose: () => void;
};

/** A full-screen map above the thread, which keeps its draft and its scroll position. */
export function LocationPicker({ initialPoint, onPick, onClose }: LocationPickerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sitesQuery = useSites();
  const sites = sitesQuery.data;
  const [point, setPoint] = useState(initialPoint);
  const [siteId, setSiteId] = useState(initialPoint?.siteId);
  const site = useCurrentSite(siteId);
  const pointOnSite = point?.siteId === site?.id ? point : null;

  return (
    <Modal animationType="slide" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeScope style={{ flex: 1 }}>
          <View
            className="flex-1 gap-3 bg-background px-5"
            style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 16 }}
          >
            <View className="flex-row items-center gap-2">
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              <View className="me-14 flex-1">
                <Text role="heading" variant="heading" isCentered>
                  {t('messages.location.title')}
                </Text>
                <Text variant="caption" color="muted" isCentered>
                  {t('messages.location.hint')}
                </Text>
              </View>
            </View>
            {sites && sites.length > 1 && (
              <ScrollView horizontal className="grow-0" contentContainerClassName="gap-2 py-1">
                {sites.map(({ id, name }) => (
                  <Chip key={id} label={name} isSelected={id === site?.id} onPress={() => setSiteId(id)} />
                ))}
              </ScrollView>
            )}
            {!sites && <QueryFallback query={sitesQuery} skeleton={<DetailSkeleton />} />}
            {sites?.length === 0 && (
              <EmptyState
                icon="map"
                title={t('messages.location.noSiteTitle')}
                body={t('messages.location.noSiteBody')}
              />
            )}
            {site && (
              <>
                <PointPicker
                  key={site.id}
                  site={site}
                  value={pointOnSite}
                  onChange={({ x, y }) => setPoint({ siteId: site.id, x, y })}
                />
                <Button
                  label={t('messages.location.confirm')}
                  isDisabled={!pointOnSite}
                  onPress={() => pointOnSite && onPick(pointOnSite)}
                />
              </>
            )}
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
