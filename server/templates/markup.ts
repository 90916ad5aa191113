import escapeHtml from 'escape-html';

/** HTML that is safe to insert as it is. */
export class Markup {
  constructor(readonly source: string) {}
}

type MarkupValue = Markup | string | number | false | null | undefined | readonly MarkupValue[];

function renderValue(value: MarkupValue): string {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value === false ? '' : escapeHtml(String(value ?? ''));
}

/** Template tag that escapes every interpolated value except other `Markup`. */
export function markup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return new Markup(String.raw({raw: strings}, ...values.map(renderValue)));
}

export const FONT_FAMILY = new Markup(
  "-apple-system, BlinkMacSystemFont, Roboto, 'Segoe UI', Helvetica, Arial, sans-serif",
);
