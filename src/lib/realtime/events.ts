import type { Schemas } from '@/lib/api/types';

export type TagUpdate = Schemas['Sample'] & { tag_id: string };

export type ServerEvents = {
  'alarm:event': (event: Schemas['AlarmEvent']) => void;
  'notification:new': (notification: Schemas['Notification']) => void;
  'notification:read': (payload: object) => void;
  'source:status': (source: Pick<Schemas['DataSource'], 'id' | 'status'>) => void;
  'tag:update': (updates: TagUpdate[]) => void;
};

export type ClientEvents = {
  'tag:subscribe': (subscription: { tag_ids: string[] }) => void;
};
