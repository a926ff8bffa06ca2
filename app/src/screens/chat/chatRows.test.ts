import { createChatRows } from './chatRows';

function createMessage(userId, dayOfMonth, hour, minute = 0) {
  const sentAt = Date.UTC(2027, 2, dayOfMonth, hour, minute);
  return { id: String(sentAt), userId, sentAt };
}

function createEntry(dayOfMonth) {
  const createdAt = Date.UTC(2027, 2, dayOfMonth, 12);
  return {
    requestId: 'request',
    groupId: 'club',
    userId: 'jonas',
    createdAt,
    delivery: { status: 'queued' },
  };
}

/** `messages` is oldest first. */
function createRows(messages, { outboxEntries = [], hasOlderMessages = false, timeZone = 'UTC' } = {}) {
  return createChatRows({ messages: messages.toReversed(), hasOlderMessages }, outboxEntries, timeZone);
}

function getTypes(rows) {
  return rows.map((row) => row.type);
}

function getRunPositions(rows) {
  return rows
    .filter((row) => row.type !== 'day')
    .map(({ isFirstOfRun, isLastOfRun }) => {
      if (isFirstOfRun) return isLastOfRun ? 'only' : 'first';
      return isLastOfRun ? 'last' : 'middle';
    });
}

describe('day separators', () => {
  const messages = [
    createMessage('jonas', 1, 23),
    createMessage('jonas', 2, 9),
    createMessage('jonas', 2, 10),
  ];

  it('puts one before the first message of each day', () => {
    expect(getTypes(createRows(messages))).toEqual(['day', 'message', 'day', 'message', 'message']);
  });

  it('uses the days of timeZone', () => {
    const rows = createRows(messages, { timeZone: 'Asia/Makassar' });

    expect(getTypes(rows)).toEqual(['day', 'message', 'message', 'message']);
  });

  it('only prepends rows when an older page loads', () => {
    const rowsBefore = createRows(messages.slice(-1), { hasOlderMessages: true });

    expect(createRows(messages).slice(-rowsBefore.length)).toEqual(rowsBefore);
  });

  it('puts one before an outbox entry of a later day', () => {
    const rows = createRows(messages, { outboxEntries: [createEntry(3)] });

    expect(getTypes(rows).slice(-2)).toEqual(['day', 'outbox']);
  });

  it('repeats none for an outbox entry of an earlier day', () => {
    const rows = createRows(messages, { outboxEntries: [createEntry(1)] });

    expect(getTypes(rows).slice(-2)).toEqual(['message', 'outbox']);
  });
});

describe('runs', () => {
  it("groups an author's messages that are at most 10 minutes apart", () => {
    const rows = createRows([0, 10, 20].map((minute) => createMessage('jonas', 1, 9, minute)));

    expect(getRunPositions(rows)).toEqual(['first', 'middle', 'last']);
  });

  it.each([
    ['another author', createMessage('jonas', 1, 9), createMessage('amira', 1, 9, 1)],
    ['a gap of 11 minutes', createMessage('jonas', 1, 9), createMessage('jonas', 1, 9, 11)],
    ['midnight', createMessage('jonas', 1, 23, 59), createMessage('jonas', 2, 0)],
  ])('ends a run at %s', (_boundary, message, nextMessage) => {
    expect(getRunPositions(createRows([message, nextMessage]))).toEqual(['only', 'only']);
  });

  it('continues a run with an outbox entry', () => {
    const rows = createRows([createMessage('jonas', 1, 11, 59)], { outboxEntries: [createEntry(1)] });

    expect(getRunPositions(rows)).toEqual(['first', 'last']);
  });
});
