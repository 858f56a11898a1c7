/** One change to a field's text. */
export interface Keystroke {
  before: string;
  at: number;
}

export interface TypedScan {
  code: string;
  /** What the field held until the scanner typed into it. */
  before: string;
}

/** A scanner never waits this long within a code. */
export const PAUSE_MS = 400;
const FASTER_THAN_FINGERS_MS = 50;
const SHORTEST_UNKNOWN_CODE = 4;
const RETAIL_BARCODE = /^\d{12,13}$/;

/** What was typed into `before` to make `text`: all of it, if it replaced a selection. */
function insertion(before: string, text: string): string {
  let start = 0;
  while (start < before.length && before[start] === text[start]) {
    start++;
  }
  const tail = before.slice(start);
  return text.length > before.length && text.endsWith(tail)
    ? text.slice(start, text.length - tail.length)
    : text;
}

/** By the median gap, which one slow frame does not move. */
function isMachineTyped(strokes: readonly Keystroke[], now: number): boolean {
  const gaps = strokes
    .map(({at}, index) => (strokes[index + 1]?.at ?? now) - at)
    .sort((a, b) => a - b);
  return (gaps[Math.floor(gaps.length / 2)] ?? 0) <= FASTER_THAN_FINGERS_MS;
}

/** A handheld scanner is a keyboard. At Enter in a field, this tells its code from a person's typing. */
export function findTypedScan(
  strokes: readonly Keystroke[],
  entered: {text: string; at: number},
  isKnown: (code: string) => boolean,
): TypedScan | undefined {
  const sincePauses = strokes
    .filter(
      ({at}, index) => at - (strokes[index - 1]?.at ?? -Infinity) > PAUSE_MS,
    )
    .map(({before}) => insertion(before, entered.text));
  const known = [entered.text, ...sincePauses].find(isKnown);
  const code = known ?? sincePauses[sincePauses.length - 1] ?? '';
  const run = code ? strokes.slice(-code.length) : [];
  const isScan =
    RETAIL_BARCODE.test(code) ||
    (isMachineTyped(run, entered.at) &&
      (known !== undefined || code.length >= SHORTEST_UNKNOWN_CODE));
  // Pasted text arrives in one stroke.
  return isScan && run[0] && run.length > 1
    ? {code, before: run[0].before}
    : undefined;
}
