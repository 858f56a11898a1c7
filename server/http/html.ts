import escapeHtml from 'escape-html';

/** Text that is already markup. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | false | undefined | readonly Part[];

function toMarkup(part: Part): string {
  if (part instanceof Html) {
    return part.markup;
  }
  return typeof part === 'object'
    ? part.map(toMarkup).join('')
    : escapeHtml(part || '');
}

/** A template in which every value stays text, unless it is `Html` itself. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(String.raw({raw: strings}, ...parts.map(toMarkup)));
