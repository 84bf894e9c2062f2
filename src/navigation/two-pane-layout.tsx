import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/constants/icons';
import { TAB_BAR_CLEARANCE } from '@/constants/layout';
import {
  CloseDetailContext,
  DetailSelectionContext,
  getDetailKey,
  type DetailRoute,
} from '@/hooks/use-detail-pane';
import { AlarmEventScreen } from '@/screens/alarms/alarm-event-screen';
import { ProcedureScreen } from '@/screens/procedures/procedure-screen';
import { WorkOrderScreen } from '@/screens/work/work-order-screen';

// The smallest tablet, upright. The height excludes a phone on its side.
const MIN_WIDTH = 720;
const MIN_HEIGHT = 520;
const MAX_LIST_WIDTH = 420;
// The detail's own footer padding covers the rest.
const DETAIL_BOTTOM_PADDING = TAB_BAR_CLEARANCE - 16;

function DetailScreen({ route }: { route: DetailRoute }) {
  switch (route.name) {
    case 'WorkOrder':
      return <WorkOrderScreen route={route} />;
    case 'Procedure':
      return <ProcedureScreen route={route} />;
    case 'AlarmEvent':
      return <AlarmEventScreen route={route} />;
  }
}

/** Shows a tab's list beside the selected item on a tablet or a headset, and alone on a phone. */
export function TwoPaneLayout({ icon, children }: PropsWithChildren<{ icon: IconName }>): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [route, setRoute] = useState<DetailRoute | null>(null);
  const isWide = width >= MIN_WIDTH && height >= MIN_HEIGHT;

  return (
    <View className="flex-1 flex-row bg-background">
      <View style={{ width: isWide ? Math.min(width / 2, MAX_LIST_WIDTH) : '100%' }}>
        <DetailSelectionContext value={isWide ? { route, select: setRoute } : null}>
          {children}
        </DetailSelectionContext>
      </View>
      {isWide && (
        <View className="flex-1 border-s border-border" style={{ paddingBottom: DETAIL_BOTTOM_PADDING }}>
          <CloseDetailContext value={() => setRoute(null)}>
            {route ? (
              <DetailScreen key={getDetailKey(route)} route={route} />
            ) : (
              <EmptyState icon={icon} title={t('hmi.selectItemTitle')} body={t('hmi.selectItemBody')} />
            )}
          </CloseDetailContext>
        </View>
      )}
    </View>
  );
}
