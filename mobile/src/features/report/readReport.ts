import { groupBy, indexById, sortBy } from '@halflight/core/collections';
import {
  buildDoseHistory,
  listStageBands,
  LOG_MARGIN_DAYS,
  type StageBand,
} from '@halflight/core/insights';
import type { LevelEstimate } from '@halflight/core/levels';
import type {
  CheckIn,
  Compound,
  Protocol,
  ProtocolStatusChange,
  WeightEntry,
} from '@halflight/core/records';
import {
  generateScheduledDoses,
  listScheduleConflicts,
  listStageDateRanges,
  type ScheduledDose,
  type ScheduleRecords,
  type StageDateRange,
} from '@halflight/core/schedule';
import {
  addDays,
  getDatePart,
  getToday,
  isDateInRange,
  type Clock,
  type DateRange,
} from '@halflight/core/time';
import { listCheckInsInRange } from '../../db/checkInRepository';
import type { Database } from '../../db/database';
import { readLevelEstimates } from '../../db/levelRepository';
import { readScheduleRecords } from '../../db/scheduleRepository';
import { listWeightEntriesInRange } from '../../db/weightEntryRepository';
import { listDoseEntries, type DoseEntry, type LoggedEntry } from './doseEntries';
import { getReportLevelWindow } from './reportLevelWindow';

export interface ReportSelection {
  range: DateRange;
  compounds: readonly Compound[];
}

export interface ReportStage extends StageDateRange {
  hasConflict: boolean;
}

/** The logged amounts of one compound in one protocol, or outside any when `protocolId` is null. */
interface BandSeries {
  protocolId: string | null;
  bands: StageBand[];
}

export interface CompoundReport {
  compound: Compound;
  stages: ReportStage[];
  doses: ScheduledDose[];
  loggedEntries: LoggedEntry[];
  bandSeries: BandSeries[];
  levelEstimates: LevelEstimate[];
}

/** Holds the selected compounds only. Every list of dated items is in chronological order. */
export interface Report {
  range: DateRange;
  compounds: CompoundReport[];
  protocolsById: ReadonlyMap<string, Protocol>;
  /** Includes those before `range`, which determine the status at its start. */
  statusChanges: ProtocolStatusChange[];
  doseEntries: DoseEntry[];
  weightEntries: WeightEntry[];
  checkIns: CheckIn[];
}

export function readReport(
  database: Database,
  { range, compounds }: ReportSelection,
  clock: Clock,
): Report {
  const extendedRange = {
    startDate: addDays(range.startDate, -LOG_MARGIN_DAYS),
    endDate: addDays(range.endDate, LOG_MARGIN_DAYS),
  };
  const records = selectRecords(readScheduleRecords(database, extendedRange), compounds);
  const doses = generateScheduledDoses(records, extendedRange, clock);
  const doseEntries = listDoseEntries(records.doseLog, doses, range);
  const stagesById = groupBy(listStages(records, range), ({ compoundId }) => compoundId);
  const dosesById = groupBy(
    doses.filter(({ date }) => isDateInRange(date, range)),
    ({ compoundId }) => compoundId,
  );
  const loggedEntriesById = groupBy(
    doseEntries.filter((entry) => entry.log !== null),
    ({ log }) => log.compoundId,
  );

  function readCompoundReport(compound: Compound): CompoundReport {
    const stages = stagesById.get(compound.id) ?? [];
    const loggedEntries = loggedEntriesById.get(compound.id) ?? [];
    const logs = loggedEntries.map(({ log }) => log);
    return {
      compound,
      stages,
      loggedEntries,
      doses: dosesById.get(compound.id) ?? [],
      bandSeries: listBandSeries(records, { compound, stages }, range, clock),
      levelEstimates: readLevelEstimates(
        database,
        compound,
        [],
        getReportLevelWindow(range, logs, clock),
      ),
    };
  }

  const statusChanges = sortBy(records.protocolStatusChange, ({ effectiveAt }) => effectiveAt);
  return {
    range,
    doseEntries,
    compounds: compounds.map(readCompoundReport),
    protocolsById: indexById(records.protocol),
    statusChanges: statusChanges.filter(
      ({ effectiveAt }) => getDatePart(effectiveAt) <= range.endDate,
    ),
    weightEntries: listWeightEntriesInRange(database, range),
    checkIns: sortBy(listCheckInsInRange(database, range), ({ date }) => date),
  };
}

function selectRecords(records: ScheduleRecords, compounds: readonly Compound[]): ScheduleRecords {
  const compoundsById = indexById(compounds);
  const protocolCompound = records.protocolCompound.filter(({ compoundId }) =>
    compoundsById.has(compoundId),
  );
  const protocolIds = new Set(protocolCompound.map(({ protocolId }) => protocolId));
  return {
    ...records,
    protocolCompound,
    protocol: records.protocol.filter(({ id }) => protocolIds.has(id)),
    doseLog: records.doseLog.filter(({ compoundId }) => compoundsById.has(compoundId)),
  };
}

function listStages(records: ScheduleRecords, range: DateRange): ReportStage[] {
  const conflictIds = listScheduleConflicts(records).map(
    ({ protocolCompound }) => protocolCompound.id,
  );
  return sortBy(listStageDateRanges(records, range), ({ startDate }) => startDate).map((stage) => ({
    ...stage,
    hasConflict: conflictIds.includes(stage.protocolCompoundId),
  }));
}

/** Only the earliest series has the unscheduled logs, so that no dose is drawn twice. */
function listBandSeries(
  records: ScheduleRecords,
  { compound, stages }: Pick<CompoundReport, 'compound' | 'stages'>,
  range: DateRange,
  clock: Clock,
): BandSeries[] {
  function listBands(protocolCompoundId: string | null): StageBand[] {
    const subject = { compoundId: compound.id, protocolCompoundId };
    return listStageBands(buildDoseHistory(records, subject, range, clock), range, getToday(clock));
  }

  if (stages.length === 0) return [{ protocolId: null, bands: listBands(null) }];
  const protocolIds = new Map(stages.map((stage) => [stage.protocolCompoundId, stage.protocolId]));
  return [...protocolIds].map(([protocolCompoundId, protocolId], index) => ({
    protocolId,
    bands: listBands(protocolCompoundId).filter((band) => index === 0 || band.stageIndex !== null),
  }));
}
