export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** "1 page", "1,400 pages". */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}
