import { USER_ID } from '@/test/builders';
import { buildChatMessage } from '@/test/chatBuilders';
import { getChatWindow, listEvictableIds, listUnreadMessages } from './chat';
import { buildChatEntries } from './chatEntries';

const buildMessages = (...sequences) => sequences.map((sequence) => buildChatMessage({ sequence }));
const listSequences = (messages) => messages.map(({ sequence }) => sequence);

describe('getChatWindow', () => {
  it('orders messages by sequence', () => {
    expect(listSequences(getChatWindow(buildMessages(2, 3, 1), 1).messages)).toEqual([1, 2, 3]);
  });

  it('leaves out an old message that the pull delivered', () => {
    const anonymizedMessage = buildChatMessage({ sequence: 4, revision: 9, authorId: null });

    expect(listSequences(getChatWindow([anonymizedMessage, ...buildMessages(60, 61)], 9).messages)).toEqual([60, 61]);
  });

  it('continues across a tombstone', () => {
    const tombstone = buildChatMessage({ sequence: 2, deleted: true });

    expect(listSequences(getChatWindow([tombstone, ...buildMessages(1, 3)], 1).messages)).toEqual([1, 3]);
  });

  it('keeps the history when the socket is ahead of the pull', () => {
    const socketMessage = buildChatMessage({ sequence: 90, revision: 95 });

    expect(listSequences(getChatWindow([...buildMessages(1, 2), socketMessage], 5).messages)).toEqual([1, 2, 90]);
  });

  it.each([
    [[7, 8], 'message-7'],
    [[3, 7, 8], 'message-7'],
    [[1, 2], undefined],
    [[], undefined],
  ])('pages back from the sequences %j with the cursor %s', (sequences, cursor) => {
    expect(getChatWindow(buildMessages(...sequences), 1).previousPageCursor).toBe(cursor);
  });
});

describe('listUnreadMessages', () => {
  const reader = { userId: USER_ID, joinedAt: '2027-01-01T00:00:00.000Z', lastReadSequence: 5 };

  it.each([
    ['a message after the marker', { sequence: 6 }, 1],
    ['the message at the marker', { sequence: 5 }, 0],
    ["the reader's own message", { sequence: 6, authorId: USER_ID }, 0],
    ['a message from before the reader joined', { sequence: 6, sentAt: '2026-12-31T10:00:00.000Z' }, 0],
  ])('decides on %s', (_description, overrides, unreadCount) => {
    expect(listUnreadMessages([buildChatMessage(overrides)], reader)).toHaveLength(unreadCount);
  });
});

it('evicts the oldest messages', () => {
  expect(listEvictableIds(buildMessages(3, 1, 2), 2)).toEqual(['message-1']);
});

describe('buildChatEntries', () => {
  const messages = ['2027-01-07T23:58', '2027-01-07T23:59', '2027-01-08T00:01'].map((localTime, index) =>
    buildChatMessage({ sequence: index + 1, sentAt: new Date(localTime).toISOString() }),
  );

  function listEntries(overrides = {}) {
    const entries = buildChatEntries({
      messages,
      unsentEntries: [],
      newMessages: [],
      hasPreviousPage: false,
      ...overrides,
    });
    return entries.map(({ sequence, date, newCount }) => sequence ?? { date, newCount });
  }

  it('starts each local day with a separator', () => {
    expect(listEntries()).toEqual([{ date: '2027-01-07' }, 1, 2, { date: '2027-01-08' }, 3]);
  });

  it('marks the first new message within a day', () => {
    expect(listEntries({ newMessages: messages.slice(1) }).slice(1, 4)).toEqual([1, { newCount: 2 }, 2]);
  });

  it("merges the marker with its day's separator", () => {
    expect(listEntries({ newMessages: messages.slice(2) }).slice(3)).toEqual([{ date: '2027-01-08', newCount: 1 }, 3]);
  });

  it('puts no separator below a previous page', () => {
    expect(listEntries({ hasPreviousPage: true })).toEqual([1, 2, { date: '2027-01-08' }, 3]);
  });
});
