/** Undefined when there is nothing to dial. An extension follows a pause. */
export function phoneUrl(phone: string | null): string | undefined {
  const [, number, extension] =
    /(\+?\(?\d[\d\s().\p{Pd}/]*)(?:,?\s*(?:x|ext\.?|extension|#):?\s*(\d+))?/iu.exec(phone ?? '') ??
    [];
  if (!number) return undefined;
  // A slash may part the groups of one number, or two numbers.
  const [first = ''] = /^(?:\D*\d){10,}?\d*(?=\s*\/)/.exec(number) ?? [number];
  return `tel:${first.replace(/[^\d+]/g, '')}${extension ? `,${extension}` : ''}`;
}

/** Encoded, so that an address cannot add a subject or more recipients. */
export function emailUrl(email: string | null): string | undefined {
  return email ? `mailto:${encodeURIComponent(email.trim()).replace('%40', '@')}` : undefined;
}

/** Lists often leave out the scheme. Only web addresses are ever opened. */
export function websiteUrl(website: string | null): string | undefined {
  const address = website?.trim() ?? '';
  if (/^https?:\/\/\S+$/i.test(address)) return address.replace(/^\w+/, (s) => s.toLowerCase());
  return /^[\w-]+(\.[\w-]+)+(\/\S*)?$/.test(address) ? `https://${address}` : undefined;
}
