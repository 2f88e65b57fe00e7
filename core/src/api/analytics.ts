import * as z from 'zod';

/** Each name says that a screen was opened. None reveals what the user recorded. */
export const ANALYTICS_EVENTS = [
  'home_viewed',
  'calendar_viewed',
  'levels_viewed',
  'check_in_viewed',
  'insights_viewed',
  'history_viewed',
  'reminders_viewed',
  'supplies_viewed',
  'coach_viewed',
  'paywall_viewed',
  'import_viewed',
  'export_viewed',
  'report_viewed',
] as const;
export type AnalyticsEvent = (typeof ANALYTICS_EVENTS)[number];

export const MAX_ANALYTICS_EVENT_COUNT = 100;

export const analyticsRequestSchema = z.strictObject({
  events: z.array(z.enum(ANALYTICS_EVENTS)).min(1).max(MAX_ANALYTICS_EVENT_COUNT),
});
