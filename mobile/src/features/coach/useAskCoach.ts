import { coachResponseSchema, type CoachRequest } from '@halflight/core/api';
import {
  createExchangeWrites,
  getNextTimestamp,
  selectCoachHistory,
  type CoachSelection,
} from '@halflight/core/coach';
import { useMutation } from '@tanstack/react-query';
import { useAnnouncement } from '../../design';
import {
  useIsOnline,
  useLocalePreferences,
  useRuntime,
  useSaveRecords,
  useSettingQuery,
} from '../../runtime';
import { refreshEntitlement } from '../paywall/useEntitlement';
import { classifyFailure, type CoachFailure } from './coachFailure';
import { useConversationQuery } from './coachQueries';

const REQUEST_TIMEOUT_MS = 30_000;
const MUTATION_KEY = ['coach'];

interface CoachRequestState {
  askCoach: (question: string) => void;
  pendingQuestion: string | null;
  failure: CoachFailure | null;
}

/** A question is stored only together with its answer, after which `onAnswerSaved` is called. */
export function useAskCoach(
  { window, records }: CoachSelection,
  onAnswerSaved: () => void,
): CoachRequestState {
  const { apiClient, environment, queryClient, services } = useRuntime();
  const { language } = useLocalePreferences();
  const consentedAt = useSettingQuery('coachConsentedAt');
  const conversation = useConversationQuery();
  const isOnline = useIsOnline();
  const saveRecords = useSaveRecords();

  const { mutate, data, error, isPending, variables } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (body: CoachRequest) =>
      apiClient.sendRequest({
        method: 'POST',
        path: '/coach',
        body,
        responseSchema: coachResponseSchema,
        timeoutMs: REQUEST_TIMEOUT_MS,
      }),
    onError(requestError) {
      if (classifyFailure(requestError) === 'proRequired') refreshEntitlement(queryClient);
    },
  });
  useAnnouncement(data?.text ?? null);

  function askCoach(question: string): void {
    if (!isOnline || queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0) return;
    const askedAt = getNextTimestamp(conversation, environment.readClock().now);
    const messages = selectCoachHistory(conversation);
    mutate(
      { question, messages, locale: language, window, records, consentedAt },
      {
        // Not called after unmounting, so an answer that arrives after a sign-out is discarded.
        onSuccess(answer) {
          const writes = createExchangeWrites({ question, answer, askedAt }, services.createId);
          if (saveRecords(writes)) onAnswerSaved();
        },
      },
    );
  }

  return {
    askCoach,
    pendingQuestion: isPending ? variables.question : null,
    failure: isOnline ? error && classifyFailure(error) : 'offline',
  };
}
