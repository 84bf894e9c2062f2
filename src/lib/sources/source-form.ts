import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';
import { decimalText, requiredText } from '@/lib/form-schemas';

type DataSource = Schemas['DataSource'];

export const SOURCE_KINDS = ['opcua', 'mqtt', 'modbus'] as const;
export const SECURITY_MODES = ['sign_and_encrypt', 'sign', 'none'] as const;
export const PROTOCOL_NAMES = { opcua: 'OPC UA', mqtt: 'MQTT', modbus: 'Modbus TCP' };

export const sourceSchema = z.object({
  kind: z.enum(SOURCE_KINDS),
  name: requiredText,
  endpoint: requiredText,
  security_mode: z.enum(SECURITY_MODES),
  username: z.string().trim(),
  password: z.string(),
  topic_filters: z.string(),
  unit_id: decimalText,
  sampling_interval_ms: decimalText,
});

export type SourceValues = z.input<typeof sourceSchema>;

export function getSourceValues(source: DataSource | null): SourceValues {
  return {
    kind: source?.kind ?? 'opcua',
    name: source?.name ?? '',
    endpoint: source?.endpoint ?? '',
    security_mode: source?.security_mode ?? 'sign_and_encrypt',
    username: source?.username ?? '',
    password: '',
    topic_filters: source?.topic_filters.join('\n') ?? '',
    unit_id: String(source?.unit_id ?? 1),
    sampling_interval_ms: String(source?.sampling_interval_ms ?? 250),
  };
}

/** Keeps only the fields of the chosen protocol. An empty password leaves the stored one as it is. */
export function buildSourceRequest(values: z.output<typeof sourceSchema>): Schemas['DataSourceRequest'] {
  const { kind, name, endpoint, security_mode, username, password, sampling_interval_ms, unit_id } = values;
  const common = { kind, name, endpoint };
  if (kind === 'modbus') return { ...common, security_mode: 'none', unit_id, sampling_interval_ms };
  const login = { username, password: (username && password) || undefined };
  if (kind === 'opcua') return { ...common, ...login, security_mode, sampling_interval_ms };
  return {
    ...common,
    ...login,
    security_mode: security_mode === 'none' ? 'none' : 'sign_and_encrypt',
    topic_filters: values.topic_filters
      .split('\n')
      .map((line) => line.trim())
      .filter(Boolean),
  };
}

export function getDefaultPort({ kind, security_mode }: SourceValues): number {
  return { opcua: 4840, mqtt: security_mode === 'none' ? 1883 : 8883, modbus: 502 }[kind];
}
