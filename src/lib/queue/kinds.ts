import { messageQueueKind } from '@/lib/messages/queue-kind';
import { workQueueKinds } from '@/lib/work/queue-kinds';

import type { QueueEntry, QueueKind, StoredItem } from './types';

/** Every kind of queue item. A name is stored with its items, so it must not change. */
const QUEUE_KINDS = {
  ...workQueueKinds,
  message: messageQueueKind,
};

type KindName = keyof typeof QUEUE_KINDS;
type PayloadOf<Name extends KindName> = Parameters<(typeof QUEUE_KINDS)[Name]['send']>[0];

export type NewQueueItem = { [Name in KindName]: QueueEntry<Name, PayloadOf<Name>> }[KindName];

/** A union that `kind` discriminates. */
export type QueueItem = { [Name in KindName]: StoredItem<Name, PayloadOf<Name>> }[KindName];

export function getQueueKind(item: StoredItem): QueueKind<unknown> {
  return QUEUE_KINDS[item.kind as KindName];
}
