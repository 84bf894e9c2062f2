import { hasSequenceGap, mergeMessages } from '@/lib/messages/received-messages';
import { buildThreadRows } from '@/lib/messages/thread-rows';

const NOTHING_UNREAD = { after: 0, through: 0 };

function createMessage(sequence, senderId = 'musa', localTime = '2026-03-02T09:00') {
  return {
    id: `message-${sequence}`,
    sequence,
    sender_id: senderId,
    sent_at: new Date(localTime).toISOString(),
  };
}

function buildRows(messages, options = {}) {
  return buildThreadRows({
    messages,
    queuedMessages: [],
    userId: 'rana',
    unreadRange: NOTHING_UNREAD,
    ...options,
  });
}

test('a day starts at local midnight', () => {
  const times = ['2026-03-02T23:58', '2026-03-02T23:59', '2026-03-03T00:00'];

  const rows = buildRows(times.map((time, index) => createMessage(index + 1, 'musa', time)));

  expect(rows.map((row) => row.startsDay)).toEqual([true, false, true]);
});

test('a run ends with another sender or a long pause', () => {
  const messages = [
    createMessage(1, 'musa'),
    createMessage(2, 'musa'),
    createMessage(3, 'dana'),
    createMessage(4, 'dana', '2026-03-02T09:30'),
  ];

  expect(buildRows(messages).map((row) => row.startsRun)).toEqual([true, false, true, true]);
});

test('the unread separator skips the user’s own messages', () => {
  const messages = [createMessage(1), createMessage(2, 'rana'), createMessage(3), createMessage(4)];

  const rows = buildRows(messages, { unreadRange: { after: 1, through: 4 } });

  expect(rows.map((row) => row.startsUnread)).toEqual([false, false, true, false]);
});

test('a message that arrives in an open thread gets no unread separator', () => {
  const rows = buildRows([createMessage(1), createMessage(2)], { unreadRange: { after: 1, through: 1 } });

  expect(rows.some((row) => row.startsUnread)).toBe(false);
});

test('a message that is both stored and still queued has one row', () => {
  const queuedMessages = ['message-1', 'unsent'].map((id) => ({ id, createdAt: Date.now() }));

  const rows = buildRows([createMessage(1, 'rana')], { queuedMessages });

  expect(rows.map((row) => [row.id, Boolean(row.queued)])).toEqual([
    ['message-1', false],
    ['unsent', true],
  ]);
});

test('fetched pages replace the received messages that they overlap or precede', () => {
  const fetched = [6, 5].map((sequence) => createMessage(sequence));
  const received = [2, 8, 6, 7].map((sequence) => createMessage(sequence));

  expect(mergeMessages(fetched, received).map((message) => message.sequence)).toEqual([5, 6, 7, 8]);
});

test.each([
  [[], false],
  [[4, 5, 6], false],
  [[4, 6], true],
])('sequences %j have a gap: %s', (sequences, expected) => {
  expect(hasSequenceGap(sequences.map((sequence) => createMessage(sequence)))).toBe(expected);
});
