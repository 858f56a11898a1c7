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
  const [earlier, before, letter, after] = [-2, -1, 0, 1].map(
    step => letters[index + step],
  );
  if (!before || !letter) {
    return 'end';
  }
  const line = Math.max(lineHeightOf(before), lineHeightOf(letter));
  const gapOf = (one?: Letter, other?: Letter): number =>
    one && other ? gapBetween(one.box, other.box) / line : Infinity;
  const gap = gapOf(before, letter);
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
  // In spaced-out type, only a gap that is wider than its neighbours parts two words.
  const spacing = Math.max(
    0,
    Math.min(gapOf(earlier, before), gapOf(letter, after)),
  );
  return gap < Math.min(spacing + TOUCHING, LETTER_SPACING) ? '' : ' ';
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
