import type { Annunciator } from '@/services/annunciator';

/** Logs instead of sounding, because a browser refuses to play before the first tap. */
export const standInAnnunciator: Annunciator = {
  start() {
    console.info('Annunciator started');
    return () => console.info('Annunciator stopped');
  },
};
