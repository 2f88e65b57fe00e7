import { calculateAdherence, roundRatio, type Adherence } from '@halflight/core/insights';
import type { ScheduledDose } from '@halflight/core/schedule';
import { joinLabels } from '../../../i18n/labels';
import type { ReportStage } from '../readReport';
import type { DocumentContext } from './context';
import { NO_VALUE, type Cell } from './table';

export function createRatioCell(ratio: number | null, { formatPercent }: DocumentContext): Cell {
  return ratio === null ? { text: NO_VALUE } : { text: formatPercent(roundRatio(ratio)), ratio };
}

export function createAdherenceCell(
  doses: readonly ScheduledDose[],
  context: DocumentContext,
): Cell {
  const adherence = calculateAdherence(doses);
  const { ratio, missedCount, skippedCount } = adherence;
  return {
    text:
      ratio === null
        ? context.t('adherence.noneDue')
        : joinLabels([
            createRatioCell(ratio, context).text,
            formatTakenFraction(adherence, context),
          ]),
    detail: missedCount + skippedCount > 0 ? formatOmissions(adherence, context) : undefined,
  };
}

/** "11 of 12" */
export function formatTakenFraction(
  { takenCount, dueCount }: Adherence,
  { t, formatCount }: DocumentContext,
): string {
  return t('document.fraction', { part: formatCount(takenCount), total: formatCount(dueCount) });
}

export function formatOmissions(
  { missedCount, skippedCount }: Adherence,
  { t, formatCount }: DocumentContext,
): string {
  return t('adherence.omissions', {
    missed: formatCount(missedCount),
    skipped: formatCount(skippedCount),
  });
}

/** The amount of a schedule with a conflict is never stated. */
export function formatPlan(
  { stage, unit, hasConflict }: ReportStage,
  { t, formatStage }: DocumentContext,
): string {
  return hasConflict ? t('protocols.conflict') : formatStage(stage, unit);
}
