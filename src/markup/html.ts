/** HTML in which everyone's text has been escaped or sanitized. Make it with `html` or `renderMarkdown`. */
export class SafeHtml {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

type HtmlValue = SafeHtml | string | number | false | null | undefined | readonly HtmlValue[];

const entities: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (sign) => entities[sign] ?? sign);

function serialize(value: HtmlValue): string {
  if (typeof value === 'string') return escapeHtml(value);
  if (Array.isArray(value)) return value.map(serialize).join('');
  return value || value === 0 ? value.toString() : '';
}

/**
 * Builds the app's own HTML. Strings are escaped, for text and for quoted attributes; `SafeHtml` and lists
 * nest; `false`, `null` and `undefined` give nothing.
 */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(literals.reduce((whole, literal, at) => whole + serialize(values[at - 1]) + literal));
}
