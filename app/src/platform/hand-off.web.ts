/** A plain link. A website gets a tab of its own. */
export function handOffTo(url: string): object {
  const hrefAttrs = url.startsWith('http') ? { target: '_blank', rel: 'noreferrer' } : undefined;
  return { role: 'link', href: url, hrefAttrs };
}
