import { MAX_COACH_HISTORY_COUNT, type CoachRequest, type CoachResponse } from '../api';
import { createUpsert, type CoachMessage, type RecordWrite } from '../records';
import type { Instant } from '../time';

export interface Conversation {
  /** Oldest first. */
  messages: readonly CoachMessage[];
  /** When the window or the notes choice last changed. */
  contextChangedAt: Instant | null;
}

/** Omits messages from before `contextChangedAt`, which may quote data that is no longer shared. */
export function selectCoachHistory({
  messages,
  contextChangedAt,
}: Conversation): CoachRequest['messages'] {
  return messages
    .filter((message) => message.createdAt > (contextChangedAt ?? 0))
    .slice(-MAX_COACH_HISTORY_COUNT)
    .map(({ role, text }) => ({ role, text }));
}

/**
 * Returns the timestamp for a new question or context change. It is later than every timestamp in
 * `conversation`, so the order of events holds when device clocks differ.
 */
export function getNextTimestamp(
  { messages, contextChangedAt }: Conversation,
  now: Instant,
): Instant {
  return Math.max(now, (messages.at(-1)?.createdAt ?? 0) + 1, (contextChangedAt ?? 0) + 1);
}

/**
 * Stores a question with its answer. The answer is dated from `askedAt` rather than its arrival,
 * because it reflects the context at the time of the question.
 */
export function createExchangeWrites(
  { question, answer, askedAt }: { question: string; answer: CoachResponse; askedAt: Instant },
  createId: () => string,
): RecordWrite[] {
  return [
    createUpsert('coachMessage', {
      id: createId(),
      role: 'user',
      text: question,
      citedIds: [],
      uncertainty: null,
      isRefusal: false,
      createdAt: askedAt,
    }),
    createUpsert('coachMessage', {
      id: createId(),
      role: 'assistant',
      ...answer,
      createdAt: askedAt + 1,
    }),
  ];
}
