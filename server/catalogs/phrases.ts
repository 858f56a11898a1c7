import {type Box, centreOf, gapBetween, union} from '../../rules/boxes';
import type {Letter} from './pdf/page-content';

// Gaps, as shares of the height of a line.
const TOUCHING = 0.1;
const LETTER_SPACING = 0.5;
const WORD_SPACING = 0.8;

const DASHES = /[\u00ad\u2010-\u2013\u2212]/;

/** Words that read as one stretch: a line of a caption, or a cell of a table. */
export interface Phrase {
  text: string;
  /** One for each character of the text. */
  boxes: Box[];
  box: Box;
}

const plainly = (character: string): string =>
  character.replace(DASHES, '-').replace(/[\s\p{Cc}]/u, ' ');

const lineHeightOf = ({box}: Letter): number => Math.max(box.w, box.h);

/** What stands between a letter and the one before it: nothing, a space, or the end of the phrase. */
function jointBefore(
  letters: readonly Letter[],
  index: number,
): '' | ' ' | 'end' {
  const [before, letter, after] = [-1, 0, 1].map(step => letters[index + step]);
  if (!before || !letter) {
    return 'end';
  }
  const line = Math.max(lineHeightOf(before), lineHeightOf(letter));
  const gap = gapBetween(before.box, letter.box) / line;
  if (!letter.startsRun) {
    // A word that is broken at its hyphen goes on in the next line.
    return gap < WORD_SPACING || plainly(before.text) === '-' ? '' : 'end';
  }
  const [from, to] = [centreOf(before.box), centreOf(letter.box)];
  const drift =
    Math.min(Math.abs(from.x - to.x), Math.abs(from.y - to.y)) / line;
  if (gap >= WORD_SPACING || drift >= LETTER_SPACING) {
    return 'end';
  }
  const isSpacedOut =
    (index === 1 || before.startsRun) && (after?.startsRun ?? true);
  return gap < (isSpacedOut ? LETTER_SPACING : TOUCHING) ? '' : ' ';
}

/** A PDF places runs of letters and knows no words, so these are found from where the letters stand. */
export function phrasesOf(letters: readonly Letter[]): Phrase[] {
  const phrases: Phrase[] = [];
  letters.forEach(({text, box}, index) => {
    const joint = jointBefore(letters, index);
    const phrase = phrases.at(-1);
    if (!phrase || joint === 'end') {
      phrases.push({text: plainly(text), boxes: [box], box});
    } else {
      phrase.text += joint + plainly(text);
      phrase.boxes.push(...(joint ? [box, box] : [box]));
      phrase.box = union(phrase.box, box);
    }
  });
  return phrases.filter(({text}) => text.trim());
}
