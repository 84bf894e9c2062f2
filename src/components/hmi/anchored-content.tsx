import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { QueryFallback } from '@/components/ui/query-state';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useCreateHub } from '@/hooks/hmi/use-hubs';
import { useAnchoredWidgets, useWidget } from '@/hooks/hmi/use-widgets';
import { useNewId } from '@/hooks/use-new-id';
import type { Schemas } from '@/lib/api/types';

import { WidgetDetails } from './widget-details';
import { WidgetGrid } from './widget-grid';

type SheetContentProps = { widgetId: string; onClose?: () => void };

/** What the map's sheet shows for an anchored widget. */
export function AnchoredWidgetSheetContent({ widgetId, onClose }: SheetContentProps): ReactNode {
  const query = useWidget(widgetId);
  if (!query.data) return <QueryFallback query={query} skeleton={<CardsSkeleton count={2} />} />;
  return <WidgetDetails widget={query.data} onClose={onClose} />;
}

type DeviceProps = { device: Pick<Schemas['Device'], 'id' | 'name'> };

/** The content anchored on or beside a device, for a phone without AR, and a shortcut to a hub of its tags. */
export function DeviceHmiHeader({ device }: DeviceProps): ReactNode {
  const { t } = useTranslation();
  const { data: widgets = [] } = useAnchoredWidgets({ device_id: device.id });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        {widgets.length > 0 && (
          <Chip
            icon="arView"
            label={`${t('hmi.onSite')} ${widgets.length}`}
            isSelected={isOpen}
            onPress={() => setIsOpen(!isOpen)}
          />
        )}
        <DeviceHubChip device={device} />
      </View>
      {isOpen && <WidgetGrid widgets={widgets} />}
    </View>
  );
}

function DeviceHubChip({ device }: DeviceProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = useNewId();
  const createHub = useCreateHub({ isErrorInline: false });
  const openHub = () => navigation.navigate('Tabs', { screen: 'Hmi', params: { hubId: id } }, { pop: true });

  return (
    <Chip
      icon="gauge"
      label={createHub.isPending ? t('common.loading') : t('hmi.makeHub')}
      onPress={() =>
        createHub.mutate({ id, name: device.name, device_id: device.id }, { onSuccess: openHub })
      }
    />
  );
}
