import type { ReactNode } from 'react';

import { useMyWorkOrders } from '@/hooks/work/use-work-orders';

import { WorkOrderCard } from './work-order-card';

const MAX_CARD_COUNT = 3;

/** The user's open orders that are due first. */
export function MyWorkCards(): ReactNode {
  const workOrders = useMyWorkOrders().data ?? [];
  return workOrders
    .slice(0, MAX_CARD_COUNT)
    .map((workOrder) => <WorkOrderCard key={workOrder.id} workOrder={workOrder} />);
}
