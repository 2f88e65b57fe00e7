import { describe, expect, it } from 'vitest';
import { html } from '../document/html';
import { paginateSections, type Section } from '../document/pagination';

const PAGE_HEIGHT = 500;

/** A part renders as its name, "+" when it is continued, and the indexes of its blocks. */
function buildSection(name: string, blockHeights: number[]): Section {
  return {
    headerHeight: 50,
    blocks: blockHeights.map((height, index) => ({ height, content: html`${index}` })),
    renderPart: (contents, isContinued) => html`${name}${isContinued && '+'}${contents}`,
  };
}

function listPages(...sections: Section[]): string[][] {
  return paginateSections(sections, PAGE_HEIGHT).map((parts) => parts.map(({ markup }) => markup));
}

describe('paginateSections', () => {
  it('repeats the header on every page of a section', () => {
    expect(listPages(buildSection('A', [200, 250, 200, 251]))).toEqual([['A01'], ['A+2'], ['A+3']]);
  });

  it('puts sections on one page while they fit', () => {
    expect(listPages(buildSection('A', [300]), buildSection('B', [50, 50]))).toEqual([
      ['A0', 'B01'],
    ]);
  });

  it('moves a section to the next page when little of it would fit', () => {
    expect(listPages(buildSection('A', [350]), buildSection('B', [50, 50]))).toEqual([
      ['A0'],
      ['B01'],
    ]);
  });

  it('omits a section without blocks', () => {
    expect(listPages(buildSection('A', []))).toEqual([]);
  });
});
