import { vi, type Mocked } from 'vitest';
import type { CoachProvider, Draft } from '../coachProvider';

export const VALID_DRAFT: Draft = {
  isAdviceRequest: false,
  text: 'You logged 0.5 mg on January 7',
  citedIds: ['r1'],
  uncertainty: 'low',
};

/** Returns VALID_DRAFT with `overrides`, and passes every review. */
export function createStubProvider(overrides: Partial<Draft> = {}): Mocked<CoachProvider> {
  return {
    generateDraft: vi.fn<CoachProvider['generateDraft']>(async () => ({
      ...VALID_DRAFT,
      ...overrides,
    })),
    reviewReply: vi.fn<CoachProvider['reviewReply']>(async () => ({ containsAdvice: false })),
  };
}
