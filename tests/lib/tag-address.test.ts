import { parseReference } from '@/lib/sources/modbus-address';
import { buildSourceRequest, getSourceValues, sourceSchema } from '@/lib/sources/source-form';
import { convertToJsonPointer, createAddressSchema, getAddressValues } from '@/lib/sources/tag-address';

function submitAddress(kind, nodeId, values = {}) {
  return createAddressSchema(kind).safeParse({
    ...getAddressValues(kind, nodeId, null),
    name: 'Tag',
    ...values,
  });
}

function submitSource(values) {
  const defaults = { ...getSourceValues(null), name: 'PLC', endpoint: 'plc' };
  return buildSourceRequest(sourceSchema.parse({ ...defaults, ...values }));
}

test.each([
  ['40001', { table: 'holding', address: 0 }],
  ['400001', { table: 'holding', address: 0 }],
  ['٣٠٠١٠', { table: 'input', address: 9 }],
  ['00001', { table: 'coil', address: 0 }],
  ['40000', null],
  ['100', null],
  ['20001', null],
  ['465537', null],
])('the reference number %s is %j', (text, expectedLocation) => {
  expect(parseReference(text)).toEqual(expectedLocation);
});

test('a literal address of 40001 is sent as typed', () => {
  const { data } = submitAddress('modbus', '', { convention: 'literal', address: '40001' });

  expect(data?.node_id).toMatch(/^holding:40001\?/);
});

test('a stored Modbus address survives the form unchanged', () => {
  const nodeId = 'input:12000?type=int32&order=CDAB&scale=0.1&offset=-40&unit_id=3';

  expect(submitAddress('modbus', nodeId).data?.node_id).toBe(nodeId);
});

test('a scale with a decimal comma is sent with a point', () => {
  expect(submitAddress('modbus', 'holding:0', { scale: '0,1' }).data?.node_id).toContain('scale=0.1');
});

test.each(['coil:3', 'holding:3?bit=15'])('%s makes an on/off tag', (nodeId) => {
  expect(submitAddress('modbus', nodeId).data?.data_type).toBe('bool');
});

test('a bit beyond the type is an error on its field', () => {
  const { error } = submitAddress('modbus', 'holding:0', { bit: '16' });

  expect(error?.issues).toMatchObject([{ path: ['bit'], message: 'bit_invalid' }]);
});

test.each([
  ['motor.temp', '/motor/temp'],
  ['$.values[0].a/b', '/values/0/a~1b'],
  ['/a.b', '/a.b'],
  ['', ''],
])('the JSON path %j is the pointer %j', (path, expectedPointer) => {
  expect(convertToJsonPointer(path)).toBe(expectedPointer);
});

test('a topic with a wildcard is refused', () => {
  expect(submitAddress('mqtt', 'plant/+').error?.issues[0]?.message).toBe('topic_invalid');
});

test('a new OPC UA source signs and encrypts', () => {
  expect(submitSource({}).security_mode).toBe('sign_and_encrypt');
});

test('a login typed for another protocol is not sent with a Modbus source', () => {
  expect(submitSource({ kind: 'modbus', username: 'a', password: 'b' })).not.toHaveProperty('password');
});
