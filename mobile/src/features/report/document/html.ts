const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Only the type is exported, so `html` is the only source of trusted markup. */
class Html {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}
export type { Html };

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

/**
 * A template tag that escapes every interpolated string, for use in text and in quoted attributes.
 * As in JSX, arrays are concatenated, and false, null and undefined render nothing.
 */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    literals.reduce((markup, literal, index) => markup + renderValue(values[index - 1]) + literal),
  );
}

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}
