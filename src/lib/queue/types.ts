import type { QueryClient } from '@tanstack/react-query';

import type { IconName } from '@/constants/icons';

export type QueueEntry<Kind extends string = string, Payload = unknown> = {
  /** A client uuid. The server answers a replay of it with the stored object. */
  id: string;
  kind: Kind;
  /** Items of one lane are sent one at a time, in order. Lanes do not wait for each other. */
  lane: string;
  payload: Payload;
};

export type StoredItem<Kind extends string = string, Payload = unknown> = QueueEntry<Kind, Payload> & {
  sequence: number;
  /** Epoch milliseconds. */
  createdAt: number;
  /** `rejected`: the server refused it. `late`: the server stored it, but it no longer has an effect. */
  status: 'pending' | 'rejected' | 'late';
  /** The error code that explains a status other than `pending`. */
  reasonCode?: string;
};

export type Delivery = { lateReasonCode: string } | void;

export type SendContext = {
  id: string;
  /** Write the response here before `send` returns, because the item then leaves the queue. */
  queryClient: QueryClient;
  /** Throws if the item's account has signed out. Call it between the requests of one item. */
  assertSignedIn: () => void;
};

export type QueueKind<Payload> = {
  /** Must be idempotent: it runs again after a lost response or a restart. */
  send(payload: Payload, context: SendContext): Promise<Delivery>;
  /** What the sync screen shows. */
  describe(payload: Payload): { icon: IconName; title: string; subtitle: string };
  /** Deletes the item's files, once it has left the queue. */
  release?(payload: Payload): Promise<unknown>;
};
