import type {
  CheckIn,
  CoachMessage,
  Compound,
  DoseLog,
  Protocol,
  ProtocolCompound,
  ProtocolStatusChange,
  ScheduleRevision,
  Stage,
  Supply,
  WeightEntry,
  Workout,
} from '@halflight/core/records';

/** A Monday. */
const DEFAULT_DATE = '2027-01-04';
const DEFAULT_INSTANT = Date.parse('2027-01-04T08:00Z');
const DEFAULT_CREATED_AT = Date.parse('2027-01-01T12:00Z');

let idCount = 0;

/** Returns unique ids that sort in creation order. */
export function createTestId(prefix = 'id'): string {
  idCount += 1;
  return `${prefix}-${String(idCount).padStart(6, '0')}`;
}

export function buildCompound(overrides: Partial<Compound> = {}): Compound {
  return {
    id: createTestId('compound'),
    name: 'Custom blend',
    externalId: null,
    halfLifeHours: null,
    halfLifeSource: null,
    userDefined: true,
    ...overrides,
  };
}

export function buildProtocol(overrides: Partial<Protocol> = {}): Protocol {
  return {
    id: createTestId('protocol'),
    name: 'Weekly plan',
    startDate: DEFAULT_DATE,
    createdAt: DEFAULT_CREATED_AT,
    ...overrides,
  };
}

export function buildProtocolStatusChange(
  overrides: Partial<ProtocolStatusChange> = {},
): ProtocolStatusChange {
  return {
    id: createTestId('status'),
    protocolId: 'protocol',
    status: 'paused',
    effectiveAt: `${DEFAULT_DATE}T12:00`,
    createdAt: DEFAULT_INSTANT,
    ...overrides,
  };
}

export function buildProtocolCompound(overrides: Partial<ProtocolCompound> = {}): ProtocolCompound {
  return {
    id: createTestId('protocol-compound'),
    protocolId: 'protocol',
    compoundId: 'semaglutide',
    reminderOn: true,
    reminderLeadMin: 0,
    createdAt: DEFAULT_CREATED_AT,
    ...overrides,
  };
}

/** Defaults to an ongoing stage of 0.5 every 7 days at 08:00. Passing `weekdays` clears the interval. */
export function buildStage(overrides: Partial<Stage> = {}): Stage {
  return {
    id: createTestId('stage'),
    amount: 0.5,
    equivalentMg: null,
    intervalDays: overrides.weekdays ? null : 7,
    weekdays: null,
    timesOfDay: ['08:00'],
    durationWeeks: null,
    restWeeks: 0,
    ...overrides,
  };
}

/** `effectiveFrom` and `firstDueDate` default to `scheduleStartDate`. */
export function buildScheduleRevision(overrides: Partial<ScheduleRevision> = {}): ScheduleRevision {
  const startDate = overrides.scheduleStartDate ?? DEFAULT_DATE;
  return {
    id: createTestId('revision'),
    protocolCompoundId: 'protocol-compound',
    createdAt: DEFAULT_CREATED_AT,
    parentRevisionIds: [],
    effectiveFrom: { date: startDate, timeOfDayIndex: 0 },
    scheduleStartDate: startDate,
    firstDueDate: startDate,
    unit: 'mg',
    isRepeating: false,
    stages: [buildStage()],
    ...overrides,
  };
}

export function buildDoseLog(overrides: Partial<DoseLog> = {}): DoseLog {
  return {
    id: createTestId('log'),
    compoundId: 'semaglutide',
    protocolCompoundId: null,
    stageId: null,
    scheduledDoseId: null,
    isExtra: false,
    isLinkManual: false,
    amount: 0.5,
    unit: 'mg',
    equivalentMg: null,
    takenAt: DEFAULT_INSTANT,
    utcOffsetMinutes: 0,
    site: 'abdomenL',
    siteZone: null,
    supplyId: null,
    note: '',
    ...overrides,
  };
}

export function buildSupply(overrides: Partial<Supply> = {}): Supply {
  return {
    id: createTestId('supply'),
    compoundId: 'semaglutide',
    kind: 'pen',
    totalAmount: 2,
    unit: 'mg',
    openedDate: null,
    discardDate: null,
    finishedDate: null,
    lotNumber: '',
    note: '',
    createdAt: DEFAULT_CREATED_AT,
    ...overrides,
  };
}

export function buildWeightEntry(overrides: Partial<WeightEntry> = {}): WeightEntry {
  return {
    id: createTestId('weight'),
    valueKg: 90,
    measuredAt: DEFAULT_INSTANT,
    utcOffsetMinutes: 0,
    ...overrides,
  };
}

export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  const date = overrides.date ?? DEFAULT_DATE;
  return {
    id: date,
    date,
    mood: 3,
    energy: 3,
    appetite: 3,
    sideEffects: [],
    note: '',
    ...overrides,
  };
}

export function buildWorkout(overrides: Partial<Workout> = {}): Workout {
  return {
    id: createTestId('workout'),
    type: 'walk',
    minutes: 30,
    sets: null,
    loggedAt: DEFAULT_INSTANT,
    utcOffsetMinutes: 0,
    ...overrides,
  };
}

export function buildCoachMessage(overrides: Partial<CoachMessage> = {}): CoachMessage {
  return {
    id: createTestId('message'),
    role: 'user',
    text: 'When do I usually feel nauseous?',
    citedIds: [],
    uncertainty: null,
    isRefusal: false,
    createdAt: DEFAULT_INSTANT,
    ...overrides,
  };
}
