import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AlignedArView } from '@/components/ar/aligned-ar-view';
import { WidgetSheet } from '@/components/hmi/widget-details';
import { RequireSite } from '@/components/map/require-site';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Text } from '@/components/ui/text';
import { RESPONDER_ROLES } from '@/constants/roles';
import { useArSession } from '@/hooks/ar/use-ar-session';
import { useViewerPoint, useWidgetPanels } from '@/hooks/hmi/use-panels';
import { useReadingInputs } from '@/hooks/hmi/use-reading';
import { useAnchoredWidgets } from '@/hooks/hmi/use-widgets';
import { useSiteMap } from '@/hooks/map/use-site-map';
import { useHasRole } from '@/hooks/session/use-current-user';
import { getErrorMessage } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import type { ArNode } from '@/lib/ar/nodes';
import { buildAlarmPanel } from '@/lib/hmi/panels';
import { createPanelNode, findNearby, turnToViewer } from '@/lib/hmi/placement';
import { computeAlarmReading } from '@/lib/hmi/reading';
import { getWidgetTitle, WIDGET_ICONS } from '@/lib/hmi/widgets';

// Alarms float above their device, one over the other.
const ALARM_HEIGHT_M = 2.4;
const ALARM_PITCH_M = 0.55;
const ALARM_SCALE = 1.5;

/** Shows the anchored widgets and active alarms around the user, with live values. */
export function SiteArScreen({ route }: StaticScreenProps<{ siteId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();

  return (
    <RequireSite title={t('hmi.siteAr')} preferredId={route.params?.siteId}>
      {(site) => <SiteArView site={site} />}
    </RequireSite>
  );
}

function SiteArView({ site }: { site: Schemas['Site'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAnchor = useHasRole(RESPONDER_ROLES);
  const session = useArSession();
  const currentViewer = useViewerPoint(session);
  // Kept through a moment of limited tracking, so that the subscriptions do not restart.
  const [viewer, setViewer] = useState(currentViewer);
  if (currentViewer && currentViewer !== viewer) setViewer(currentViewer);
  const [openId, setOpenId] = useState<string | null>(null);
  const { data: siteWidgets, error } = useAnchoredWidgets({ site_id: site.id });
  const { data: siteMap } = useSiteMap(site.id);

  const anchoredWidgets = (siteWidgets ?? []).flatMap((widget) =>
    widget.anchor ? { ...widget, anchor: widget.anchor } : [],
  );
  const widgets = viewer ? findNearby(anchoredWidgets, viewer, ({ anchor }) => anchor) : [];
  const alarms = viewer ? findNearby(siteMap?.alarms ?? [], viewer, (alarm) => alarm) : [];
  const getReadingInput = useReadingInputs(alarms.map(({ tag_id }) => tag_id));
  const widgetNodes = useWidgetPanels(widgets).map(({ widget, panel }) =>
    createPanelNode(widget.id, panel, turnToViewer(widget.anchor, viewer)),
  );
  const alarmNodes = alarms.map((alarm, index): ArNode => {
    const stackIndex = alarms.slice(0, index).filter(({ device_id }) => device_id === alarm.device_id).length;
    const position = { x: alarm.x, y: alarm.y, z: ALARM_HEIGHT_M + stackIndex * ALARM_PITCH_M };
    const panel = buildAlarmPanel(alarm, computeAlarmReading(alarm, getReadingInput(alarm.tag_id)));
    return { kind: 'panel', id: alarm.id, position, scale: ALARM_SCALE, ...panel };
  });
  const items = [
    ...alarms.map(({ id, name }) => ({ id, label: name, icon: 'alarm' as const })),
    ...widgets.map((widget) => ({
      id: widget.id,
      label: getWidgetTitle(widget),
      icon: WIDGET_ICONS[widget.kind],
    })),
  ];

  const openItem = (id: string) => {
    if (alarms.some((alarm) => alarm.id === id)) navigation.navigate('AlarmEvent', { eventId: id });
    else setOpenId(id);
  };
  const showMap = () =>
    navigation.navigate('Tabs', { screen: 'Map', params: { siteId: site.id } }, { pop: true });

  return (
    <>
      <AlignedArView
        siteId={site.id}
        session={session}
        title={t('hmi.siteAr')}
        banner={{ icon: 'arView', title: t('hmi.nearbyCount', { count: items.length }) }}
        nodes={[...widgetNodes, ...alarmNodes]}
        onNodePress={openItem}
        fallback={{ label: t('hmi.openMap'), onPress: showMap }}
      >
        <OfflineBanner />
        {error && !siteWidgets && <Notice tone="error" text={getErrorMessage(error)} />}
        {siteWidgets && items.length === 0 && <Text color="muted">{t('hmi.nothingNearby')}</Text>}
        {items.length > 0 && (
          <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4 grow-0">
            {items.map(({ id, ...chip }) => (
              <Chip key={id} {...chip} onPress={() => openItem(id)} />
            ))}
          </ScrollView>
        )}
        {canAnchor && (
          <Button
            variant="secondary"
            icon="add"
            label={t('hmi.addOnSite')}
            onPress={() => navigation.navigate('WidgetEditor')}
          />
        )}
      </AlignedArView>
      <WidgetSheet widget={siteWidgets?.find(({ id }) => id === openId)} onClose={() => setOpenId(null)} />
    </>
  );
}
