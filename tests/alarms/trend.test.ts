import { formatByteSize } from '@/lib/byte-sizes';
import { appendLiveValue, splitIntoRuns, summarizeTrend } from '@/lib/trend';

function createHistory(...buckets) {
  return {
    bucket_seconds: 60,
    buckets: buckets.map(({ minute, ...values }) => ({
      ...{
        ts: new Date(minute * 60_000).toISOString(),
        min: 5,
        max: 5,
        mean: 5,
        sample_count: 1,
        has_gap: false,
      },
      ...values,
    })),
  };
}

function getRunLengths(history) {
  return splitIntoRuns(history).map((run) => run.length);
}

test('a steady value is one line', () => {
  expect(getRunLengths(createHistory({ minute: 0 }, { minute: 1, sample_count: 0 }))).toEqual([2]);
});

test('a missing bucket breaks the line', () => {
  expect(getRunLengths(createHistory({ minute: 0 }, { minute: 1 }, { minute: 3 }))).toEqual([2, 1]);
});

test('an outage inside a bucket breaks the line', () => {
  expect(getRunLengths(createHistory({ minute: 0 }, { minute: 1, has_gap: true }, { minute: 2 }))).toEqual([
    2, 1,
  ]);
});

test('the line ends at the live value', () => {
  const trend = { ...createHistory({ minute: 0 }), startTime: 0, endTime: 60_000 };

  expect(splitIntoRuns(appendLiveValue(trend, 85))[0].at(-1)).toMatchObject({ time: 60_000, mean: 85 });
});

test('the live value is not joined across an outage', () => {
  const trend = { ...createHistory({ minute: 0 }), startTime: 0, endTime: 600_000 };

  expect(getRunLengths(appendLiveValue(trend, 85))).toEqual([1, 1]);
});

test('the summary keeps the spike and weights buckets by time', () => {
  const history = createHistory(
    { minute: 0, max: 95, mean: 15, sample_count: 60 },
    { minute: 1, sample_count: 0 },
  );

  expect(summarizeTrend(history)).toEqual({ min: 5, max: 95, mean: 10 });
});

test.each([
  [0, '0 B'],
  [12_449_000, '12.4 MB'],
  [3e15, '3000 TB'],
])('%d bytes are written as %s', (byteCount, expected) => {
  expect(formatByteSize(byteCount)).toBe(expected);
});
