import { STRINGS } from '@/constants/locales';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listEntries(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

/** Returns each key with its placeholders. A plural form may spell out its count. */
function describeEntries(strings) {
  const descriptions = listEntries(strings).map(([key, text]) => {
    const placeholders = (text.match(/{{\w+}}/g) ?? []).filter((name) => name !== '{{count}}');
    return `${key.replace(PLURAL_SUFFIX, '')} ${[...new Set(placeholders)].sort()}`;
  });
  return [...new Set(descriptions)].sort();
}

test.each(Object.entries(STRINGS))('%s has the same keys and placeholders in Arabic', (_, { en, ar }) => {
  expect(describeEntries(ar)).toEqual(describeEntries(en));
});

test.each(Object.entries(STRINGS))('%s has all six Arabic forms of each plural', (_, { ar }) => {
  const pluralKeys = listEntries(ar).flatMap(([key]) =>
    PLURAL_SUFFIX.test(key) ? key.replace(PLURAL_SUFFIX, '') : [],
  );

  expect(pluralKeys).toHaveLength(new Set(pluralKeys).size * 6);
});

test('no two areas define the same error code', () => {
  const codes = Object.values(STRINGS).flatMap(({ en }) => Object.keys(en.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
