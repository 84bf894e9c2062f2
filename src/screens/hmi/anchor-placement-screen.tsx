import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlignedArView } from '@/components/ar/aligned-ar-view';
import { Reticle } from '@/components/ar/ar-chrome';
import { AnchorControls } from '@/components/hmi/anchor-controls';
import { OwnPositionPin } from '@/components/map/pins';
import { PointPicker } from '@/components/map/point-picker';
import { RequireSite } from '@/components/map/require-site';
import { SiteSwitcher } from '@/components/map/site-switcher';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useArSession } from '@/hooks/ar/use-ar-session';
import { useViewerPoint } from '@/hooks/hmi/use-panels';
import type { Schemas } from '@/lib/api/types';
import { getSitePose } from '@/lib/ar/session-state';
import {
  createAnchor,
  createPanelNode,
  placeAtSurface,
  turnToViewer,
  type Anchor,
} from '@/lib/hmi/placement';
import { showToast } from '@/lib/toast';
import { useAnchorRequestStore, type AnchorRequest } from '@/stores/anchor-request-store';

type PlacementProps = {
  request: AnchorRequest;
  site: Schemas['Site'];
  anchor: Anchor | null;
  onChange: (anchor: Anchor) => void;
  onFinish: (anchor: Anchor | null) => void;
  onSwitchView: () => void;
};

/** Places, moves, turns and resizes the anchor of the form below it, on the map or in AR. */
export function AnchorPlacementScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [request] = useState(() => useAnchorRequestStore.getState().request);
  const [anchor, setAnchor] = useState(request?.anchor ?? null);
  const [siteId, setSiteId] = useState(anchor?.site_id);
  const [isInAr, setIsInAr] = useState(false);

  // Opened by a link, with no form to answer.
  useEffect(() => {
    if (!request) navigation.goBack();
  }, [request, navigation]);
  if (!request) return null;

  const finishPlacement = (chosenAnchor: Anchor | null) => {
    request.onChange(chosenAnchor);
    navigation.goBack();
  };

  return (
    <RequireSite title={t('hmi.anchor.label')} preferredId={siteId}>
      {(site) => {
        const props = {
          request,
          site,
          anchor: anchor?.site_id === site.id ? anchor : null,
          onChange: setAnchor,
          onFinish: finishPlacement,
          onSwitchView: () => setIsInAr(!isInAr),
        };
        return isInAr ? <ArPlacement {...props} /> : <MapPlacement {...props} onSiteChange={setSiteId} />;
      }}
    </RequireSite>
  );
}

function MapPlacement({
  request,
  site,
  anchor,
  onChange,
  onFinish,
  onSwitchView,
  onSiteChange,
}: PlacementProps & { onSiteChange: (siteId: string) => void }) {
  const { t } = useTranslation();
  const facingPins = anchor
    ? [{ id: 'facing', x: anchor.x, y: anchor.y, content: <OwnPositionPin heading={anchor.yaw} /> }]
    : [];

  return (
    <Screen
      title={t('hmi.anchor.label')}
      subtitle={request.name}
      actions={
        request.anchor && (
          <IconButton icon="delete" label={t('hmi.anchor.remove')} onPress={() => onFinish(null)} />
        )
      }
      footer={
        <View className="flex-1 gap-3">
          {anchor && <AnchorControls anchor={anchor} onChange={onChange} />}
          <View className="flex-row gap-3">
            <Button variant="secondary" icon="arView" label={t('hmi.anchor.inAr')} onPress={onSwitchView} />
            <Button
              label={t('hmi.anchor.use')}
              isDisabled={!anchor}
              onPress={() => onFinish(anchor)}
              className="flex-1"
            />
          </View>
        </View>
      }
    >
      <View className="flex-1 gap-2 px-5">
        <View className="flex-row items-center gap-3">
          <Text variant="caption" color="muted" className="flex-1">
            {t('hmi.anchor.mapHint')}
          </Text>
          <SiteSwitcher site={site} onChange={onSiteChange} />
        </View>
        <PointPicker
          key={site.id}
          site={site}
          value={anchor}
          pins={facingPins}
          onChange={(point) => onChange(anchor ? { ...anchor, ...point } : createAnchor(site.id, point))}
        />
      </View>
    </Screen>
  );
}

function ArPlacement({ request, site, anchor, onChange, onFinish, onSwitchView }: PlacementProps) {
  const { t } = useTranslation();
  const session = useArSession();
  const viewer = useViewerPoint(session);

  const placeAtReticle = async () => {
    const hit = await session.hitTest();
    const pose = getSitePose(session.store.getState());
    if (hit && pose) onChange({ site_id: site.id, scale: anchor?.scale ?? 1, ...placeAtSurface(hit, pose) });
    else showToast({ title: t('hmi.anchor.noSurface'), isError: true });
  };

  return (
    <AlignedArView
      siteId={site.id}
      session={session}
      title={t('hmi.anchor.label')}
      banner={{ icon: 'location', title: t('hmi.anchor.arHint'), subtitle: request.name }}
      nodes={anchor ? [createPanelNode('anchor', request.panel, turnToViewer(anchor, viewer))] : []}
      overlay={<Reticle />}
      fallback={{ label: t('hmi.anchor.onMap'), onPress: onSwitchView }}
      onClose={onSwitchView}
    >
      {anchor && <AnchorControls anchor={anchor} onChange={onChange} />}
      <View className="flex-row gap-3">
        <Button
          variant={anchor ? 'secondary' : 'primary'}
          label={t(anchor ? 'hmi.anchor.moveHere' : 'hmi.anchor.placeHere')}
          onPress={placeAtReticle}
          className="flex-1"
        />
        {anchor && <Button label={t('hmi.anchor.use')} onPress={() => onFinish(anchor)} className="flex-1" />}
      </View>
    </AlignedArView>
  );
}
