import { buildCoachMessage, createTestId } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import type { CoachResponse } from '../../api';
import type { CoachMessage } from '../../records';
import { createExchangeWrites, getNextTimestamp, selectCoachHistory } from '../conversation';

/** Builds messages whose text and createdAt are 1 through `count`. */
function buildMessages(count: number): CoachMessage[] {
  return Array.from({ length: count }, (_, index) =>
    buildCoachMessage({ text: String(index + 1), createdAt: index + 1 }),
  );
}

describe('selectCoachHistory', () => {
  it('keeps the last 10 messages', () => {
    const history = selectCoachHistory({ messages: buildMessages(12), contextChangedAt: null });

    expect(history.map(({ text }) => Number(text))).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  });

  it('omits messages up to contextChangedAt', () => {
    const history = selectCoachHistory({ messages: buildMessages(4), contextChangedAt: 3 });

    expect(history).toEqual([{ role: 'user', text: '4' }]);
  });
});

describe('getNextTimestamp', () => {
  it('returns now when the conversation is older', () => {
    expect(getNextTimestamp({ messages: buildMessages(4), contextChangedAt: 2 }, 100)).toBe(100);
  });

  it('follows the last message when the clock is behind', () => {
    expect(getNextTimestamp({ messages: buildMessages(4), contextChangedAt: null }, 1)).toBe(5);
  });

  it('follows contextChangedAt when the clock is behind', () => {
    expect(getNextTimestamp({ messages: [], contextChangedAt: 50 }, 1)).toBe(51);
  });
});

describe('createExchangeWrites', () => {
  it('orders the answer directly after its question', () => {
    const answer: CoachResponse = {
      text: 'Twice.',
      citedIds: ['log'],
      uncertainty: 'low',
      isRefusal: false,
    };

    const writes = createExchangeWrites(
      { question: 'How often?', answer, askedAt: 100 },
      createTestId,
    );

    expect(writes.map((write) => write.data)).toMatchObject([
      { role: 'user', text: 'How often?', createdAt: 100 },
      { role: 'assistant', ...answer, createdAt: 101 },
    ]);
  });
});
