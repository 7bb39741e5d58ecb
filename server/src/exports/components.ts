import ICAL from 'ical.js';

/** A property as jCal and jCard write it. One with no value is left out. */
export type Property = [
  name: string,
  parameters: Record<string, string>,
  type: string,
  value: string | number | string[] | null,
];

type Component = [name: string, properties: Property[], components: Component[]];

/** ical.js escapes "\n" but no other line break, and neither format allows control characters. */
function printable(text: string): string {
  return text.replace(/\r\n|[\r\v\f\x85\u2028\u2029]/g, '\n').replace(/[^\P{Cc}\n\t]/gu, '');
}

export function textProperty(
  name: string,
  value: string | string[] | null,
  parameters: Property[1] = {},
): Property {
  const text = Array.isArray(value) ? value.map(printable) : value && printable(value);
  return [name, parameters, 'text', text || null];
}

export function component(name: string, properties: Property[], ...parts: Component[]): Component {
  return [name, properties.filter(([, , , value]) => value !== null), parts];
}

export function serialise(root: Component): string {
  return ICAL.stringify(root);
}
