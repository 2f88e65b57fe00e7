import type { Compound } from '@halflight/core/records';
import type { ProtocolDraft, ProtocolSummary } from '@halflight/core/schedule';
import type { LocalDate } from '@halflight/core/time';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import type { Formatters } from '../../i18n/formatters';
import {
  createHalfLifeValues,
  useHalfLifeSchema,
  type HalfLifeValues,
} from '../compounds/halfLifeForm';
import { useFieldSchemas } from '../forms';
import { convertToStageValues, type ScheduleValues } from './stageValues';
import { collectStages, useStageParser } from './useStageParser';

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

export function useProtocolSchema(): z.ZodType<ProtocolSubmission, ProtocolValues> {
  const { nameSchema } = useFieldSchemas();
  const halfLifeSchema = useHalfLifeSchema();
  const parseStages = useStageParser();

  // StageList shows the errors of single fields, so this issue only prevents the submission.
  const scheduleSchema = z.custom<ScheduleValues>().transform((schedule, context) => {
    const stages = collectStages(parseStages(schedule));
    if (stages) return { ...schedule, stages };
    context.addIssue('stages contains an invalid stage');
    return z.NEVER;
  });
  const entrySchema = z.object({
    protocolCompoundId: z.string(),
    startDate: z.string().nullable(),
    halfLife: halfLifeSchema,
    schedule: scheduleSchema,
  });

  return z
    .object({
      id: z.string(),
      name: nameSchema,
      startDate: z.string(),
      entries: z.array(entrySchema).min(1),
    })
    .transform(({ entries, ...protocol }) => ({
      compounds: entries.map(({ halfLife: compound }) => compound),
      draft: {
        ...protocol,
        compounds: entries.map(
          ({ protocolCompoundId, startDate, halfLife: compound, schedule }) => ({
            ...schedule,
            protocolCompoundId,
            compoundId: compound.id,
            startDate: startDate ?? protocol.startDate,
            firstDueDate: null,
          }),
        ),
      },
    }));
}
