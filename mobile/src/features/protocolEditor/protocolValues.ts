import type { Compound } from '@halflight/core/records';
import type { ProtocolDraft, ProtocolSummary } from '@halflight/core/schedule';
import type { LocalDate } from '@halflight/core/time';
import type { UseFormReturn } from 'react-hook-form';
import type { Formatters } from '../../i18n/formatters';
import { createHalfLifeValues, type HalfLifeValues } from '../compounds/halfLifeForm';
import { convertToStageValues, type ScheduleValues } from './stageValues';

export interface EntryValues {
  protocolCompoundId: string;
  /** Null follows the start date of the protocol. */
  startDate: LocalDate | null;
  halfLife: HalfLifeValues;
  schedule: ScheduleValues;
}

export interface ProtocolValues {
  id: string;
  name: string;
  startDate: LocalDate;
  entries: EntryValues[];
}

export interface ProtocolSubmission {
  draft: ProtocolDraft;
  /** The compound of each entry, with its edited half-life. */
  compounds: Compound[];
}

export type ProtocolFormApi = UseFormReturn<ProtocolValues, unknown, ProtocolSubmission>;

export function convertToProtocolValues(
  { protocol, compounds }: ProtocolSummary,
  getCompound: (compoundId: string) => Compound,
  formatters: Formatters,
): ProtocolValues {
  const entries = compounds.map(({ protocolCompound, revision }) => ({
    protocolCompoundId: protocolCompound.id,
    startDate:
      revision.scheduleStartDate === protocol.startDate ? null : revision.scheduleStartDate,
    halfLife: createHalfLifeValues(getCompound(protocolCompound.compoundId), formatters),
    schedule: {
      unit: revision.unit,
      isRepeating: revision.isRepeating,
      stages: revision.stages.map((stage) => convertToStageValues(stage, formatters)),
    },
  }));
  return { id: protocol.id, name: protocol.name, startDate: protocol.startDate, entries };
}
