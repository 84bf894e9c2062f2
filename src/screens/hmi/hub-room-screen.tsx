import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArView } from '@/components/ar/ar-view';
import { WidgetSheet } from '@/components/hmi/widget-details';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { QueryScreen } from '@/components/ui/query-state';
import { useArSession } from '@/hooks/ar/use-ar-session';
import { useHub } from '@/hooks/hmi/use-hubs';
import { useWidgetPanels } from '@/hooks/hmi/use-panels';
import type { Schemas } from '@/lib/api/types';
import type { Pose } from '@/lib/ar/geometry';
import { getIsTracking } from '@/lib/ar/session-state';
import { createPanelNode, placeInRoom } from '@/lib/hmi/placement';

const PAGE_SIZE = 9;

/** Shows a hub in whatever room the user is in. It needs no site. */
export function HubRoomScreen({ route }: StaticScreenProps<{ hubId: string }>): ReactNode {
  const { t } = useTranslation();

  return (
    <QueryScreen title={t('hmi.viewInRoom')} query={useHub(route.params.hubId)}>
      {(hub) => <HubRoom hub={hub} />}
    </QueryScreen>
  );
}

function HubRoom({ hub }: { hub: Schemas['Hub'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useArSession();
  const [origin, setOrigin] = useState<Pose | null>(null);
  const [chosenPageIndex, setPageIndex] = useState(0);
  const [openId, setOpenId] = useState<string | null>(null);
  const pageCount = Math.max(1, Math.ceil(hub.widgets.length / PAGE_SIZE));
  const pageIndex = Math.min(chosenPageIndex, pageCount - 1);
  const items = useWidgetPanels(hub.widgets.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE));

  // The hub opens where the user first looks. A restarted camera has new coordinates, so it opens again.
  useEffect(
    () =>
      session.store.subscribe((state) =>
        setOrigin(
          (current) => state.camera && (current ?? (getIsTracking(state) ? state.camera.pose : null)),
        ),
      ),
    [session],
  );

  const nodes = origin
    ? items.map(({ widget, panel }, index) =>
        createPanelNode(widget.id, panel, placeInRoom(origin, index, items.length)),
      )
    : [];
  const hint = pageCount > 1 ? t('hmi.page', { number: pageIndex + 1, total: pageCount }) : t('hmi.roomHint');
  const renderPageButton = (icon: 'back' | 'forward', targetIndex: number) =>
    pageCount > 1 && (
      <IconButton
        icon={icon}
        variant="fill"
        label={t(icon === 'back' ? 'media.previous' : 'media.next')}
        isDisabled={targetIndex < 0 || targetIndex >= pageCount}
        onPress={() => setPageIndex(targetIndex)}
      />
    );

  return (
    <>
      <ArView
        session={session}
        title={hub.name}
        banner={{ icon: 'gauge', title: hub.name, subtitle: items.length ? hint : t('hmi.emptyHubTitle') }}
        nodes={nodes}
        onNodePress={setOpenId}
        fallback={{ label: t('hmi.viewAsGrid'), onPress: () => navigation.goBack() }}
      >
        <OfflineBanner />
        <View className="flex-row items-center gap-3">
          {renderPageButton('back', pageIndex - 1)}
          <Button
            icon="arView"
            label={t('hmi.placeHere')}
            onPress={() => setOrigin(null)}
            className="flex-1"
          />
          {renderPageButton('forward', pageIndex + 1)}
        </View>
      </ArView>
      <WidgetSheet widget={hub.widgets.find(({ id }) => id === openId)} onClose={() => setOpenId(null)} />
    </>
  );
}
