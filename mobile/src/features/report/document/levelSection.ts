import { findBundledCompound } from '@halflight/core/compounds';
import type { LevelEstimate } from '@halflight/core/levels';
import type { Compound } from '@halflight/core/records';
import {
  convertToLocalDateTime,
  getDatePart,
  getTimePart,
  type DateRange,
} from '@halflight/core/time';
import { formatHalfLife } from '../../compounds/formatHalfLife';
import type { CompoundReport, Report } from '../readReport';
import { createChart } from './chart';
import type { DocumentContext } from './context';
import { html } from './html';
import { CHART_TITLE_HEIGHT } from './metrics';
import type { Block, Section } from './pagination';
import { createCaption, createSection } from './section';

const CHART_HEIGHT = 105;

export function createLevelSection(
  { compounds, range }: Report,
  context: DocumentContext,
): Section {
  const { t } = context;
  const blocks = compounds.flatMap((compoundReport) =>
    createCompoundBlocks(compoundReport, range, context),
  );
  return createSection(
    { title: t('levels.title'), description: t('levels.description') },
    blocks,
    context,
  );
}

/** A chart, its estimate label and its citation form one block, so no page break separates them. */
function createCompoundBlocks(
  { compound, levelEstimates }: CompoundReport,
  range: DateRange,
  context: DocumentContext,
): Block[] {
  const { t, formatFullDate, formatUnit } = context;
  const citation = formatCitation(compound, context);
  if (citation === null) {
    return [createCaption(t('levels.noHalfLife', { compound: compound.name }), context)];
  }

  return levelEstimates.map((estimate) => {
    const { startDate } = estimate.window;
    const sentences = [
      levelEstimates.length > 1 && t('levels.separateUnit', { unit: formatUnit(estimate.unit) }),
      startDate > range.startDate && t('levels.shortened', { date: formatFullDate(startDate) }),
      citation,
    ];
    const chart = createLevelChart(estimate, context);
    const caption = createCaption(sentences.filter(Boolean).join(' '), context);
    return {
      height: CHART_TITLE_HEIGHT + chart.height + caption.height,
      content: html`<h3>
          ${compound.name} <span class="badge">${t('levels.estimateLabel')}</span>
        </h3>
        ${chart.content}${caption.content}`,
    };
  });
}

function createLevelChart(
  { unit, window, pastPoints, currentPoint }: LevelEstimate,
  context: DocumentContext,
): Block {
  const { t, clock, formatEstimate, formatFullDate, formatTime, formatUnit } = context;
  const endDateTime = convertToLocalDateTime(currentPoint.time, clock.timeZone);
  const finalValue = t('levels.finalValue', {
    value: formatEstimate(currentPoint.value),
    unit: formatUnit(unit),
    date: formatFullDate(getDatePart(endDateTime)),
    time: formatTime(getTimePart(endDateTime)),
  });
  return createChart(
    {
      labels: [t('levels.axis', { unit: formatUnit(unit) }), finalValue],
      height: CHART_HEIGHT,
      domain: window,
      timeZone: clock.timeZone,
      points: pastPoints,
      isZeroBased: true,
      renderSeries: ({ createAreaPath, createLinePath }) =>
        html`<path class="area" d="${createAreaPath(pastPoints)}" />
          <path class="level" d="${createLinePath(pastPoints)}" />`,
    },
    context,
  );
}

/** Returns null for a compound without a half-life. */
function formatCitation(
  { id, halfLifeHours, halfLifeSource: source }: Compound,
  context: DocumentContext,
): string | null {
  if (halfLifeHours === null || source === null) return null;
  const isBundled = source === findBundledCompound(id)?.halfLifeSource;
  const duration = formatHalfLife(halfLifeHours, context);
  return context.t(isBundled ? 'levels.citation' : 'levels.userCitation', { duration, source });
}
