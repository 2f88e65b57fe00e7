import type { DocumentContext } from './context';
import { html } from './html';
import { CELL_PADDING, estimateTextHeight, HEADING_HEIGHT, SECTION_GAP } from './metrics';
import type { Block, Section } from './pagination';

export interface SectionHeading {
  title: string;
  description?: string;
}

/** The title and description are repeated on every page of the section. */
export function createSection(
  { title, description }: SectionHeading,
  blocks: readonly Block[],
  context: DocumentContext,
): Section {
  const caption = description === undefined ? null : createCaption(description, context);
  return {
    blocks,
    headerHeight: SECTION_GAP + HEADING_HEIGHT + (caption?.height ?? 0),
    renderPart: (contents, isContinued) =>
      html`<section>
        <h2>${isContinued ? context.t('document.continued', { title }) : title}</h2>
        ${caption?.content}${contents}
      </section>`,
  };
}

export function createCaption(text: string, { contentWidth }: DocumentContext): Block {
  return {
    height: estimateTextHeight(text, contentWidth) + 2 * CELL_PADDING.vertical,
    content: html`<p class="caption">${text}</p>`,
  };
}
