import { coachRequestSchema, type CoachRequest, type CoachResponse } from '@halflight/core/api';
import { buildDiary, type DiaryRecords } from '@halflight/dev/testing/diaryBuilders';
import { PRO_ENTITLEMENT, setServerEntitlement } from '@halflight/dev/testing/entitlements';
import { buildDoseLog, buildWeightEntry } from '@halflight/dev/testing/recordBuilders';
import { renderApp, type RenderedApp } from '@halflight/dev/testing/renderApp';
import { enterText, pressButton } from '@halflight/dev/testing/screenActions';

export const COACH_ROUTE = 'POST /coach';
export const QUESTION_LABEL = 'Ask about your records';
export const QUESTION = 'What did I log last?';

export const ANSWER: CoachResponse = {
  text: 'You logged 0.5 mg on January 7',
  citedIds: ['recent-log'],
  uncertainty: 'low',
  isRefusal: false,
};

/** One record in the last 30 days, and one more in the last 90. */
const DIARY: DiaryRecords = {
  doseLog: [
    buildDoseLog({
      id: 'recent-log',
      takenAt: Date.parse('2027-01-07T08:00Z'),
      note: 'Stung a little',
    }),
  ],
  weightEntry: [
    buildWeightEntry({ id: 'older-weight', measuredAt: Date.parse('2026-12-01T08:00Z') }),
  ],
};
const CONSENT: DiaryRecords = { setting: [{ id: 'coachConsentedAt', value: 1 }] };

interface CoachOptions {
  url?: string;
  hasConsent?: boolean;
  /** Defaults to DIARY. */
  diary?: DiaryRecords;
  /** Added to `diary`. */
  records?: DiaryRecords;
}

/** Launches the app as a subscriber whose server answers every question with ANSWER. */
export function renderCoach({
  url = '/coach',
  hasConsent = true,
  diary = DIARY,
  records = {},
}: CoachOptions = {}): Promise<RenderedApp> {
  return renderApp({
    url,
    records: buildDiary(diary, hasConsent ? CONSENT : {}, records),
    prepare({ services }) {
      setServerEntitlement(services, PRO_ENTITLEMENT);
      services.httpTransport.intercept(COACH_ROUTE, () => ({ status: 200, data: ANSWER }));
    },
  });
}

export async function sendQuestion(question = QUESTION): Promise<void> {
  await enterText(QUESTION_LABEL, question);
  await pressButton('Send');
}

export function listCoachRequests({ services }: RenderedApp): CoachRequest[] {
  return services.httpTransport
    .listRequests(COACH_ROUTE)
    .map(({ bodyText }) => coachRequestSchema.parse(JSON.parse(bodyText)));
}
