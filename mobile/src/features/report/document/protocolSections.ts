import { sortBy } from '@halflight/core/collections';
import type { Protocol, ProtocolStatus, ProtocolStatusChange } from '@halflight/core/records';
import { getProtocolStatus } from '@halflight/core/schedule';
import { getDatePart, isDateInRange, type LocalDate } from '@halflight/core/time';
import { joinLabels } from '../../../i18n/labels';
import type { CompoundReport, Report } from '../readReport';
import { createAdherenceCell, formatPlan } from './cells';
import type { DocumentContext } from './context';
import type { Section } from './pagination';
import { createTableSection, NO_VALUE, type Cell, type TableRow } from './table';

interface DatedRow extends TableRow {
  date: LocalDate;
}

/** One row per compound, for the summary page. */
export function createCompoundSection(report: Report, context: DocumentContext): Section {
  const { t, formatDoseAmount, formatFullDate } = context;
  const columns = [
    { title: t('columns.compound'), flex: 23 },
    { title: t('columns.finalPlan', { date: formatFullDate(report.range.endDate) }), flex: 31 },
    { title: t('columns.lastDose'), flex: 23 },
    { title: t('columns.adherence'), flex: 23 },
  ];
  const rows = report.compounds.map((compoundReport) => {
    const { compound, loggedEntries, doses } = compoundReport;
    const lastEntry = loggedEntries.at(-1);
    return {
      cells: [
        { text: compound.name, isStrong: true },
        createFinalPlanCell(compoundReport, report, context),
        lastEntry
          ? {
              text: formatDoseAmount(lastEntry.log),
              detail: formatFullDate(getDatePart(lastEntry.dateTime)),
            }
          : NO_VALUE,
        createAdherenceCell(doses, context),
      ],
    };
  });
  return createTableSection({ title: t('treatment.title'), columns, rows }, context);
}

/** The stages, pauses, resumes and end of each protocol, in date order. */
export function createProtocolSection(report: Report, context: DocumentContext): Section {
  const { t } = context;
  const columns = [
    { title: t('columns.protocol'), flex: 23 },
    { title: t('columns.dates'), flex: 26 },
    { title: t('columns.plan'), flex: 28 },
    { title: t('columns.adherence'), flex: 23 },
  ];
  const protocols = sortBy([...report.protocolsById.values()], ({ startDate }) => startDate);
  const rows = protocols.flatMap((protocol) =>
    sortBy(
      [...listStatusRows(protocol, report, context), ...listStageRows(protocol, report, context)],
      ({ date }) => date,
    ),
  );
  return createTableSection(
    { title: t('protocols.title'), description: t('protocols.description'), columns, rows },
    context,
  );
}

function createFinalPlanCell(
  { stages }: CompoundReport,
  { range, statusChanges, protocolsById }: Report,
  context: DocumentContext,
): Cell {
  const { t, formatList } = context;
  // A stage includes the day on which its protocol is paused or ended.
  const finalStages = stages.filter(
    ({ endDate, protocolId }) =>
      endDate === range.endDate && getStatusAfter(statusChanges, protocolId) === 'active',
  );
  if (finalStages.length > 0) {
    const labels = finalStages.flatMap(({ protocolId, stageIndex }) => [
      protocolsById.get(protocolId)?.name ?? null,
      t('protocols.stage', { number: stageIndex + 1 }),
    ]);
    return {
      text: formatList(finalStages.map((stage) => formatPlan(stage, context))),
      detail: joinLabels(labels),
    };
  }

  const lastStage = stages.at(-1);
  const status = lastStage ? getStatusAfter(statusChanges, lastStage.protocolId) : 'active';
  return {
    text: t('treatment.noPlan'),
    detail: status === 'active' ? undefined : t(`protocols.${status}`),
  };
}

function listStageRows(protocol: Protocol, report: Report, context: DocumentContext): DatedRow[] {
  const { t, formatFullRange } = context;
  return report.compounds.flatMap(({ compound, stages, doses }) =>
    stages
      .filter(({ protocolId }) => protocolId === protocol.id)
      .map((stage) => {
        const stageDoses = doses.filter(
          (dose) =>
            dose.protocolCompoundId === stage.protocolCompoundId && isDateInRange(dose.date, stage),
        );
        return {
          date: stage.startDate,
          cells: [
            { text: protocol.name, detail: compound.name, isStrong: true },
            formatFullRange(stage),
            {
              text: formatPlan(stage, context),
              detail: t('protocols.stage', { number: stage.stageIndex + 1 }),
            },
            createAdherenceCell(stageDoses, context),
          ],
        };
      }),
  );
}

/** Omits a change without effect, such as a resume that synced after the protocol had ended. */
function listStatusRows(
  { id, name }: Protocol,
  { range, statusChanges }: Report,
  { t, formatFullDate }: DocumentContext,
): DatedRow[] {
  const changes = statusChanges.filter(({ protocolId }) => protocolId === id);
  return changes.flatMap(({ effectiveAt }, index) => {
    const date = getDatePart(effectiveAt);
    const status = getStatusAfter(changes.slice(0, index + 1), id);
    const previousStatus = getStatusAfter(changes.slice(0, index), id);
    if (status === previousStatus || !isDateInRange(date, range)) return [];
    const cells = [
      { text: name, isStrong: true },
      formatFullDate(date),
      t(`protocols.${status}`),
      '',
    ];
    return { date, cells, isHighlighted: true };
  });
}

function getStatusAfter(
  changes: readonly ProtocolStatusChange[],
  protocolId: string,
): ProtocolStatus {
  return getProtocolStatus({ protocolStatusChange: changes }, protocolId);
}
