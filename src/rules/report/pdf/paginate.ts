// A fixed footer can't be trusted to repeat when a phone prints, so the pages are laid out here.

/** Markup, and the most room that it can take, in CSS pixels. */
export interface Block {
  html: string;
  height: number;
}

export interface Section {
  /** Title and column heads, repeated on each page that the section reaches. */
  head: Block;
  rows: Block[];
}

/** Each page's markup. A head is never left at the foot of a page without a row. */
export function paginate(opening: Block, sections: Section[], pageHeight: number): string[] {
  const pages = [opening.html];
  let used = opening.height;
  for (const { head, rows } of sections) {
    rows.forEach((row, index) => {
      const overflows = used + (index === 0 ? head.height : 0) + row.height > pageHeight;
      if (overflows) {
        pages.push('');
        used = 0;
      }
      for (const block of index === 0 || overflows ? [head, row] : [row]) {
        pages[pages.length - 1] += block.html;
        used += block.height;
      }
    });
  }
  return pages;
}

/** How many lines text can take in a column this many em wide. It errs on the long side. */
export function linesOf(text: string, columnEm: number): number {
  const narrow = text.match(/[a-ln-vx-z0-9 .,;:·]/g)?.length ?? 0;
  return Math.max(1, Math.ceil((narrow * 0.6 + (text.length - narrow) * 1.05) / columnEm));
}
