import {
  beginText,
  endText,
  fill,
  moveText,
  type PDFDocument,
  type PDFName,
  type PDFPage,
  rectangle,
  type RGB,
  setFillingColor,
  setFontAndSize,
  showText,
} from '@cantoo/pdf-lib';
import {INKS, type TextStyle} from './styles';
import type {Typeface} from './typeface';

export const MARGIN = 42;
const FOOT_ROOM = 62;
const FOOTER_TOP = 42;
const LEADING = 1.4;

/** A paragraph. One with no text takes no room. */
export type Passage = readonly [style: TextStyle, text: string | undefined];

/** From the left margin. */
export interface Span {
  x: number;
  width: number;
  isRightAligned?: boolean;
}

export interface Column extends Span {
  lines: {style: TextStyle; text: string}[];
  height: number;
}

/** Passages broken into lines, one under another. */
export function column(span: Span, ...passages: Passage[]): Column {
  const lines = passages.flatMap(([style, text = '']) =>
    style.face
      .wrap(text, style.size, span.width)
      .map(line => ({style, text: line})),
  );
  const sizes = lines.reduce((sum, {style}) => sum + style.size, 0);
  return {...span, lines, height: sizes * LEADING};
}

export const heightOf = (columns: readonly Column[]): number =>
  Math.max(...columns.map(({height}) => height));

const rounded = (points: number): number => Math.round(points * 100) / 100;

/** A run of pages that is filled from the top down. */
export class Pages {
  /** Between the margins. */
  readonly width: number;
  page: PDFPage;
  /** The top of what is drawn next, from the page's foot. */
  y: number;
  /** Draws what a following page starts with. */
  onNewPage?: () => void;
  private readonly fontKeys = new Map<PDFPage, Map<Typeface, PDFName>>();
  private readonly all: PDFPage[];

  constructor(
    private readonly pdf: PDFDocument,
    private readonly size: [width: number, height: number],
  ) {
    this.width = size[0] - 2 * MARGIN;
    this.page = pdf.addPage(size);
    this.y = size[1] - MARGIN;
    this.all = [this.page];
  }

  /** Turns the page unless this much still fits on it. */
  makeRoom(height: number): void {
    if (this.y - height < FOOT_ROOM) {
      this.page = this.pdf.addPage(this.size);
      this.all.push(this.page);
      this.y = this.size[1] - MARGIN;
      this.onNewPage?.();
    }
  }

  skip(height: number): void {
    this.y -= height;
  }

  /** Draws columns side by side, all on one page, with `padding` above and below. */
  write(columns: readonly Column[], padding: number = 0): void {
    const height = heightOf(columns);
    this.makeRoom(height + 2 * padding);
    for (const one of columns) {
      this.drawColumn(this.page, one, this.y - padding);
    }
    this.skip(height + 2 * padding);
  }

  /** Paints the ground for what is drawn next. */
  paint(height: number, color: RGB, span?: Span): void {
    const {x, width} = span ?? {x: 0, width: this.width};
    this.page.pushOperators(
      setFillingColor(color),
      rectangle(MARGIN + x, rounded(this.y - height), width, rounded(height)),
      fill(),
    );
  }

  rule(color: RGB = INKS.rule, span?: Span): void {
    this.paint(0.6, color, span);
  }

  writeFooters(footerOf: (page: number, pages: number) => Column[]): void {
    this.all.forEach((page, index) =>
      footerOf(index + 1, this.all.length).forEach(one =>
        this.drawColumn(page, one, FOOTER_TOP),
      ),
    );
  }

  private drawColumn(page: PDFPage, drawn: Column, top: number): void {
    let y = top;
    for (const {style, text} of drawn.lines) {
      const {face, size, color} = style;
      const indent = drawn.isRightAligned
        ? drawn.width - face.widthOf(text, size)
        : 0;
      page.pushOperators(
        beginText(),
        setFillingColor(color),
        setFontAndSize(this.fontKey(page, face), size),
        moveText(rounded(MARGIN + drawn.x + indent), rounded(y - size * 1.06)),
        showText(face.encode(text)),
        endText(),
      );
      y -= size * LEADING;
    }
  }

  private fontKey(page: PDFPage, face: Typeface): PDFName {
    const keys = this.fontKeys.get(page) ?? new Map<Typeface, PDFName>();
    const key =
      keys.get(face) ?? page.node.newFontDictionary('F', face.font.ref);
    this.fontKeys.set(page, keys.set(face, key));
    return key;
  }
}
