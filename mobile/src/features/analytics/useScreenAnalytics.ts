import { MAX_ANALYTICS_EVENT_COUNT, type AnalyticsEvent } from '@halflight/core/api';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import * as z from 'zod';
import { useRuntime, useSettingQuery } from '../../runtime';

const EVENTS_BY_PATHNAME: Record<string, AnalyticsEvent> = {
  '/': 'home_viewed',
  '/calendar': 'calendar_viewed',
  '/levels': 'levels_viewed',
  '/check-in': 'check_in_viewed',
  '/insights': 'insights_viewed',
  '/history': 'history_viewed',
  '/reminders': 'reminders_viewed',
  '/supplies': 'supplies_viewed',
  '/coach': 'coach_viewed',
  '/paywall': 'paywall_viewed',
  '/import': 'import_viewed',
  '/export': 'export_viewed',
  '/report': 'report_viewed',
};

/** While the user has opted in, counts screen views and sends them when the app is backgrounded. */
export function useScreenAnalytics(): void {
  const { apiClient, services } = useRuntime();
  const isEnabled = useSettingQuery('analyticsOn') === true;
  const event = EVENTS_BY_PATHNAME[usePathname()];
  const queuedEventsRef = useRef<AnalyticsEvent[]>([]);

  useEffect(() => {
    if (!isEnabled) queuedEventsRef.current = [];
    else if (event) queuedEventsRef.current.push(event);
  }, [isEnabled, event]);

  useEffect(
    () =>
      services.appLifecycle.subscribe((state) => {
        if (state !== 'background' || queuedEventsRef.current.length === 0) return;
        // Sorting removes the order in which the screens were opened.
        const events = queuedEventsRef.current.slice(0, MAX_ANALYTICS_EVENT_COUNT).sort();
        queuedEventsRef.current = [];
        const request = apiClient.sendRequest({
          method: 'POST',
          path: '/analytics/events',
          body: { events },
          responseSchema: z.unknown(),
          isAnonymous: true,
        });
        // Counts are approximate, so a failed request is not retried.
        void Promise.allSettled([request]);
      }),
    [apiClient, services],
  );
}
