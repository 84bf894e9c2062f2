import { expect } from '@playwright/test';

/** Creates a site whose floor spans (0, 0) to (20, 20), and returns it once it is built. */
export async function createSite(admin, name = 'Pump house') {
  const scan = {
    trajectory: [[10, 10, 1.4]],
    planes: [
      {
        vertices: [
          [0, 0, 0],
          [20, 0, 0],
          [20, 20, 0],
          [0, 20, 0],
        ],
      },
    ],
  };
  const { id } = await admin.post('/sites', { name, scan });
  await expect.poll(async () => (await admin.get(`/sites/${id}`)).floor_status).toBe('ready');
  return admin.get(`/sites/${id}`);
}
