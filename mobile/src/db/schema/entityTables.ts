import {
  COACH_ROLES,
  INJECTION_SITES,
  PROTOCOL_STATUSES,
  SITE_ZONES,
  SUPPLY_KINDS,
  UNCERTAINTY_LEVELS,
  type Entity,
  type ReminderLeadMinutes,
  type SchedulePosition,
  type Setting,
  type Stage,
  type StoredRecord,
} from '@halflight/core/records';
import { DOSE_UNITS } from '@halflight/core/units';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// These tables hold only records that are not deleted; deletions are in the tombstones table.
// They have no foreign keys, because sync can deliver a child before its parent.

const recordColumns = {
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
};

export const settings = sqliteTable('settings', {
  ...recordColumns,
  value: text('value', { mode: 'json' }).$type<Setting['value']>().notNull(),
});

export const compounds = sqliteTable('compounds', {
  ...recordColumns,
  name: text('name').notNull(),
  externalId: integer('external_id'),
  halfLifeHours: real('half_life_hours'),
  halfLifeSource: text('half_life_source'),
  userDefined: integer('user_defined', { mode: 'boolean' }).notNull(),
});

export const protocols = sqliteTable('protocols', {
  ...recordColumns,
  name: text('name').notNull(),
  startDate: text('start_date').notNull(),
  createdAt: integer('created_at').notNull(),
});

export const protocolStatusChanges = sqliteTable('protocol_status_changes', {
  ...recordColumns,
  protocolId: text('protocol_id').notNull(),
  status: text('status', { enum: PROTOCOL_STATUSES }).notNull(),
  effectiveAt: text('effective_at').notNull(),
  createdAt: integer('created_at').notNull(),
});

export const protocolCompounds = sqliteTable('protocol_compounds', {
  ...recordColumns,
  protocolId: text('protocol_id').notNull(),
  compoundId: text('compound_id').notNull(),
  reminderOn: integer('reminder_on', { mode: 'boolean' }).notNull(),
  reminderLeadMin: integer('reminder_lead_min').$type<ReminderLeadMinutes>().notNull(),
  createdAt: integer('created_at').notNull(),
});

export const scheduleRevisions = sqliteTable('schedule_revisions', {
  ...recordColumns,
  protocolCompoundId: text('protocol_compound_id').notNull(),
  createdAt: integer('created_at').notNull(),
  parentRevisionIds: text('parent_revision_ids', { mode: 'json' }).$type<string[]>().notNull(),
  effectiveFrom: text('effective_from', { mode: 'json' }).$type<SchedulePosition>().notNull(),
  scheduleStartDate: text('schedule_start_date').notNull(),
  firstDueDate: text('first_due_date').notNull(),
  unit: text('unit', { enum: DOSE_UNITS }).notNull(),
  isRepeating: integer('is_repeating', { mode: 'boolean' }).notNull(),
  stages: text('stages', { mode: 'json' }).$type<Stage[]>().notNull(),
});

export const doseLogs = sqliteTable(
  'dose_logs',
  {
    ...recordColumns,
    compoundId: text('compound_id').notNull(),
    protocolCompoundId: text('protocol_compound_id'),
    stageId: text('stage_id'),
    scheduledDoseId: text('scheduled_dose_id'),
    isExtra: integer('is_extra', { mode: 'boolean' }).notNull(),
    isLinkManual: integer('is_link_manual', { mode: 'boolean' }).notNull(),
    amount: real('amount').notNull(),
    unit: text('unit', { enum: DOSE_UNITS }).notNull(),
    equivalentMg: real('equivalent_mg'),
    takenAt: integer('taken_at').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
    site: text('site', { enum: INJECTION_SITES }).notNull(),
    siteZone: text('site_zone', { enum: SITE_ZONES }),
    supplyId: text('supply_id'),
    note: text('note').notNull(),
  },
  (table) => [
    index('dose_logs_taken_at').on(table.takenAt),
    index('dose_logs_compound_id_taken_at').on(table.compoundId, table.takenAt),
    index('dose_logs_scheduled_dose_id').on(table.scheduledDoseId),
    index('dose_logs_site_taken_at').on(table.site, table.takenAt),
    index('dose_logs_supply_id_quantity').on(
      table.supplyId,
      table.unit,
      table.amount,
      table.equivalentMg,
    ),
  ],
);

export const doseSkips = sqliteTable('dose_skips', {
  ...recordColumns,
  skippedAt: integer('skipped_at').notNull(),
});

export const supplies = sqliteTable('supplies', {
  ...recordColumns,
  compoundId: text('compound_id').notNull(),
  kind: text('kind', { enum: SUPPLY_KINDS }).notNull(),
  totalAmount: real('total_amount').notNull(),
  unit: text('unit', { enum: DOSE_UNITS }).notNull(),
  openedDate: text('opened_date'),
  discardDate: text('discard_date'),
  finishedDate: text('finished_date'),
  lotNumber: text('lot_number').notNull(),
  note: text('note').notNull(),
  createdAt: integer('created_at').notNull(),
});

export const weightEntries = sqliteTable(
  'weight_entries',
  {
    ...recordColumns,
    valueKg: real('value_kg').notNull(),
    measuredAt: integer('measured_at').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
  },
  (table) => [index('weight_entries_measured_at').on(table.measuredAt)],
);

export const checkIns = sqliteTable('check_ins', {
  ...recordColumns,
  date: text('date').notNull(),
  mood: integer('mood'),
  energy: integer('energy'),
  appetite: integer('appetite'),
  sideEffects: text('side_effects', { mode: 'json' }).$type<string[]>().notNull(),
  note: text('note').notNull(),
});

export const workouts = sqliteTable(
  'workouts',
  {
    ...recordColumns,
    type: text('type').notNull(),
    minutes: integer('minutes').notNull(),
    sets: integer('sets'),
    loggedAt: integer('logged_at').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
  },
  (table) => [index('workouts_logged_at').on(table.loggedAt)],
);

export const coachMessages = sqliteTable('coach_messages', {
  ...recordColumns,
  role: text('role', { enum: COACH_ROLES }).notNull(),
  text: text('text').notNull(),
  citedIds: text('cited_ids', { mode: 'json' }).$type<string[]>().notNull(),
  uncertainty: text('uncertainty', { enum: UNCERTAINTY_LEVELS }),
  isRefusal: integer('is_refusal', { mode: 'boolean' }).notNull(),
  createdAt: integer('created_at').notNull(),
});

/** `satisfies` makes a table that lacks a field of its core schema a compile error. */
export const ENTITY_TABLES = {
  setting: settings,
  compound: compounds,
  protocol: protocols,
  protocolStatusChange: protocolStatusChanges,
  protocolCompound: protocolCompounds,
  scheduleRevision: scheduleRevisions,
  doseLog: doseLogs,
  doseSkip: doseSkips,
  supply: supplies,
  weightEntry: weightEntries,
  checkIn: checkIns,
  workout: workouts,
  coachMessage: coachMessages,
} satisfies { [E in Entity]: { $inferSelect: StoredRecord<E> } };
