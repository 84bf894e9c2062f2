import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { PriorityBadge } from '@/components/alarms/priority-badge';
import { AnchoredWidgetSheetContent } from '@/components/hmi/anchored-content';
import { Avatar } from '@/components/ui/avatar';
import { EMPLOYEE_ROLES, ROLES, type Role } from '@/constants/roles';
import type { Schemas } from '@/lib/api/types';
import type { RankedPoint } from '@/lib/map/clustering';
import type { MapTarget } from '@/lib/map/geometry';
import { POSITION_LIFETIME_MS } from '@/stores/position-store';

import {
  AlarmDetails,
  DeviceDetails,
  MessageDetails,
  TargetButtons,
  WorkOrderDetails,
} from './entry-details';
import { DevicePin, PersonPin } from './entry-pins';
import { IconPin } from './pins';

export type LayerName = Exclude<keyof Schemas['SiteMap'], 'truncated_layers' | 'work_steps'>;

/** One thing on the map, whatever its layer. */
export type MapEntry = RankedPoint & {
  id: string;
  title: string;
  subtitle?: string;
  /** Set for an alarm, so that its cluster shows it. */
  priority?: number;
  pin: ReactNode;
  /** Replaces `pin` in a list. */
  icon?: ReactNode;
  /** The content of its sheet. */
  renderDetails: (target: MapTarget, closeSheet: () => void) => ReactNode;
};

export type LayerContext = { t: TFunction; currentTime: number; formatAge: (instant: string) => string };

type MapLayer = {
  name: LayerName;
  roles: readonly Role[];
  listEntries: (map: Schemas['SiteMap'], context: LayerContext) => MapEntry[];
};

// An alarm's rank is its priority, so it comes before all of these.
export const RANKS = { device: 10, workOrder: 20, step: 25, person: 30, message: 40, other: 50 };

/** In the order of their chips. A chip's label is `map.layers.<name>`. */
export const MAP_LAYERS: MapLayer[] = [
  {
    name: 'alarms',
    roles: EMPLOYEE_ROLES,
    listEntries: (map, { t, formatAge }) =>
      map.alarms.map((alarm) => ({
        ...alarm,
        rank: alarm.priority,
        title: alarm.name,
        subtitle: `${alarm.device_name} · ${t('map.ago', { duration: formatAge(alarm.triggered_at) })}`,
        pin: <PriorityBadge priority={alarm.priority} />,
        renderDetails: (target) => (
          <AlarmDetails
            eventId={alarm.id}
            target={{ ...target, label: alarm.device_name, deviceId: alarm.device_id }}
          />
        ),
      })),
  },
  {
    name: 'work_orders',
    roles: ROLES,
    listEntries: (map, { t }) => [
      ...map.work_steps.map((step) => createStepEntry(step, t)),
      ...map.work_orders.map((workOrder) => ({
        ...workOrder,
        rank: RANKS.workOrder,
        title: workOrder.name,
        subtitle: `${workOrder.reference} · ${workOrder.device_name}`,
        pin: <IconPin icon="work" />,
        renderDetails: (target: MapTarget) => (
          <WorkOrderDetails
            workOrderId={workOrder.id}
            dueAt={workOrder.due_at}
            target={{ ...target, label: workOrder.device_name }}
          />
        ),
      })),
    ],
  },
  {
    name: 'user_positions',
    roles: EMPLOYEE_ROLES,
    listEntries: (map, { t, currentTime, formatAge }) =>
      map.user_positions
        .filter((person) => currentTime - Date.parse(person.recorded_at) < POSITION_LIFETIME_MS)
        .map((person) => ({
          ...person,
          rank: RANKS.person,
          title: person.name,
          subtitle: t('map.lastSeen', { duration: formatAge(person.recorded_at) }),
          pin: <PersonPin name={person.name} age={formatAge(person.recorded_at)} />,
          icon: <Avatar name={person.name} size={36} />,
          renderDetails: (target) => <TargetButtons target={target} />,
        })),
  },
  {
    name: 'devices',
    roles: EMPLOYEE_ROLES,
    listEntries: (map) => map.devices.map(createDeviceEntry),
  },
  {
    name: 'messages',
    roles: ROLES,
    listEntries: (map, { t, formatAge }) =>
      map.messages.map((message) => ({
        ...message,
        rank: RANKS.message,
        title: t('map.messageFrom', { name: message.name }),
        subtitle: t('map.ago', { duration: formatAge(message.sent_at) }),
        pin: <IconPin icon="message" />,
        renderDetails: (target) => <MessageDetails message={message} target={target} />,
      })),
  },
  {
    name: 'widgets',
    roles: EMPLOYEE_ROLES,
    listEntries: (map, { t }) =>
      map.widgets.map((widget) => ({
        ...widget,
        rank: RANKS.other,
        title: widget.name || t('map.layers.widgets'),
        pin: <IconPin icon="arView" />,
        renderDetails: (_target, closeSheet) => (
          <AnchoredWidgetSheetContent widgetId={widget.id} onClose={closeSheet} />
        ),
      })),
  },
];

export function createDeviceEntry(device: Schemas['MapDevice']): MapEntry {
  return {
    ...device,
    rank: RANKS.device,
    title: device.name,
    pin: device.tag ? <DevicePin tag={device.tag} /> : <IconPin icon="device" />,
    icon: <IconPin icon="device" />,
    renderDetails: (target) => (
      <DeviceDetails
        deviceId={device.id}
        initialTagId={device.tag?.id}
        target={{ ...target, deviceId: device.id }}
      />
    ),
  };
}

function createStepEntry(step: Schemas['MapStep'], t: TFunction): MapEntry {
  return {
    ...step,
    id: `${step.id}/${step.step_id}`,
    rank: RANKS.step,
    title: step.text.split('\n')[0] ?? '',
    subtitle: t('map.step', { reference: step.reference, number: step.step_index + 1 }),
    pin: <IconPin icon="wrench" />,
    renderDetails: (target) => <WorkOrderDetails workOrderId={step.id} target={target} />,
  };
}
