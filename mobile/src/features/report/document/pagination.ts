import { sumBy } from '@halflight/core/collections';
import type { Html } from './html';

/** A section starts on the next page unless this much of it, or all of it, fits. */
const MIN_FIRST_PART_HEIGHT = 150;

/** Content that is never split across pages. */
export interface Block {
  height: number;
  content: Html;
}

export interface Section {
  /** The height that `renderPart` adds to its blocks. */
  headerHeight: number;
  /** A section without blocks is omitted. */
  blocks: readonly Block[];
  renderPart: (contents: Html[], isContinued: boolean) => Html;
}

export function getSectionHeight({ headerHeight, blocks }: Section): number {
  return blocks.length === 0 ? 0 : headerHeight + sumBy(blocks, ({ height }) => height);
}

/**
 * Returns the section parts of each page. The print engine is not left to break pages, because
 * WebKit neither repeats table headers nor keeps a table row on one page.
 */
export function paginateSections(sections: readonly Section[], pageHeight: number): Html[][] {
  const pages: Html[][] = [];
  let page: Html[] = [];
  let freeHeight = 0;

  function startPage(): void {
    page = [];
    pages.push(page);
    freeHeight = pageHeight;
  }

  for (const section of sections) {
    const { headerHeight, blocks, renderPart } = section;
    const [firstBlock] = blocks;
    if (!firstBlock) continue;
    const minHeight = Math.max(MIN_FIRST_PART_HEIGHT, headerHeight + firstBlock.height);
    if (freeHeight < Math.min(minHeight, getSectionHeight(section))) startPage();

    let contents: Html[] = [];
    let isContinued = false;
    freeHeight -= headerHeight;
    for (const { height, content } of blocks) {
      if (height > freeHeight && contents.length > 0) {
        page.push(renderPart(contents, isContinued));
        startPage();
        contents = [];
        isContinued = true;
        freeHeight -= headerHeight;
      }
      contents.push(content);
      freeHeight -= height;
    }
    page.push(renderPart(contents, isContinued));
  }
  return pages;
}
