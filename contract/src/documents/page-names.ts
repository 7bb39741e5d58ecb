const MOST_RUNS_NAMED = 6;

function runsOf(pages: number[]): [first: number, last: number][] {
  const runs: [number, number][] = [];
  for (const page of pages) {
    const run = runs.at(-1);
    if (run?.[1] === page - 1) run[1] = page;
    else runs.push([page, page]);
  }
  return runs;
}

/** "Page 4", "Pages 1–3, 7", or the first few and "and 12 more". */
export function namePages(pages: number[]): string {
  const named = runsOf(pages).slice(0, MOST_RUNS_NAMED);
  const list = named.map(([first, last]) => (first === last ? first : `${first}–${last}`));
  const more = pages.length - named.reduce((sum, [first, last]) => sum + last - first + 1, 0);
  return `${pages.length === 1 ? 'Page' : 'Pages'} ${list.join(', ')}${more ? ` and ${more} more` : ''}`;
}

/** "Page 4" or "Pages 92–100". */
export function namePageSpan(first: number, last: number): string {
  return first === last ? `Page ${first}` : `Pages ${first}–${last}`;
}
