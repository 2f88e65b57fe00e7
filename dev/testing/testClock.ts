import type { Clock } from '@halflight/core/time';

/** The default time of screen and browser tests: Thursday, January 21, 2027, 09:41. */
export const TEST_CLOCK: Clock = { now: Date.parse('2027-01-21T09:41Z'), timeZone: 'UTC' };
