import type { CoachRecord } from '@halflight/core/api';
import {
  DEFAULT_COACH_WINDOW_DAYS,
  getCoachDateRange,
  selectCoachRecords,
  type CoachSelection,
  type Conversation,
} from '@halflight/core/coach';
import {
  COACH_WINDOW_DAYS,
  type CoachMessage,
  type CoachWindowDays,
} from '@halflight/core/records';
import {
  addDays,
  convertToLocalDateAtOffset,
  getToday,
  type Clock,
  type DateRange,
} from '@halflight/core/time';
import {
  COACH_RECORD_TABLE_NAMES,
  listCoachRecords,
  readConversation,
} from '../../db/coachRepository';
import {
  useClock,
  useDatabaseQuery,
  useLocalePreferences,
  useRegionalSettings,
  useSettingQuery,
} from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';

/** The longest window, plus a day at each end for the time zone in which the question was asked. */
const CITATION_RANGE_DAYS = Math.max(...COACH_WINDOW_DAYS) + 2;

export interface CoachContext extends CoachSelection {
  windowDays: CoachWindowDays;
  hasNotes: boolean;
}

export function useConversationQuery(): Conversation {
  return useDatabaseQuery({
    queryKey: ['conversation'],
    tableNames: ['coachMessage', 'setting'],
    read: readConversation,
  });
}

/** Both the request and its preview use this selection, so they cannot differ. */
export function useCoachContextQuery(): CoachContext {
  const windowDays = useSettingQuery('coachWindowDays') ?? DEFAULT_COACH_WINDOW_DAYS;
  const hasNotes = useSettingQuery('coachNotesOn') ?? false;
  const clock = useClock();
  const range = getCoachDateRange(getToday(clock), windowDays);
  const records = useCoachRecordsQuery(range, hasNotes, clock);
  return { ...selectCoachRecords(records, range), windowDays, hasNotes };
}

/** Returns the current version of each record that `answer` cites, if it still exists. */
export function useCitedRecordsQuery(answer: CoachMessage): CoachRecord[] {
  const endDate = addDays(convertToLocalDateAtOffset(answer.createdAt, 0), 1);
  const range = getCoachDateRange(endDate, CITATION_RANGE_DAYS);
  // A fixed clock lets the answers of one day share a query that does not rerun every minute.
  const clock = { now: Date.parse(endDate), timeZone: useRegionalSettings().timeZone };
  const records = useCoachRecordsQuery(range, false, clock);
  const citedIds = new Set(answer.citedIds);
  return records.filter((record) => citedIds.has(record.id));
}

function useCoachRecordsQuery(range: DateRange, hasNotes: boolean, clock: Clock): CoachRecord[] {
  const { weightUnit, language } = useLocalePreferences();
  const { getCompound } = useCompounds();
  const options = { weightUnit, hasNotes, getCompoundName: (id: string) => getCompound(id).name };
  return useDatabaseQuery({
    queryKey: ['coachRecords', range, hasNotes, weightUnit, language, clock],
    tableNames: [...COACH_RECORD_TABLE_NAMES, 'compound'],
    read: (database) => listCoachRecords(database, range, options, clock),
  });
}
