import { calculateAdherence, calculateCheckInFigures } from '@halflight/core/insights';
import { getWeightDate } from '@halflight/core/records';
import { getToday } from '@halflight/core/time';
import { DECAY_CURVE_PATH, DROP_PATH } from '../../../design/logoPaths';
import { joinLabels } from '../../../i18n/labels';
import { calculateDisplayedChangeKg } from '../../weight/displayedChange';
import type { Report } from '../readReport';
import { createRatioCell, formatOmissions, formatTakenFraction } from './cells';
import type { DocumentContext } from './context';
import { html } from './html';
import { estimateTextHeight, FIGURE, REPORT_HEADER_HEIGHT } from './metrics';
import type { Block, Section } from './pagination';
import { createCaption } from './section';
import { NO_VALUE } from './table';

interface KeyFigure {
  label: string;
  value: string;
  /** Smaller text after the value. */
  suffix?: string;
  caption: string;
}

/** The title, the self-report notice and the four key figures. */
export function createOverviewSection(report: Report, context: DocumentContext): Section {
  const figures = [
    createWeightFigure(report, context),
    createAdherenceFigure(report, context),
    createDoseFigure(report, context),
    createSideEffectFigure(report, context),
  ];
  return {
    headerHeight: 0,
    blocks: [
      createReportHeader(report, context),
      createCaption(context.t('document.notice'), context),
      createFigureRow(figures, context),
    ],
    renderPart: (contents) => html`${contents}`,
  };
}

function createReportHeader({ range }: Report, context: DocumentContext): Block {
  const { t, appName, personName, clock, formatFullDate, formatFullRange } = context;
  return {
    height: REPORT_HEADER_HEIGHT,
    content: html`<header>
      <div>
        <h1>${t('document.title')}</h1>
        <p class="subtitle">${joinLabels([personName, formatFullRange(range)])}</p>
      </div>
      <div class="origin">
        <p class="brand">
          <svg viewBox="0 0 64 64">
            <clipPath id="drop"><path d="${DROP_PATH}" /></clipPath>
            <path d="${DROP_PATH}" opacity="0.35" />
            <path d="${DECAY_CURVE_PATH}" clip-path="url(#drop)" />
          </svg>
          ${appName}
        </p>
        <p class="muted">${t('document.created', { date: formatFullDate(getToday(clock)) })}</p>
      </div>
    </header>`,
  };
}

function createFigureRow(figures: readonly KeyFigure[], { contentWidth }: DocumentContext): Block {
  const textWidth = (contentWidth + FIGURE.gap) / figures.length - FIGURE.gap - 2 * FIGURE.padding;
  const textHeights = figures.map(
    ({ label, caption }) =>
      estimateTextHeight(label, textWidth) + estimateTextHeight(caption, textWidth),
  );
  const tiles = figures.map(
    ({ label, value, suffix, caption }) =>
      html`<div class="figure">
        <p class="muted">${label}</p>
        <p class="value"><b>${value}</b> ${suffix}</p>
        <p>${caption}</p>
      </div>`,
  );
  return {
    height: FIGURE.gap + 2 * FIGURE.padding + FIGURE.valueHeight + Math.max(...textHeights),
    content: html`<div class="figures">${tiles}</div>`,
  };
}

function createWeightFigure({ weightEntries }: Report, context: DocumentContext): KeyFigure {
  const { t, weightUnit, formatFullDate, formatSignedNumber, formatWeight, formatWeightChange } =
    context;
  const [first] = weightEntries;
  const last = weightEntries.at(-1);
  const label = t('figures.weight');
  if (!first || !last) return { label, value: NO_VALUE, caption: t('figures.noWeights') };
  if (first === last) {
    return {
      label,
      value: formatWeight(last.valueKg),
      caption: formatFullDate(getWeightDate(last)),
    };
  }
  const changeKg = calculateDisplayedChangeKg(first.valueKg, last.valueKg, weightUnit);
  return {
    label: t('figures.weightChange'),
    value: formatWeightChange(changeKg),
    suffix: t('document.percent', {
      value: formatSignedNumber((changeKg / first.valueKg) * 100, 1),
    }),
    caption: t('figures.weightRange', {
      first: formatWeight(first.valueKg),
      last: formatWeight(last.valueKg),
    }),
  };
}

function createAdherenceFigure({ compounds }: Report, context: DocumentContext): KeyFigure {
  const { t } = context;
  const adherence = calculateAdherence(compounds.flatMap(({ doses }) => doses));
  const { ratio, dueCount, skippedCount } = adherence;
  return {
    label: t('figures.adherence'),
    value: createRatioCell(ratio, context).text,
    suffix: dueCount > 0 ? formatTakenFraction(adherence, context) : undefined,
    caption:
      dueCount + skippedCount > 0 ? formatOmissions(adherence, context) : t('adherence.noneDue'),
  };
}

function createDoseFigure({ compounds }: Report, { t, formatCount }: DocumentContext): KeyFigure {
  const entries = compounds.flatMap(({ loggedEntries }) => loggedEntries);
  const unlinkedCount = entries.filter(({ dose }) => dose === null).length;
  return {
    label: t('figures.loggedDoses'),
    value: formatCount(entries.length),
    caption: t('figures.unscheduled', { value: formatCount(unlinkedCount) }),
  };
}

function createSideEffectFigure(
  { checkIns }: Report,
  { t, formatCount }: DocumentContext,
): KeyFigure {
  const { entryCount, sideEffectEntryCount } = calculateCheckInFigures(checkIns);
  const label = t('figures.sideEffects');
  if (entryCount === 0) return { label, value: NO_VALUE, caption: t('figures.noCheckIns') };
  return {
    label,
    value: formatCount(sideEffectEntryCount),
    caption: t('figures.checkIns', { count: entryCount, value: formatCount(entryCount) }),
  };
}
