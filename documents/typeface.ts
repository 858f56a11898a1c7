import {type PDFDocument, type PDFFont, PDFHexString} from '@cantoo/pdf-lib';
import * as fontkit from 'fontkit/core';
import {TTFFont} from 'fontkit/formats/TTFFont';

fontkit.registerFormat(TTFFont);

const MISSING_LETTER = '□';
// Controls, soft hyphens, direction marks, joiners and variation selectors.
const INVISIBLE =
  /[^ -\u{10ffff}]|[\x7f-\x9f\xad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]|[\ufe00-\ufe0f]/gu;
const SHAPING = ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk'];

interface Letter {
  code: string;
  /** At a size of 1. */
  width: number;
}

/** On one line, with its accents joined to their letters. */
export const plainText = (text: string): string =>
  text.normalize('NFC').replace(/\s+/g, ' ').replace(INVISIBLE, '').trim();

/**
 * A font in one document. Each letter is shaped once and remembered, since
 * shaping every string takes seconds on Hermes.
 */
export class Typeface {
  private readonly letters = new Map<string, Letter>();

  private constructor(
    readonly font: PDFFont,
    private readonly outlines: fontkit.Font,
  ) {}

  static async embed(
    pdf: PDFDocument,
    bytes: Uint8Array,
    {name, isTabular = false}: {name: string; isTabular?: boolean},
  ): Promise<Typeface> {
    pdf.registerFontkit(fontkit);
    const font = await pdf.embedFont(bytes, {
      subset: true,
      // Hermes cannot decode the name that is in the file.
      customName: name,
      features: {
        ...Object.fromEntries(SHAPING.map(feature => [feature, false])),
        tnum: isTabular,
      },
    });
    return new Typeface(font, fontkit.create(bytes) as fontkit.Font);
  }

  has(text: string): boolean {
    return [...text].every(character =>
      this.outlines.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    );
  }

  widthOf(text: string, size: number): number {
    let width = 0;
    for (const character of text) {
      width += this.letterFor(character).width;
    }
    return width * size;
  }

  encode(text: string): PDFHexString {
    let codes = '';
    for (const character of text) {
      codes += this.letterFor(character).code;
    }
    return PDFHexString.of(codes);
  }

  /** Breaks at spaces, and within a word only when it is wider than a line. */
  wrap(text: string, size: number, width: number): string[] {
    const lines: string[] = [];
    let line = '';
    let used = 0;
    for (const character of plainText(text)) {
      const step = this.letterFor(character).width * size;
      if (line && character !== ' ' && used + step > width) {
        const end = line.lastIndexOf(' ') + 1 || line.length;
        lines.push(line.slice(0, end).trimEnd());
        line = line.slice(end);
        used = this.widthOf(line, size);
      }
      line += character;
      used += step;
    }
    return line ? [...lines, line] : lines;
  }

  private letterFor(character: string): Letter {
    let letter = this.letters.get(character);
    if (!letter) {
      const drawn = this.has(character) ? character : MISSING_LETTER;
      letter = {
        code: this.font.encodeText(drawn).asString(),
        width: this.font.widthOfTextAtSize(drawn, 1),
      };
      this.letters.set(character, letter);
    }
    return letter;
  }
}
