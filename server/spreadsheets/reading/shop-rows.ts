import {compile} from 'html-to-text';
import {type Cell, isFilled, tidy} from '../files/grid';
import type {Table} from './table';

const OPTION =
  /^(option\d?(value)?|attribute\dvalues?|variant(name|title)?|size|colou?r)$/;

const LONGEST_HTML = 200_000;

const htmlToText = compile({
  wordwrap: false,
  limits: {maxDepth: 50},
  selectors: [
    {selector: 'a', options: {ignoreHref: true}},
    {selector: 'img', format: 'skip'},
    {selector: 'ul', options: {itemPrefix: '• '}},
  ],
});

/**
 * Makes whole the rows of a web shop's export, in place and in order. A variant
 * takes the title above it with its own option, and HTML becomes plain text.
 */
export function shopRowCompleter({
  headings,
  matches,
}: Table): (cells: Cell[]) => void {
  const name = matches.get('name');
  const description = matches.get('description');
  const handle = headings.find(({key}) => /^(url)?handle$/.test(key));
  const options = headings.filter(({key}) => OPTION.test(key));
  const inherited = [matches.get('line'), description, matches.get('active')];
  let titled: Cell[] | undefined;

  return cells => {
    if (description?.key.includes('html') && isFilled(cells[description.at])) {
      const html = String(cells[description.at]).slice(0, LONGEST_HTML);
      cells[description.at] = tidy(htmlToText(html));
    }
    if (!name || isFilled(cells[name.at])) {
      titled = cells;
      return;
    }
    const option = options
      .map(({at}) => cells[at])
      .filter(isFilled)
      .join(' / ');
    if (
      titled &&
      option &&
      (!handle || titled[handle.at] === cells[handle.at])
    ) {
      cells[name.at] = `${titled[name.at]} - ${option}`;
      for (const heading of inherited) {
        if (heading && !isFilled(cells[heading.at])) {
          cells[heading.at] = titled[heading.at] ?? '';
        }
      }
    }
  };
}
