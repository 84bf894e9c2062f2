import { buildWidgetRequest, createWidgetSchema, getWidgetValues } from '@/lib/hmi/widget-form';

const gaugeValues = { ...getWidgetValues(null), tag_id: 'tag-1' };

test.each([
  [{ tag_id: null }, 'tag_id'],
  [{ min: '10', max: '10' }, 'max'],
  [{ min: '' }, 'min'],
  [{ normal_min: '80', normal_max: '20' }, 'normal_max'],
  [{ precision: '1.5' }, 'precision'],
  [{ kind: 'link', url: 'pump manual' }, 'url'],
  [{ kind: 'image', media: { id: 'file-1', kind: 'pdf' } }, 'media'],
])('%j is refused at %s', (changes, field) => {
  const { error } = createWidgetSchema(true).safeParse({ ...gaugeValues, ...changes });

  expect(error.issues.map(({ path }) => path[0])).toEqual([field]);
});

test('a widget outside any hub needs an anchor', () => {
  expect(createWidgetSchema(false).safeParse(gaugeValues).error.issues[0].path).toEqual(['anchor']);
});

test('limits are read with a decimal comma and in Arabic digits', () => {
  expect(buildWidgetRequest({ ...gaugeValues, min: '-2,5', max: '١٢' }).config).toMatchObject({
    min: -2.5,
    max: 12,
  });
});

test('a link does not keep the tag that was chosen for another kind', () => {
  expect(
    buildWidgetRequest({ ...gaugeValues, kind: 'link', url: 'https://plant.example' }).tag_id,
  ).toBeNull();
});
