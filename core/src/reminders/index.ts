export { FOLLOW_UP_HOURS, SNOOZE_MINUTES } from './doseNotifications';
export { planNotifications } from './planNotifications';
export type * from './types';
