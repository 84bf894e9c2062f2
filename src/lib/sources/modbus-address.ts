import { z } from 'zod';

import { parseDecimal } from '@/lib/numbers';

export const MODBUS_TABLES = ['holding', 'input', 'coil', 'discrete'] as const;
export const BYTE_ORDERS = ['ABCD', 'CDAB', 'BADC', 'DCBA'] as const;
export const VALUE_TYPES = [
  'uint16',
  'int16',
  'float32',
  'uint32',
  'int32',
  'float64',
  'uint64',
  'int64',
] as const;

export type ModbusTable = (typeof MODBUS_TABLES)[number];
export type ModbusLocation = { table: ModbusTable; address: number };

const TABLE_PREFIXES = { coil: '0', discrete: '1', input: '3', holding: '4' };
const MAX_ADDRESS = 65_535;
const MAX_UNIT_ID = 255;

export const modbusFields = {
  /** Whether `address` is a reference number from a manual, or the zero-based address in `table`. */
  convention: z.enum(['reference', 'literal']),
  table: z.enum(MODBUS_TABLES),
  address: z.string(),
  valueType: z.enum(VALUE_TYPES),
  byteOrder: z.enum(BYTE_ORDERS),
  bit: z.string(),
  scale: z.string(),
  offset: z.string(),
  unitId: z.string(),
};

export type ModbusValues = z.infer<z.ZodObject<typeof modbusFields>>;
type FieldErrors = Partial<Record<keyof ModbusValues, string>>;

function parseInteger(text: string, maximum: number): number | null {
  const value = /[.,٫]/.test(text) ? null : parseDecimal(text);
  return value !== null && Number.isInteger(value) && value >= 0 && value <= maximum ? value : null;
}

export function isBitTable(table: ModbusTable): boolean {
  return table === 'coil' || table === 'discrete';
}

export function getBitCount(valueType: ModbusValues['valueType']): number {
  return Number(valueType.slice(-2));
}

export function formatReference({ table, address }: ModbusLocation): string {
  return TABLE_PREFIXES[table] + String(address + 1).padStart(4, '0');
}

/** `40001` and `400001` are both holding register 0. */
export function parseReference(text: string): ModbusLocation | null {
  const digits = text.trim();
  const table = MODBUS_TABLES.find((name) => Number(TABLE_PREFIXES[name]) === parseDecimal(digits.charAt(0)));
  const number = parseInteger(digits.slice(1), MAX_ADDRESS + 1);
  return table && number && [5, 6].includes(digits.length) ? { table, address: number - 1 } : null;
}

export function getLocation(
  values: Pick<ModbusValues, 'convention' | 'table' | 'address'>,
): ModbusLocation | null {
  if (values.convention === 'reference') return parseReference(values.address);
  const address = parseInteger(values.address, MAX_ADDRESS);
  return address === null ? null : { table: values.table, address };
}

/** Which of the optional fields apply to the chosen table and type. */
export function getModbusShape(values: ModbusValues): {
  isRegister: boolean;
  hasBit: boolean;
  isNumber: boolean;
} {
  const isRegister = !isBitTable(getLocation(values)?.table ?? values.table);
  const hasBit = isRegister && !values.valueType.startsWith('float');
  return { isRegister, hasBit, isNumber: isRegister && !(hasBit && values.bit.trim()) };
}

/** Returns an error code for each invalid field. */
export function validateModbusValues(values: ModbusValues): FieldErrors {
  const { hasBit, isNumber } = getModbusShape(values);
  const errors: FieldErrors = {};
  if (!getLocation(values)) {
    errors.address = values.convention === 'reference' ? 'reference_invalid' : 'address_invalid';
  }
  if (hasBit && values.bit.trim() && parseInteger(values.bit, getBitCount(values.valueType) - 1) === null) {
    errors.bit = 'bit_invalid';
  }
  if (isNumber && !parseDecimal(values.scale)) errors.scale = 'scale_invalid';
  if (isNumber && parseDecimal(values.offset) === null) errors.offset = 'number_invalid';
  if (values.unitId.trim() && parseInteger(values.unitId, MAX_UNIT_ID) === null)
    errors.unitId = 'unit_id_invalid';
  return errors;
}

/** Returns null while any field is invalid. */
export function buildModbusNodeId(values: ModbusValues): string | null {
  const location = getLocation(values);
  if (!location || Object.keys(validateModbusValues(values)).length > 0) return null;
  const { isRegister, isNumber } = getModbusShape(values);
  const options = [
    isRegister && `type=${values.valueType}&order=${values.byteOrder}`,
    isRegister && !isNumber && `bit=${parseDecimal(values.bit)}`,
    isNumber && `scale=${parseDecimal(values.scale)}&offset=${parseDecimal(values.offset)}`,
    values.unitId.trim() && `unit_id=${parseDecimal(values.unitId)}`,
  ];
  return `${location.table}:${location.address}?${options.filter(Boolean).join('&')}`;
}

/** Takes a node id as the server spells it, or an empty string for the defaults. */
export function parseModbusNodeId(nodeId: string): ModbusValues {
  const [, tableName, address, query = ''] = /^(\w+):(\d+)\??(.*)$/.exec(nodeId) ?? [];
  const table = MODBUS_TABLES.find((name) => name === tableName) ?? 'holding';
  const options = new URLSearchParams(query);
  return {
    convention: 'reference',
    table,
    address: address ? formatReference({ table, address: Number(address) }) : '',
    valueType: VALUE_TYPES.find((name) => name === options.get('type')) ?? 'uint16',
    byteOrder: BYTE_ORDERS.find((name) => name === options.get('order')) ?? 'ABCD',
    bit: options.get('bit') ?? '',
    scale: options.get('scale') ?? '1',
    offset: options.get('offset') ?? '0',
    unitId: options.get('unit_id') ?? '',
  };
}
