import type { Entitlement, User } from '../api';
import { indexById, sortBy } from '../collections';
import { mergeCompounds } from '../compounds';
import type { DiarySnapshot, Setting, SettingKey } from '../records';
import { generateScheduledDoses, getProtocolStatus, parseScheduledDoseId } from '../schedule';
import { addDays, getEarlierDate, getToday, type Clock } from '../time';
import type { ExportTables, ReferencedNames } from './tables';

const SCHEDULED_DAYS_AHEAD = 90;

export interface ExportSource {
  diary: DiarySnapshot;
  user: User;
  entitlement: Entitlement;
  isLockOn: boolean;
}

interface NameLookup {
  getCompoundName: (compoundId: string) => string | null;
  getProtocolName: (protocolId: string) => string | null;
  getNames: (protocolCompoundId: string | null) => ReferencedNames;
}

/** Returns every table, each in chronological order. */
export function buildExportTables(source: ExportSource, clock: Clock): ExportTables {
  const { diary } = source;
  const lookup = createNameLookup(diary);
  const { getCompoundName, getProtocolName, getNames } = lookup;
  const revisions = sortBy(diary.scheduleRevision, getCreatedAt);

  return {
    user: [buildUserRow(source)],
    entitlement: [source.entitlement],
    settings: sortBy(diary.setting, ({ id }) => id),
    compounds: listCompounds(diary),
    protocols: sortBy(diary.protocol, getCreatedAt).map((protocol) => ({
      ...protocol,
      status: getProtocolStatus(diary, protocol.id),
    })),
    protocolStatusChanges: sortBy(diary.protocolStatusChange, getCreatedAt).map((change) => ({
      ...change,
      protocolName: getProtocolName(change.protocolId),
    })),
    protocolCompounds: sortBy(diary.protocolCompound, getCreatedAt).map((entry) => ({
      ...entry,
      ...getNames(entry.id),
      unit:
        revisions.findLast((revision) => revision.protocolCompoundId === entry.id)?.unit ?? null,
    })),
    scheduleRevisions: revisions.map((revision) => ({
      ...revision,
      ...getNames(revision.protocolCompoundId),
    })),
    stages: revisions.flatMap(({ id, protocolCompoundId, unit, stages }) =>
      stages.map((stage, index) => ({
        ...stage,
        ...getNames(protocolCompoundId),
        scheduleRevisionId: id,
        protocolCompoundId,
        order: index + 1,
        unit,
      })),
    ),
    scheduledDoses: listScheduledDoses(diary, lookup, clock),
    doseLogs: sortBy(diary.doseLog, ({ takenAt }) => takenAt).map((log) => ({
      compoundName: getCompoundName(log.compoundId),
      protocolName: getNames(log.protocolCompoundId).protocolName,
      ...log,
    })),
    doseSkips: sortBy(diary.doseSkip, ({ skippedAt }) => skippedAt).map((skip) => ({
      ...skip,
      ...getNames(parseScheduledDoseId(skip.id)?.protocolCompoundId ?? null),
    })),
    supplies: sortBy(diary.supply, getCreatedAt).map((supply) => ({
      ...supply,
      compoundName: getCompoundName(supply.compoundId),
    })),
    weightEntries: sortBy(diary.weightEntry, ({ measuredAt }) => measuredAt),
    checkIns: sortBy(diary.checkIn, ({ date }) => date),
    workouts: sortBy(diary.workout, ({ loggedAt }) => loggedAt),
    coachMessages: sortBy(diary.coachMessage, getCreatedAt),
  };
}

function getCreatedAt(record: { createdAt: number }): number {
  return record.createdAt;
}

function createNameLookup(diary: DiarySnapshot): NameLookup {
  const compoundsById = mergeCompounds(diary.compound);
  const protocolsById = indexById(diary.protocol);
  const getCompoundName = (id: string): string | null => compoundsById.get(id)?.name ?? null;
  const getProtocolName = (id: string): string | null => protocolsById.get(id)?.name ?? null;
  const namesById = new Map<string | null, ReferencedNames>(
    diary.protocolCompound.map(({ id, protocolId, compoundId }) => [
      id,
      { protocolName: getProtocolName(protocolId), compoundName: getCompoundName(compoundId) },
    ]),
  );
  return {
    getCompoundName,
    getProtocolName,
    getNames: (id) => namesById.get(id) ?? { protocolName: null, compoundName: null },
  };
}

function buildUserRow({ user, diary, isLockOn }: ExportSource): ExportTables['user'][number] {
  const getSetting = (key: SettingKey): Setting['value'] | null =>
    diary.setting.find(({ id }) => id === key)?.value ?? null;
  return {
    ...user,
    weightUnit: getSetting('weightUnit'),
    locale: getSetting('locale'),
    analyticsOn: getSetting('analyticsOn') ?? false,
    lockOn: isLockOn,
  };
}

/** Returns the stored compounds, and the bundled ones that a record refers to. */
function listCompounds(diary: DiarySnapshot): ExportTables['compounds'] {
  const storedCompoundsById = indexById(diary.compound);
  const usedIds = new Set(
    [...diary.protocolCompound, ...diary.doseLog, ...diary.supply].map(
      ({ compoundId }) => compoundId,
    ),
  );
  const compounds = [...mergeCompounds(diary.compound).values()]
    .filter(({ id }) => usedIds.has(id) || storedCompoundsById.has(id))
    .map((compound) => ({
      ...compound,
      updatedAt: storedCompoundsById.get(compound.id)?.updatedAt ?? null,
    }));
  return sortBy(compounds, ({ name }) => name);
}

function listScheduledDoses(
  diary: DiarySnapshot,
  { getNames }: NameLookup,
  clock: Clock,
): ExportTables['scheduledDoses'] {
  const today = getToday(clock);
  const startDate = diary.scheduleRevision
    .map((revision) => revision.effectiveFrom.date)
    .reduce(getEarlierDate, today);
  const range = { startDate, endDate: addDays(today, SCHEDULED_DAYS_AHEAD) };

  return generateScheduledDoses(diary, range, clock).map((dose) => {
    const { protocolName, compoundName } = getNames(dose.protocolCompoundId);
    return {
      id: dose.id,
      protocolId: dose.protocolId,
      protocolName,
      protocolCompoundId: dose.protocolCompoundId,
      compoundId: dose.compoundId,
      compoundName,
      stageId: dose.stageId,
      dueAt: dose.dueAt,
      amount: dose.amount,
      unit: dose.unit,
      equivalentMg: dose.equivalentMg,
      status: dose.status,
      doseLogId: dose.log?.id ?? null,
    };
  });
}
