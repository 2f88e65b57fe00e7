import { groupBy, indexById, sortBy } from '@halflight/core/collections';
import { calculateAdherence } from '@halflight/core/insights';
import { getWeightDate } from '@halflight/core/records';
import { getDatePart, getTimePart, type LocalDate } from '@halflight/core/time';
import { convertAmount, getEffectiveQuantity } from '@halflight/core/units';
import type { DoseEntry, LoggedEntry } from '../doseEntries';
import type { Report } from '../readReport';
import { createRatioCell } from './cells';
import type { DocumentContext } from './context';
import type { Section } from './pagination';
import { createTableSection, NO_VALUE, type Cell } from './table';

export function createAdherenceSection(report: Report, context: DocumentContext): Section {
  const { t, formatCount, formatDate, formatWeight } = context;
  const columns = [
    { title: t('columns.month'), flex: 23 },
    { title: t('columns.adherence'), flex: 20 },
    { title: t('columns.taken'), flex: 13, isNumeric: true },
    { title: t('columns.missed'), flex: 13, isNumeric: true },
    { title: t('columns.skipped'), flex: 15, isNumeric: true },
    { title: t('columns.lastWeight'), flex: 16, isNumeric: true },
  ];
  const doses = report.compounds.flatMap((compoundReport) => compoundReport.doses);
  const dosesByMonth = groupBy(doses, ({ date }) => getMonthStart(date));
  const weightsByMonth = groupBy(report.weightEntries, (entry) =>
    getMonthStart(getWeightDate(entry)),
  );

  const rows = sortBy([...dosesByMonth], ([month]) => month).map(([month, monthDoses]) => {
    const { ratio, takenCount, missedCount, skippedCount } = calculateAdherence(monthDoses);
    const lastWeight = weightsByMonth.get(month)?.at(-1);
    return {
      cells: [
        formatDate(month, 'monthYear'),
        createRatioCell(ratio, context),
        ...[takenCount, missedCount, skippedCount].map(formatCount),
        lastWeight ? formatWeight(lastWeight.valueKg) : NO_VALUE,
      ],
    };
  });
  return createTableSection(
    { title: t('adherence.title'), description: t('adherence.description'), columns, rows },
    context,
  );
}

export function createSiteSection({ doseEntries }: Report, context: DocumentContext): Section {
  const { t, formatCount, formatFullDate, formatSite } = context;
  const columns = [
    { title: t('columns.site'), flex: 23 },
    { title: t('columns.doseShare'), flex: 20 },
    { title: t('columns.doses'), flex: 13, isNumeric: true },
    { title: t('columns.lastUsed'), flex: 44, isNumeric: true },
  ];
  const entries = doseEntries.filter((entry) => entry.log !== null);
  const groups = [...groupBy(entries, ({ log }) => log.site)];

  const rows = sortBy(groups, ([, uses]) => -uses.length).map(([site, uses]) => {
    const lastUse = uses.at(-1);
    return {
      cells: [
        formatSite({ site, siteZone: null }),
        createRatioCell(uses.length / entries.length, context),
        formatCount(uses.length),
        lastUse ? formatFullDate(getDatePart(lastUse.dateTime)) : NO_VALUE,
      ],
    };
  });
  return createTableSection({ title: t('sites.title'), columns, rows }, context);
}

export function createDoseSection(report: Report, context: DocumentContext): Section {
  const { t, hasNotes, formatFullDate, formatSite, formatTime } = context;
  const columns = [
    { title: t('columns.date'), flex: 17 },
    { title: t('columns.time'), flex: 10 },
    { title: t('columns.compound'), flex: 18 },
    { title: t('columns.amount'), flex: 18 },
    { title: t('columns.site'), flex: 21 },
    { title: t('columns.status'), flex: 16 },
  ];
  const compoundsById = indexById(report.compounds.map(({ compound }) => compound));

  const rows = report.doseEntries.map((entry) => {
    const { log, dateTime } = entry;
    const { compoundId } = entry.log === null ? entry.dose : entry.log;
    return {
      cells: [
        formatFullDate(getDatePart(dateTime)),
        formatTime(getTimePart(dateTime)),
        compoundsById.get(compoundId)?.name ?? NO_VALUE,
        entry.log === null
          ? t('doses.planned', { amount: context.formatDoseAmount(entry.dose) })
          : createAmountCell(entry, context),
        log ? formatSite(log) : NO_VALUE,
        createStatusCell(entry, context),
      ],
      note: hasNotes && log?.note ? t('doses.note', { note: log.note }) : undefined,
      isHighlighted: log === null,
    };
  });
  return createTableSection(
    { title: t('doses.title'), description: t('doses.description'), columns, rows },
    context,
  );
}

/** Adds the planned amount when the logged one differs from it. */
function createAmountCell(
  { log, dose }: LoggedEntry,
  { t, formatDoseAmount }: DocumentContext,
): Cell {
  const text = formatDoseAmount(log);
  if (!dose || dose.hasConflict) return { text };
  const { amount, unit } = getEffectiveQuantity(dose);
  if (convertAmount(getEffectiveQuantity(log), unit) === amount) return { text };
  return { text, detail: t('doses.planned', { amount: formatDoseAmount(dose) }), isStrong: true };
}

/** Adds the due date when the dose was logged on another day. */
function createStatusCell(
  { status, dose, dateTime }: DoseEntry,
  { t, formatDoseStatus, formatFullDate }: DocumentContext,
): Cell {
  const isOnOtherDay = dose !== null && dose.date !== getDatePart(dateTime);
  return {
    text: formatDoseStatus(status),
    detail: isOnOtherDay ? t('doses.due', { date: formatFullDate(dose.date) }) : undefined,
    isStrong: status === 'missed' || status === 'extra',
  };
}

function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}
