import type { Schemas } from '@/lib/api/types';

const MAX_RESULT_COUNT = 50;

function buildSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Stands in for the server's search while offline: devices only, and no typos. */
export function searchDevices(devices: Schemas['Device'][], query: string): Schemas['SearchResult'][] {
  const words = query.split(/\s+/).map(buildSearchKey).filter(Boolean);
  if (words.length === 0) return [];
  return devices
    .filter((device) => words.every((word) => buildSearchKey(device.name).includes(word)))
    .slice(0, MAX_RESULT_COUNT)
    .map((device) => ({ ...device, kind: 'device', device_id: device.id, device_name: device.name }));
}
