import escapeHtml from 'escape-html';

/** Markup that is safe to insert into a document. Only `html` creates it from values. */
export class Html {
  constructor(readonly markup: string) {}
}

/** `null`, `undefined` and `false` render as nothing. */
export type HtmlValue = Html | string | number | null | undefined | false | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (value instanceof Html) return value.markup;
  return typeof value === 'object' ? value.map(renderValue).join('') : escapeHtml(String(value));
}

/** A template tag that escapes every value which is not `Html`. Attribute values need quotes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(literals.map((literal, index) => literal + renderValue(values[index])).join(''));
}
