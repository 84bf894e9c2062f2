import { SyncScreen } from '@/screens/sync/sync-screen';

export const workRoutes = {
  Sync: { screen: SyncScreen, linking: 'sync' },
};
