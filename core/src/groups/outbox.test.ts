import { findNextEntry, isEntryDelivered } from './outbox';

const REFUSED = { status: 'refused', errorCode: 'not_a_member' };
const SENT = { status: 'sent', sentAt: 100 };

function createEntry(requestId, groupId, delivery = { status: 'queued' }) {
  return { requestId, groupId, userId: 'author', text: 'Hello', createdAt: 0, delivery };
}

describe('findNextEntry', () => {
  it('returns the earliest queued entry', () => {
    const entries = [createEntry('a', 'club', SENT), createEntry('b', 'club'), createEntry('c', 'club')];

    expect(findNextEntry(entries).requestId).toBe('b');
  });

  it('blocks the entries after a refused entry of the same group', () => {
    expect(findNextEntry([createEntry('a', 'club', REFUSED), createEntry('b', 'club')])).toBeUndefined();
  });

  it('continues with another group after a refused entry', () => {
    const entries = [createEntry('a', 'club', REFUSED), createEntry('b', 'club'), createEntry('c', 'trip')];

    expect(findNextEntry(entries).requestId).toBe('c');
  });
});

describe('isEntryDelivered', () => {
  it('matches a queued entry whose reply was lost', () => {
    const messages = [{ userId: 'author', requestId: 'a', sentAt: 100 }];

    expect(isEntryDelivered(createEntry('a', 'club'), messages)).toBe(true);
  });

  it("does not match another user's message with the same requestId", () => {
    const messages = [{ userId: 'other', requestId: 'a', sentAt: 100 }];

    expect(isEntryDelivered(createEntry('a', 'club'), messages)).toBe(false);
  });

  it('matches a sent entry that is older than the loaded messages', () => {
    const messages = [{ userId: 'other', requestId: 'b', sentAt: 101 }];

    expect(isEntryDelivered(createEntry('a', 'club', SENT), messages)).toBe(true);
  });
});
