import { calculateCheckInFigures } from '@halflight/core/insights';
import type { CheckIn } from '@halflight/core/records';
import {
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
} from '@halflight/core/time';
import type { Report } from '../readReport';
import { createRatioCell } from './cells';
import type { DocumentContext } from './context';
import type { Section } from './pagination';
import { createCaption, createSection } from './section';
import { createTableSection } from './table';

interface SideEffectDates {
  sideEffect: string;
  /** Never empty. */
  dates: LocalDate[];
}

/** Most frequent first. */
export function listSideEffectDates(checkIns: readonly CheckIn[]): SideEffectDates[] {
  return calculateCheckInFigures(checkIns).sideEffects.map(({ sideEffect }) => ({
    sideEffect,
    dates: checkIns
      .filter(({ sideEffects }) => sideEffects.includes(sideEffect))
      .map(({ date }) => date),
  }));
}

export function createSideEffectSection(
  { checkIns, range }: Report,
  context: DocumentContext,
): Section {
  const { t, formatCount, formatFullDate, formatSideEffect } = context;
  const heading = {
    title: t('sideEffects.title'),
    description: t('sideEffects.description', {
      part: formatCount(checkIns.length),
      total: formatCount(countDaysBetween(range.startDate, range.endDate) + 1),
    }),
  };
  const columns = [
    { title: t('columns.sideEffect'), flex: 23 },
    { title: t('columns.checkInShare'), flex: 20 },
    { title: t('columns.checkIns'), flex: 13, isNumeric: true },
    { title: t('columns.firstReported'), flex: 24, isNumeric: true },
    { title: t('columns.lastReported'), flex: 20, isNumeric: true },
  ];
  const rows = listSideEffectDates(checkIns).map(({ sideEffect, dates }) => ({
    cells: [
      formatSideEffect(sideEffect),
      createRatioCell(dates.length / checkIns.length, context),
      formatCount(dates.length),
      formatFullDate(dates.reduce(getEarlierDate)),
      formatFullDate(dates.reduce(getLaterDate)),
    ],
  }));

  return checkIns.length > 0 && rows.length === 0
    ? createSection(heading, [createCaption(t('sideEffects.none'), context)], context)
    : createTableSection({ ...heading, columns, rows }, context);
}

export function createCheckInNoteSection({ checkIns }: Report, context: DocumentContext): Section {
  const { t, hasNotes, formatFullDate } = context;
  const columns = [
    { title: t('columns.date'), flex: 17 },
    { title: t('columns.note'), flex: 83 },
  ];
  const rows = checkIns
    .filter(({ note }) => hasNotes && note !== '')
    .map(({ date, note }) => ({ cells: [formatFullDate(date), note] }));
  return createTableSection({ title: t('checkInNotes.title'), columns, rows }, context);
}
