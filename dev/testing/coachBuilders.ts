import type { CoachRecord, CoachRequest } from '@halflight/core/api';
import { createTestId } from './recordBuilders';

type CoachDose = Extract<CoachRecord, { kind: 'dose' }>;

export function buildCoachDose(overrides: Partial<CoachDose> = {}): CoachDose {
  return {
    id: createTestId('log'),
    kind: 'dose',
    date: '2027-01-07',
    time: '08:00',
    compound: 'Semaglutide',
    amount: 0.5,
    unit: 'mg',
    equivalentMg: null,
    site: 'abdomenL',
    note: null,
    ...overrides,
  };
}

export function buildCoachRequest(overrides: Partial<CoachRequest> = {}): CoachRequest {
  return {
    question: 'What did I log last?',
    messages: [],
    locale: 'en',
    window: { startDate: '2026-12-10', endDate: '2027-01-08', truncatedKinds: [] },
    records: [buildCoachDose()],
    consentedAt: Date.parse('2027-01-01T12:00Z'),
    ...overrides,
  };
}
