import { callApi } from '@/lib/api/client';
import { isNetworkError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { getServices } from '@/services/registry';

type WalkableGrid = Schemas['WalkableGrid'];

/**
 * Returns the site's grid from the phone if it has `revision`, else from the server. Offline, an older one
 * is returned. A grid is a file because it can exceed the 2 MB that Android allows an AsyncStorage value.
 */
export async function loadGrid({
  id,
  revision,
}: Pick<Schemas['Site'], 'id' | 'revision'>): Promise<WalkableGrid> {
  const { files } = getServices();
  const path = `document/grids/${id}.json` as const;
  const storedGrid = JSON.parse((await files.readText(path)) ?? 'null') as WalkableGrid | null;
  if (storedGrid && storedGrid.revision >= revision) return storedGrid;
  try {
    const grid = await callApi((api) => api.GET('/sites/{id}/grid', { params: { path: { id } } }));
    // A full disk must not stop navigation while the server is in reach.
    await files.writeText(path, JSON.stringify(grid)).catch(getServices().crashReporter.recordError);
    return grid;
  } catch (error) {
    if (storedGrid && isNetworkError(error)) return storedGrid;
    throw error;
  }
}
