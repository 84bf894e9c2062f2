export const SCALE = { min: 0, max: 100, normal_min: 20, normal_max: 80, unit: '°C', precision: 1 };

export function createWidget(index = 0, overrides = {}) {
  return {
    id: `widget-${index}`,
    kind: 'gauge',
    config: { title: `Bearing ${index}`, ...SCALE },
    tag: { id: `tag-${index}`, name: 'Bearing', unit: '°C', data_type: 'number' },
    media: null,
    alarm_priority: null,
    ...overrides,
  };
}

export function createInput(value, quality = 'good') {
  return { sample: { value, quality }, isOffline: false, lastSeenText: null };
}
