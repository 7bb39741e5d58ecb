/** Rejects one record, while the rest of its file loads. */
export class BadRecord extends Error {
  constructor(
    message: string,
    readonly column?: string,
  ) {
    super(message);
  }
}

const QUOTED_CHARACTERS = 80;

/** A file's text for a message: short, and with whatever cannot be stored or printed escaped. */
export function quote(value: unknown): string {
  if (typeof value !== 'string') return JSON.stringify(value).slice(0, QUOTED_CHARACTERS);
  const isLong = value.length > QUOTED_CHARACTERS;
  return JSON.stringify(isLong ? `${value.slice(0, QUOTED_CHARACTERS)}…` : value);
}
