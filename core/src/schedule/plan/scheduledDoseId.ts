import { localDateSchema, type SchedulePosition } from '../../records';

interface ScheduledDoseKey extends SchedulePosition {
  protocolCompoundId: string;
}

const SCHEDULED_DOSE_ID_PATTERN = /^(.+):(\d{4}-\d{2}-\d{2}):(\d)$/;

export function formatScheduledDoseId(key: ScheduledDoseKey): string {
  return `${key.protocolCompoundId}:${key.date}:${key.timeOfDayIndex}`;
}

/** Returns null for a malformed `id`, which can arrive through a deep link. */
export function parseScheduledDoseId(id: string): ScheduledDoseKey | null {
  const [, protocolCompoundId, date, timeOfDayIndex] = SCHEDULED_DOSE_ID_PATTERN.exec(id) ?? [];
  if (!protocolCompoundId || !date || !localDateSchema.safeParse(date).success) return null;
  return { protocolCompoundId, date, timeOfDayIndex: Number(timeOfDayIndex) };
}
