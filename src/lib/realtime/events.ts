import type { Schemas } from '@/lib/api/types';

export type TagUpdate = Omit<Schemas['Sample'], 'is_stale'> & { tag_id: string; is_stale?: boolean };

type Position = { site_id: string; x: number; y: number; recorded_at: string };

export type ServerEvents = {
  'alarm:event': (event: Schemas['AlarmEvent']) => void;
  'alarm:shelving': (alarm: Pick<Schemas['Alarm'], 'id' | 'shelved_until'>) => void;
  'conversation:change': (payload: object) => void;
  'conversation:read': (conversation: { id: string }) => void;
  'message:new': (message: Schemas['Message']) => void;
  'anchor:changed': (payload: object) => void;
  'hub:changed': (payload: object) => void;
  'notification:new': (notification: Schemas['Notification']) => void;
  'notification:read': (payload: object) => void;
  'position:remove': (payload: { user_id: string }) => void;
  'position:update': (position: Position & { user_id: string; name: string }) => void;
  'site:changed': (payload: object) => void;
  'source:status': (source: Pick<Schemas['DataSource'], 'id' | 'status'>) => void;
  'tag:update': (updates: TagUpdate[]) => void;
  'work_order:update': (workOrder: { id: string }) => void;
};

export type ClientEvents = {
  'position:update': (position: Position) => void;
  'tag:subscribe': (
    subscription: { tag_ids: string[] },
    handleAnswer: (answer: { code?: string }) => void,
  ) => void;
};
