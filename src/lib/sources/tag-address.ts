import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';
import { decimalText, requiredText } from '@/lib/form-schemas';

import {
  buildModbusNodeId,
  getModbusShape,
  modbusFields,
  parseModbusNodeId,
  validateModbusValues,
} from './modbus-address';

type Tag = Schemas['Tag'];
type SourceKind = Schemas['DataSource']['kind'];

export const DATA_TYPES = ['number', 'bool', 'string'] as const;

const DEFAULT_STALE_AFTER_SECONDS = 300;

const addressFields = z.object({
  ...modbusFields,
  name: requiredText,
  unit: z.string(),
  device_id: z.string().nullable(),
  data_type: z.enum(DATA_TYPES),
  /** The node id of an OPC UA tag, or the topic of an MQTT tag. */
  node_id: z.string().trim(),
  jsonPath: z.string().trim(),
  stale_after_seconds: decimalText,
});

export type AddressValues = z.input<typeof addressFields>;

/** `motor.temp`, `$.motor.temp` and `values[0]` become JSON Pointers. A pointer stays as it is. */
export function convertToJsonPointer(path: string): string {
  if (!path || path.startsWith('/')) return path;
  const keys = path
    .replace(/^\$(?=[.[])/, '')
    .split(/[.[\]]/)
    .filter(Boolean);
  return keys.map((key) => `/${key.replaceAll('~', '~0').replaceAll('/', '~1')}`).join('');
}

export function getAddressValues(kind: SourceKind, nodeId: string, tag: Tag | null): AddressValues {
  const [topic = '', ...pointerParts] = nodeId.split('#');
  return {
    ...parseModbusNodeId(kind === 'modbus' ? nodeId : ''),
    name: tag?.name ?? '',
    unit: tag?.unit ?? '',
    device_id: tag?.device_id ?? null,
    data_type: tag?.data_type ?? 'number',
    node_id: kind === 'mqtt' ? topic : nodeId,
    jsonPath: kind === 'mqtt' ? pointerParts.join('#') : '',
    stale_after_seconds: String(tag?.stale_after_seconds ?? DEFAULT_STALE_AFTER_SECONDS),
  };
}

function validateAddress(kind: SourceKind, values: z.output<typeof addressFields>): Record<string, string> {
  if (kind === 'modbus') return validateModbusValues(values);
  if (!values.node_id.trim()) return { node_id: 'required' };
  return kind === 'mqtt' && /[+#]/.test(values.node_id) ? { node_id: 'topic_invalid' } : {};
}

export function createAddressSchema(
  kind: SourceKind,
): z.ZodType<Schemas['TagDefinitionRequest'], AddressValues> {
  return addressFields
    .superRefine((values, context) => {
      for (const [name, message] of Object.entries(validateAddress(kind, values))) {
        context.addIssue({ code: 'custom', path: [name], message });
      }
    })
    .transform((values) => {
      const { name, unit, device_id, data_type, node_id, stale_after_seconds } = values;
      const definition = { name, unit, device_id, data_type, node_id };
      if (kind === 'opcua') return definition;
      if (kind === 'mqtt') {
        const parts = [node_id, convertToJsonPointer(values.jsonPath)];
        return { ...definition, node_id: parts.filter(Boolean).join('#'), stale_after_seconds };
      }
      const modbusType = getModbusShape(values).isNumber ? ('number' as const) : ('bool' as const);
      return { ...definition, node_id: buildModbusNodeId(values) ?? '', data_type: modbusType };
    });
}
