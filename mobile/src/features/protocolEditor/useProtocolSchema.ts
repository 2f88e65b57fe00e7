import * as z from 'zod';
import { useHalfLifeSchema } from '../compounds/halfLifeForm';
import { useFieldSchemas } from '../forms';
import type { ProtocolSubmission, ProtocolValues } from './protocolValues';
import type { ScheduleValues } from './stageValues';
import { collectStages, useStageParser } from './useStageParser';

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
