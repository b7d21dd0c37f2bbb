import { escapeMarkup } from '../escapeMarkup';

/** Markup that the `markup` tag made, and so is safe to place in a document. */
export class Html {
  constructor(readonly markup: string) {}
}

export type Content = Html | string | number | false | null | undefined | readonly Content[];

function toMarkup(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (content === false || content === null || content === undefined) return '';
  return typeof content === 'object' ? content.map(toMarkup).join('') : escapeMarkup(String(content));
}

/** A template whose values are all escaped, unless they are markup of its own making. */
export function markup(parts: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(parts.map((part, index) => part + toMarkup(values[index])).join(''));
}
