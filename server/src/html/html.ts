/** Not exported, so that only this file can say what is markup. */
class Html {
  readonly #markup: string;

  constructor(markup: string) {
    this.#markup = markup;
  }

  toString(): string {
    return this.#markup;
  }
}
export type { Html };

export type Content = Html | string | number | false | null | undefined | Content[];

/**
 * Writes markup. Each value is escaped unless it was itself made here, so users' text stays text. Lists are joined,
 * and false, null and undefined write nothing. Always put an attribute's value in quotes.
 */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(String.raw({ raw: parts.map(unindented) }, ...values.map(toMarkup)));
}

/** For a style sheet's own text, into which only tokens go. */
export function css(parts: TemplateStringsArray, ...tokens: (string | number)[]): string {
  return unindented(String.raw({ raw: parts }, ...tokens));
}

/** Browsers read no entities inside these two, so the one thing to prevent is an early end. */
export function codeElement(name: 'style' | 'script', code: string): Html {
  if (code.includes('<')) throw new Error(`A page’s ${name} must not hold "<".`);
  return new Html(`<${name}>${code}</${name}>`);
}

/** JSON-LD, which search engines read and browsers do not run. */
export function linkedData(data: object): Html {
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');
  return new Html(`<script type="application/ld+json">${json}</script>`);
}

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function toMarkup(content: Content): string {
  if (content instanceof Html) return content.toString();
  if (Array.isArray(content)) return content.map(toMarkup).join('');
  if (content === false) return '';
  return String(content ?? '').replaceAll(/[&<>"']/g, (sign) => ENTITIES[sign] ?? sign);
}

function unindented(source: string): string {
  return source.replaceAll(/\n\s*/g, ' ');
}
