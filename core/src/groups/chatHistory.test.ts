import { rangeRight } from 'es-toolkit';

import { appendOlderPage, createChatHistory, mergeLatestPage } from './chatHistory';

/** Returns the messages with `sentAt` from `last` down to `first`. */
function createMessages(first, last) {
  return rangeRight(first, last + 1).map((sentAt) => ({ id: `message-${sentAt}`, sentAt }));
}

describe('mergeLatestPage', () => {
  it('keeps a message that a new one evicts from the latest page', () => {
    const history = createChatHistory(createMessages(1, 30));

    expect(mergeLatestPage(history, createMessages(2, 31)).messages).toEqual(createMessages(1, 31));
  });

  it('drops a message that was deleted from the latest page', () => {
    const history = createChatHistory(createMessages(2, 31));
    const latestPage = [...createMessages(21, 31), ...createMessages(1, 19)];

    expect(mergeLatestPage(history, latestPage).messages).toEqual(latestPage);
  });

  it('drops the deleted oldest message of a short chat', () => {
    const history = createChatHistory(createMessages(1, 3));

    expect(mergeLatestPage(history, createMessages(2, 3)).messages).toEqual(createMessages(2, 3));
  });

  it('restarts the history when the latest page does not overlap it', () => {
    const history = createChatHistory(createMessages(1, 5));

    expect(mergeLatestPage(history, createMessages(41, 70))).toEqual({
      messages: createMessages(41, 70),
      hasOlderMessages: true,
    });
  });
});

describe('appendOlderPage', () => {
  const history = createChatHistory(createMessages(11, 40));

  it('ends the history at a page that is not full', () => {
    expect(appendOlderPage(history, history.messages.at(-1), createMessages(1, 10))).toEqual({
      messages: createMessages(1, 40),
      hasOlderMessages: false,
    });
  });

  it('ignores a page whose cursor is not the oldest loaded message', () => {
    const [staleCursor] = createMessages(5, 5);

    expect(appendOlderPage(history, staleCursor, createMessages(1, 4))).toBe(history);
  });
});
