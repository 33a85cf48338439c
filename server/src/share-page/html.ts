/** Markup that is ours, as opposed to text that must be escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = string | number | Markup | readonly Markup[];

function sourceOf(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (typeof content === 'object') return content.map(sourceOf).join('');
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function html(pieces: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(String.raw({ raw: pieces }, ...contents.map(sourceOf)));
}

/** Entities are not decoded inside a script, so `<` is escaped as JSON does it. */
export function jsonLd(data: object): Markup {
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');
  return new Markup(`<script type="application/ld+json">${json}</script>`);
}
