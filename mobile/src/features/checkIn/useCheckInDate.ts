import { localDateSchema } from '@halflight/core/records';
import type { LocalDate } from '@halflight/core/time';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useToday } from '../../runtime';
import { useDiscardConfirmation } from '../forms';

type CheckInParams = { date?: string };

interface CheckInDate {
  date: LocalDate;
  selectDate: (date: LocalDate) => void;
  /** The form reports its date while it has unsaved input, and null otherwise. */
  setDraftDate: (date: LocalDate | null) => void;
}

/**
 * The day that the tab shows: the route's `date`, or today. Unsaved input keeps its day on screen
 * until the user saves it or agrees to discard it.
 */
export function useCheckInDate(): CheckInDate {
  const today = useToday();
  const confirmDiscard = useDiscardConfirmation();
  const navigation = useNavigation<NavigationProp<{ 'check-in': CheckInParams }>>();
  const parsedDate = localDateSchema.safeParse(useLocalSearchParams<CheckInParams>().date).data;
  const selectedDate = parsedDate !== undefined && parsedDate <= today ? parsedDate : null;
  const [draftDate, setDraftDate] = useState<LocalDate | null>(null);

  const isSwitchPending = draftDate !== null && selectedDate !== null && selectedDate !== draftDate;
  const confirmSwitch = useEffectEvent(() => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) setDraftDate(null);
      else navigation.setParams({ date: draftDate ?? undefined });
    });
  });
  useEffect(() => {
    if (isSwitchPending) confirmSwitch();
  }, [isSwitchPending]);

  // A selection expires at midnight, so that the next day's answers cannot overwrite an old day.
  const previousTodayRef = useRef(today);
  useEffect(() => {
    if (previousTodayRef.current !== today) navigation.setParams({ date: undefined });
    previousTodayRef.current = today;
  }, [navigation, today]);

  return {
    date: draftDate ?? selectedDate ?? today,
    selectDate: (date) => navigation.setParams({ date }),
    setDraftDate,
  };
}
