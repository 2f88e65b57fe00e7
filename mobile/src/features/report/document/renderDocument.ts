import { sumBy } from '@halflight/core/collections';
import { joinLabels } from '../../../i18n/labels';
import type { Report } from '../readReport';
import { createCheckInNoteSection, createSideEffectSection } from './checkInSections';
import type { DocumentContext } from './context';
import { createAdherenceSection, createDoseSection, createSiteSection } from './doseSections';
import { html, type Html } from './html';
import { createLevelSection } from './levelSection';
import { createOverviewSection } from './overviewSection';
import { getSectionHeight, paginateSections, type Section } from './pagination';
import { createCompoundSection, createProtocolSection } from './protocolSections';
import { renderStyleSheets } from './styleSheet';
import { createTimelineSection } from './timelineSection';

/** Blocks scripts and every network request. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

/** Returns a self-contained HTML document with one `.page` element per sheet. */
export function renderDocument(report: Report, context: DocumentContext): string {
  const pages = [
    ...paginateSections(listSummarySections(report, context), context.contentHeight),
    ...paginateSections(listDetailSections(report, context), context.contentHeight),
  ];
  return html`<!doctype html>
    <html lang="${context.language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${context.t('document.title')}</title>
        ${renderStyleSheets(context.paper)}
      </head>
      <body>
        ${renderPages(pages, report, context)}
      </body>
    </html>`.markup;
}

function listSummarySections(report: Report, context: DocumentContext): Section[] {
  const sections = [createOverviewSection(report, context), createCompoundSection(report, context)];
  const freeHeight = context.contentHeight - sumBy(sections, getSectionHeight);
  return [...sections, createTimelineSection(report, freeHeight, context)];
}

/** The lists that grow with the period come last. */
function listDetailSections(report: Report, context: DocumentContext): Section[] {
  return [
    createProtocolSection(report, context),
    createAdherenceSection(report, context),
    createSideEffectSection(report, context),
    createLevelSection(report, context),
    createSiteSection(report, context),
    createDoseSection(report, context),
    createCheckInNoteSection(report, context),
  ];
}

function renderPages(
  pages: readonly Html[][],
  { range }: Report,
  { t, personName, formatFullRange }: DocumentContext,
): Html[] {
  const footerText = joinLabels([
    personName || t('document.title'),
    formatFullRange(range),
    t('document.selfReported'),
  ]);
  return pages.map(
    (parts, index) =>
      html`<article class="page">
        ${parts}
        <footer>
          <p>${footerText}</p>
          <p>${t('document.pageNumber', { number: index + 1, total: pages.length })}</p>
        </footer>
      </article>`,
  );
}
