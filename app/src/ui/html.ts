import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

type Content = Html | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (Array.isArray(content)) return content.map(render).join('');
  if (content === false || content === null || content === undefined) return '';
  return typeof content === 'object' ? content.markup : escapeHtml(String(content));
}

/** A template in which every value is text, unless it came from another such template. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return { markup: parts.map((part, index) => part + render(values[index])).join('') };
}
