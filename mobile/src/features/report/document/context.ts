import { memoize } from '@halflight/core/memoize';
import type { SiteSelection } from '@halflight/core/sites';
import type { Clock, DateRange, LocalDate } from '@halflight/core/time';
import type { WeightUnit } from '@halflight/core/units';
import type { i18n, TFunction } from 'i18next';
import type { Formatters } from '../../../i18n/formatters';
import { formatSideEffect } from '../../checkIn/formatSideEffect';
import {
  createScheduleFormatters,
  type ScheduleFormatters,
} from '../../schedule/scheduleFormatters';
import { formatSite } from '../../sites/formatSite';
import type { DoseEntry } from '../doseEntries';
import { PAPERS, type Paper, type PaperSize } from '../paper';
import { FOOTER_HEIGHT, PAGE_MARGIN } from './metrics';

export interface DocumentOptions {
  /** Blank to print no name. */
  personName: string;
  hasNotes: boolean;
  paperSize: PaperSize;
}

export interface DocumentEnvironment {
  i18n: i18n;
  formatters: Formatters;
  clock: Clock;
  weightUnit: WeightUnit;
  firstWeekday: number;
}

export interface DocumentContext extends Formatters, ScheduleFormatters {
  t: TFunction<'report'>;
  language: string;
  appName: string;
  personName: string;
  hasNotes: boolean;
  clock: Clock;
  weightUnit: WeightUnit;
  paper: Paper;
  contentWidth: number;
  contentHeight: number;
  /** Always includes the year, because the document is read later than it is created. */
  formatFullDate: (date: LocalDate) => string;
  formatFullRange: (range: DateRange) => string;
  formatSite: (selection: SiteSelection) => string;
  formatSideEffect: (sideEffect: string) => string;
  formatDoseStatus: (status: DoseEntry['status']) => string;
}

export function createDocumentContext(
  { personName, hasNotes, paperSize }: DocumentOptions,
  { i18n, formatters, clock, weightUnit, firstWeekday }: DocumentEnvironment,
): DocumentContext {
  const paper = PAPERS[paperSize];
  const t = i18n.getFixedT(null, 'report');
  // The dose table repeats a few texts over thousands of rows, and i18next and Intl are slow
  // without a JIT.
  const formatAmount = memoize(formatters.formatAmount, ({ amount, unit }) => `${amount} ${unit}`);
  return {
    ...formatters,
    ...createScheduleFormatters(
      i18n.getFixedT(null, 'schedule'),
      { ...formatters, formatAmount },
      firstWeekday,
    ),
    t,
    language: i18n.language,
    appName: i18n.t('appName'),
    personName: personName.trim(),
    hasNotes,
    clock,
    weightUnit,
    paper,
    contentWidth: paper.widthPoints - 2 * PAGE_MARGIN,
    contentHeight: paper.heightPoints - 2 * PAGE_MARGIN - FOOTER_HEIGHT,
    formatTime: memoize(formatters.formatTime),
    formatFullDate: memoize((date: LocalDate) => formatters.formatDate(date, 'yearMonthDay')),
    formatFullRange: (range) => formatters.formatDateRange(range, 'yearMonthDay'),
    formatSite: memoize(
      (selection) => formatSite(i18n.getFixedT(null, 'sites'), selection),
      ({ site, siteZone }) => `${site} ${siteZone ?? ''}`,
    ),
    formatDoseStatus: memoize((status: DoseEntry['status']) => t(`doses.${status}`)),
    formatSideEffect: (sideEffect) => formatSideEffect(i18n.getFixedT(null, 'checkIn'), sideEffect),
  };
}
