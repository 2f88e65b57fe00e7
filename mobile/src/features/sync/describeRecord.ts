import {
  isSettingKey,
  type Entity,
  type EntityRecord,
  type SettingKey,
} from '@halflight/core/records';
import { parseScheduledDoseId, type PlanRecords } from '@halflight/core/schedule';
import { convertToLocalDateTime, convertToLocalDateTimeAtOffset } from '@halflight/core/time';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/formatters';
import type { CompoundLookup } from '../compounds/useCompounds';

export interface DescriptionContext extends Formatters, Pick<CompoundLookup, 'getCompound'> {
  t: TFunction<'sync'>;
  plan: PlanRecords;
  timeZone: string;
  getWorkoutTypeLabel: (type: string) => string;
}

/** What tells a record apart from the others of its entity, in the user's words. */
export interface RecordDescription {
  name?: string;
  detail?: string;
  openEditor?: () => void;
}

type RecordDescriber<E extends Entity> = (
  record: EntityRecord<E>,
  context: DescriptionContext,
) => RecordDescription;

const SETTING_ROUTES: Record<SettingKey, string> = {
  weightUnit: '/settings',
  locale: '/settings',
  analyticsOn: '/settings',
  heightCm: '/height-and-goal',
  goalWeightKg: '/height-and-goal',
  reminderDetailsOn: '/reminders',
  reminderFollowUpOn: '/reminders',
  coachConsentedAt: '/settings',
  coachWindowDays: '/coach-context',
  coachNotesOn: '/coach-context',
  coachContextChangedAt: '/coach-context',
};

const RECORD_DESCRIBERS: { [E in Entity]: RecordDescriber<E> } = {
  setting: ({ id }, { t }) =>
    isSettingKey(id)
      ? { name: t(`settings.${id}`), openEditor: () => router.push(SETTING_ROUTES[id]) }
      : {},
  compound: ({ id, name }) => ({
    name,
    openEditor: () => router.push(`/half-life?compoundId=${id}`),
  }),
  protocol: ({ id }, context) => describeProtocol(id, context),
  protocolStatusChange: ({ protocolId }, context) => describeProtocol(protocolId, context),
  protocolCompound: ({ id }, context) => describeSchedule(id, context),
  scheduleRevision: (revision, context) => describeSchedule(revision.protocolCompoundId, context),
  doseSkip({ id }, context) {
    const dose = parseScheduledDoseId(id);
    if (!dose) return {};
    return {
      name: describeSchedule(dose.protocolCompoundId, context).name,
      detail: context.formatDay(dose.date),
      openEditor: () => router.dismissTo(`/calendar?date=${dose.date}`),
    };
  },
  doseLog: (log, { getCompound, formatAmount, formatDayAndTime }) => ({
    name: `${getCompound(log.compoundId).name} ${formatAmount(log)}`,
    detail: formatDayAndTime(convertToLocalDateTimeAtOffset(log.takenAt, log.utcOffsetMinutes)),
    openEditor: () => router.push(`/dose-logs/${log.id}`),
  }),
  supply: ({ id, compoundId, totalAmount, unit }, { getCompound, formatAmount }) => ({
    name: getCompound(compoundId).name,
    detail: formatAmount({ amount: totalAmount, unit }),
    openEditor: () => router.push(`/supplies/${id}`),
  }),
  weightEntry: (entry, { formatWeight, formatDayAndTime }) => ({
    name: formatWeight(entry.valueKg),
    detail: formatDayAndTime(
      convertToLocalDateTimeAtOffset(entry.measuredAt, entry.utcOffsetMinutes),
    ),
    openEditor: () => router.push(`/weights/${entry.id}`),
  }),
  checkIn: ({ date }, { formatDay }) => ({
    detail: formatDay(date),
    openEditor: () => router.push(`/check-ins/${date}`),
  }),
  workout: (workout, { getWorkoutTypeLabel, formatDayAndTime }) => ({
    name: getWorkoutTypeLabel(workout.type),
    detail: formatDayAndTime(
      convertToLocalDateTimeAtOffset(workout.loggedAt, workout.utcOffsetMinutes),
    ),
    openEditor: () => router.push(`/workouts/${workout.id}`),
  }),
  coachMessage: ({ createdAt }, { formatDayAndTime, timeZone }) => ({
    detail: formatDayAndTime(convertToLocalDateTime(createdAt, timeZone)),
  }),
};

export function describeRecord<E extends Entity>(
  entity: E,
  record: EntityRecord<E>,
  context: DescriptionContext,
): RecordDescription {
  return RECORD_DESCRIBERS[entity](record, context);
}

function describeProtocol(protocolId: string, { plan }: DescriptionContext): RecordDescription {
  const protocol = plan.protocol.find(({ id }) => id === protocolId);
  if (!protocol) return {};
  return { name: protocol.name, openEditor: () => router.push(`/protocols/${protocolId}`) };
}

function describeSchedule(
  protocolCompoundId: string,
  context: DescriptionContext,
): RecordDescription {
  const protocolCompound = context.plan.protocolCompound.find(
    ({ id }) => id === protocolCompoundId,
  );
  if (!protocolCompound) return {};
  const { name: protocolName, openEditor } = describeProtocol(protocolCompound.protocolId, context);
  return {
    name: context.getCompound(protocolCompound.compoundId).name,
    detail: protocolName,
    openEditor,
  };
}
