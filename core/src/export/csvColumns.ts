import type { ExportRows, TableName } from './tables';

export type CellFormat = 'scalar' | 'instant' | 'list' | 'json';

const NAME_COLUMNS = { protocolName: 'scalar', compoundName: 'scalar' } as const;
const RECORD_COLUMNS = { id: 'scalar', updatedAt: 'instant' } as const;

/** The columns of each file in order, with ids last. A field without a column is a compile error. */
export const CSV_COLUMNS: { [Name in TableName]: Record<keyof ExportRows[Name], CellFormat> } = {
  user: {
    id: 'scalar',
    googleSub: 'scalar',
    createdAt: 'instant',
    weightUnit: 'scalar',
    locale: 'scalar',
    analyticsOn: 'scalar',
    lockOn: 'scalar',
    ageConfirmed: 'scalar',
    disclaimerAcceptedAt: 'instant',
  },
  entitlement: { isPro: 'scalar', plan: 'scalar', expiresAt: 'instant' },
  settings: { id: 'scalar', value: 'scalar', updatedAt: 'instant' },
  compounds: {
    name: 'scalar',
    halfLifeHours: 'scalar',
    halfLifeSource: 'scalar',
    userDefined: 'scalar',
    externalId: 'scalar',
    ...RECORD_COLUMNS,
  },
  protocols: {
    name: 'scalar',
    startDate: 'scalar',
    status: 'scalar',
    createdAt: 'instant',
    ...RECORD_COLUMNS,
  },
  protocolStatusChanges: {
    protocolName: 'scalar',
    status: 'scalar',
    effectiveAt: 'scalar',
    createdAt: 'instant',
    protocolId: 'scalar',
    ...RECORD_COLUMNS,
  },
  protocolCompounds: {
    ...NAME_COLUMNS,
    unit: 'scalar',
    reminderOn: 'scalar',
    reminderLeadMin: 'scalar',
    createdAt: 'instant',
    protocolId: 'scalar',
    compoundId: 'scalar',
    ...RECORD_COLUMNS,
  },
  scheduleRevisions: {
    ...NAME_COLUMNS,
    createdAt: 'instant',
    effectiveFrom: 'json',
    scheduleStartDate: 'scalar',
    firstDueDate: 'scalar',
    unit: 'scalar',
    isRepeating: 'scalar',
    stages: 'json',
    protocolCompoundId: 'scalar',
    parentRevisionIds: 'list',
    ...RECORD_COLUMNS,
  },
  stages: {
    ...NAME_COLUMNS,
    order: 'scalar',
    amount: 'scalar',
    unit: 'scalar',
    equivalentMg: 'scalar',
    intervalDays: 'scalar',
    weekdays: 'list',
    timesOfDay: 'list',
    durationWeeks: 'scalar',
    restWeeks: 'scalar',
    protocolCompoundId: 'scalar',
    scheduleRevisionId: 'scalar',
    id: 'scalar',
  },
  scheduledDoses: {
    dueAt: 'instant',
    ...NAME_COLUMNS,
    amount: 'scalar',
    unit: 'scalar',
    equivalentMg: 'scalar',
    status: 'scalar',
    protocolId: 'scalar',
    compoundId: 'scalar',
    protocolCompoundId: 'scalar',
    stageId: 'scalar',
    doseLogId: 'scalar',
    id: 'scalar',
  },
  doseLogs: {
    takenAt: 'instant',
    ...NAME_COLUMNS,
    amount: 'scalar',
    unit: 'scalar',
    equivalentMg: 'scalar',
    site: 'scalar',
    siteZone: 'scalar',
    note: 'scalar',
    isExtra: 'scalar',
    isLinkManual: 'scalar',
    utcOffsetMinutes: 'scalar',
    compoundId: 'scalar',
    protocolCompoundId: 'scalar',
    stageId: 'scalar',
    scheduledDoseId: 'scalar',
    supplyId: 'scalar',
    ...RECORD_COLUMNS,
  },
  doseSkips: { skippedAt: 'instant', ...NAME_COLUMNS, ...RECORD_COLUMNS },
  supplies: {
    compoundName: 'scalar',
    kind: 'scalar',
    totalAmount: 'scalar',
    unit: 'scalar',
    openedDate: 'scalar',
    discardDate: 'scalar',
    finishedDate: 'scalar',
    lotNumber: 'scalar',
    note: 'scalar',
    createdAt: 'instant',
    compoundId: 'scalar',
    ...RECORD_COLUMNS,
  },
  weightEntries: {
    measuredAt: 'instant',
    valueKg: 'scalar',
    utcOffsetMinutes: 'scalar',
    ...RECORD_COLUMNS,
  },
  checkIns: {
    date: 'scalar',
    mood: 'scalar',
    energy: 'scalar',
    appetite: 'scalar',
    sideEffects: 'list',
    note: 'scalar',
    ...RECORD_COLUMNS,
  },
  workouts: {
    loggedAt: 'instant',
    type: 'scalar',
    minutes: 'scalar',
    sets: 'scalar',
    utcOffsetMinutes: 'scalar',
    ...RECORD_COLUMNS,
  },
  coachMessages: {
    createdAt: 'instant',
    role: 'scalar',
    text: 'scalar',
    uncertainty: 'scalar',
    isRefusal: 'scalar',
    citedIds: 'list',
    ...RECORD_COLUMNS,
  },
};

function isTableName(name: string): name is TableName {
  return Object.hasOwn(CSV_COLUMNS, name);
}

export const TABLE_NAMES = Object.keys(CSV_COLUMNS).filter(isTableName);

/** Returns the table whose every column is among `headers`. */
export function findTableNameByHeaders(headers: readonly string[]): TableName | null {
  const hasEveryColumn = (name: TableName): boolean =>
    Object.keys(CSV_COLUMNS[name]).every((column) => headers.includes(column));
  return TABLE_NAMES.find(hasEveryColumn) ?? null;
}
