import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { QueryFallback } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useCreateHub } from '@/hooks/hmi/use-hubs';
import { useAnchoredWidgets, useWidget } from '@/hooks/hmi/use-widgets';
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

/** The content anchored on or beside a device, for a phone without AR. Hidden when there is none. */
export function DeviceWidgetsSection({ deviceId }: { deviceId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: widgets } = useAnchoredWidgets({ device_id: deviceId });
  if (!widgets?.length) return null;

  return (
    <Section title={t('hmi.onSite')}>
      <WidgetGrid widgets={widgets} />
    </Section>
  );
}

export function DeviceHubButton({ device }: { device: Pick<Schemas['Device'], 'id' | 'name'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createHub = useCreateHub({ isErrorInline: false });
  const openHub = ({ id }: Schemas['Hub']) =>
    navigation.navigate('Tabs', { screen: 'Hmi', params: { hubId: id } }, { pop: true });

  return (
    <Button
      isCompact
      variant="secondary"
      icon="gauge"
      label={t('hmi.makeHub')}
      isLoading={createHub.isPending}
      onPress={() => createHub.mutate({ name: device.name, device_id: device.id }, { onSuccess: openHub })}
    />
  );
}
