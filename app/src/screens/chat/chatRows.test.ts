import { createChatRows } from './chatRows';

function createMessage(id, userId, dayOfMonth, hour) {
  return { id, userId, sentAt: new Date(2027, 2, dayOfMonth, hour).getTime() };
}

function createEntry(dayOfMonth) {
  const createdAt = new Date(2027, 2, dayOfMonth, 12).getTime();
  return { requestId: 'request', groupId: 'club', createdAt, delivery: { status: 'queued' } };
}

function getRowTypes(history, outboxEntries = []) {
  return createChatRows(history, outboxEntries, 'UTC').map((row) => row.type);
}

const messages = [
  createMessage('c', 'jonas', 2, 10),
  createMessage('b', 'jonas', 2, 9),
  createMessage('a', 'jonas', 1, 23),
];
const wholeChat = { messages, hasOlderMessages: false };

describe('createChatRows', () => {
  it('puts a separator before the first message of each day', () => {
    expect(getRowTypes(wholeChat)).toEqual(['day', 'message', 'day', 'message', 'message']);
  });

  it('only prepends rows when an older page loads', () => {
    const rowsBefore = createChatRows({ messages: messages.slice(0, 1), hasOlderMessages: true }, [], 'UTC');

    expect(createChatRows(wholeChat, [], 'UTC').slice(-rowsBefore.length)).toEqual(rowsBefore);
  });

  it("ends an author's run at the end of each day", () => {
    const messageRows = createChatRows(wholeChat, [], 'UTC').filter((row) => row.type === 'message');

    expect(messageRows.map((row) => row.isLastOfRun)).toEqual([true, false, true]);
  });

  it('puts a separator before an outbox entry of a later day', () => {
    expect(getRowTypes(wholeChat, [createEntry(3)]).slice(-2)).toEqual(['day', 'outbox']);
  });

  it('repeats no separator for an outbox entry of an earlier day', () => {
    expect(getRowTypes(wholeChat, [createEntry(1)]).slice(-2)).toEqual(['message', 'outbox']);
  });
});
