import { buildDoseLog, createTestId } from '@halflight/dev/testing/recordBuilders';
import {
  createUpsert,
  parseRecordWrite,
  type DoseLog,
  type RecordWrite,
  type Stage,
} from '../../records';
import type { Clock } from '../../time';
import { applyWrites } from '../changes/applyWrites';
import { changeAmount } from '../changes/changeAmount';
import { moveDose } from '../changes/moveDose';
import type { CompoundDraft, ProtocolDraft } from '../changes/protocolDraft';
import { endProtocol, pauseProtocol, resumeProtocol } from '../changes/protocolLifecycle';
import { saveProtocol, type PastDoseChoice } from '../changes/saveProtocol';
import { createSkipWrite } from '../doses/doseRecords';
import { generateScheduledDoses } from '../doses/generateScheduledDoses';
import { proposeLink, type LinkProposal, type LinkRequest } from '../doses/linkProposal';
import { buildSchedules } from '../plan/compoundSchedule';
import type { ScheduledDose, ScheduleRecords, WriteContext } from '../types';
import { createClock, expandDate, getDose, getFirst } from './fixtures';

/** Applies user actions to the first protocol of an in-memory diary, at a settable time. */
export class TestDiary {
  clock: Clock = createClock('01-01 00:00');

  constructor(public records: ScheduleRecords) {}

  get context(): WriteContext {
    return { clock: this.clock, createId: createTestId };
  }

  get protocolId(): string {
    return getFirst(this.records.protocol).id;
  }

  /** The stored protocol, as the editor would submit it unchanged. */
  get draft(): ProtocolDraft {
    const compounds = buildSchedules(this.records).map(({ protocolCompound, latestRevision }) => ({
      protocolCompoundId: protocolCompound.id,
      compoundId: protocolCompound.compoundId,
      startDate: latestRevision.scheduleStartDate,
      firstDueDate: null,
      unit: latestRevision.unit,
      isRepeating: latestRevision.isRepeating,
      stages: latestRevision.stages,
    }));
    return { ...getFirst(this.records.protocol), compounds };
  }

  get stages(): Stage[] {
    return getFirst(this.draft.compounds).stages;
  }

  setTime(dateTime: string): this {
    this.clock = createClock(dateTime);
    return this;
  }

  /** Throws on a write that the app's write path would reject. */
  applyWrites(writes: readonly RecordWrite[]): this {
    for (const write of writes) {
      const result = parseRecordWrite(write);
      if (!result.success) throw new Error(`Invalid ${write.entity} write: ${result.message}`);
    }
    this.records = applyWrites(this.records, writes);
    return this;
  }

  saveDraft(draft: ProtocolDraft, choice: PastDoseChoice = 'missed'): this {
    return this.applyWrites(saveProtocol(this.records, draft, choice, this.context));
  }

  editCompound(changes: Partial<CompoundDraft>, choice?: PastDoseChoice): this {
    const { draft } = this;
    const compounds = draft.compounds.with(0, { ...getFirst(draft.compounds), ...changes });
    return this.saveDraft({ ...draft, compounds }, choice);
  }

  editStage(changes: Partial<Stage>, stageIndex = 0): this {
    const stages = this.stages.map((stage, index) =>
      index === stageIndex ? { ...stage, ...changes } : stage,
    );
    return this.editCompound({ stages });
  }

  pauseProtocol(): this {
    return this.applyWrites(pauseProtocol(this.records, this.protocolId, this.context));
  }

  resumeProtocol(): this {
    return this.applyWrites(resumeProtocol(this.records, this.protocolId, this.context));
  }

  endProtocol(): this {
    return this.applyWrites(endProtocol(this.records, this.protocolId, this.context));
  }

  moveDose(fromDate: string, toDate: string): this {
    const move = { doseId: getDose(this.records, fromDate).id, date: expandDate(toDate) };
    return this.applyWrites(moveDose(this.records, move, this.context));
  }

  changeAmount(fromDate: string, amount: number): this {
    const { id: doseId, unit } = getDose(this.records, fromDate);
    const change = { doseId, amount, unit, equivalentMg: null };
    return this.applyWrites(changeAmount(this.records, change, this.context));
  }

  skipDose(date: string, timeOfDayIndex = 0): this {
    const { id } = getDose(this.records, date, timeOfDayIndex);
    return this.applyWrites([createSkipWrite(id, this.clock.now)]);
  }

  proposeLink(request: Partial<LinkRequest> = {}): LinkProposal {
    const defaults = {
      compoundId: 'semaglutide',
      takenAt: this.clock.now,
      openedDoseId: null,
      editedLog: null,
    };
    return proposeLink(this.records, { ...defaults, ...request }, this.clock);
  }

  /** Logs a dose at the current time with its automatic link. */
  logDose(overrides: Partial<DoseLog> = {}): this {
    return this.addLog({ takenAt: this.clock.now, ...this.proposeLink().fields, ...overrides });
  }

  addLog(fields: Partial<DoseLog>): this {
    return this.applyWrites([createUpsert('doseLog', buildDoseLog(fields))]);
  }

  listDoses(startDate: string, endDate: string): ScheduledDose[] {
    const range = { startDate: expandDate(startDate), endDate: expandDate(endDate) };
    return generateScheduledDoses(this.records, range, this.clock);
  }
}
