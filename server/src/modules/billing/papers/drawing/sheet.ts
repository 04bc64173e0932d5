import { buffer } from 'node:stream/consumers';
import { COLORS, type ColorName, type Tone } from '@tradesman/contract/look/tokens';
import { loadFonts, printable, type Fonts } from './fonts';

export interface Style {
  font: keyof Fonts;
  size: number;
  color: ColorName;
  link?: string;
}

export const STYLES = {
  title: { font: 'strong', size: 24, color: 'primary' },
  heading: { font: 'strong', size: 13, color: 'text' },
  strong: { font: 'strong', size: 10, color: 'text' },
  body: { font: 'regular', size: 9.5, color: 'text' },
  muted: { font: 'regular', size: 9.5, color: 'muted' },
  label: { font: 'strong', size: 8.5, color: 'primary' },
  small: { font: 'regular', size: 8, color: 'muted' },
} satisfies Record<string, Style>;

/** One with no text takes no room. */
export type Paragraph = [text: string | false | null, style: Style, spaceAbove?: number];

/** Paragraphs one under another. `x` counts from the left margin. */
export interface Column {
  x: number;
  width: number;
  align?: 'right' | 'center';
  paragraphs: Paragraph[];
}

export const MARGIN = 48;
export const GAP = 16;
const FOOT = 64;
const CARD_PADDING = 13;
const CORNER = 8;
const MOST_TYPED_LINES = 8;
const LONG_WORD = /[^ \n]{50,}/g;
const LETTER = /\P{M}\p{M}*/gu;
const ROOM_FOR_KERNING = 1.02;

/** Text that was typed on very many lines runs on, so that the row that holds it fits on a page. */
export function compact(text: string | null): string {
  const lines = text?.match(/\S.*/g) ?? [];
  return lines.join(lines.length > MOST_TYPED_LINES ? ', ' : '\n');
}

/** Pages that are filled from top to bottom. All lengths are in points. */
export class Sheet {
  y = MARGIN;

  private constructor(
    readonly pdf: PDFKit.PDFDocument,
    private readonly fonts: Fonts,
  ) {}

  static async start(options: PDFKit.PDFDocumentOptions): Promise<Sheet> {
    const [{ default: Pdf }, fonts] = await Promise.all([import('pdfkit'), loadFonts()]);
    const margins = { top: MARGIN, left: MARGIN, right: MARGIN, bottom: FOOT };
    // With no font named, pdfkit would first load Helvetica.
    const pdf = new Pdf({ ...options, margins, font: '', bufferPages: true, pdfVersion: '1.7' });
    // pdfkit takes a parsed font, which its published types do not say yet.
    for (const [name, font] of Object.entries(fonts)) pdf.registerFont(name, font as never);
    return new Sheet(pdf, fonts);
  }

  get width(): number {
    return this.pdf.page.width - 2 * MARGIN;
  }

  widthOf(text: string, style: Style): number {
    return this.#use(style).widthOfString(printable(text, this.fonts.regular));
  }

  heightOf(columns: Column[]): number {
    const heights = columns.map(({ width, paragraphs }) => {
      let height = 0;
      for (const [text, style, spaceAbove = 0] of paragraphs)
        if (text) height += spaceAbove + this.#use(style).heightOfString(this.#fit(text, width), { width });
      return height;
    });
    return Math.max(0, ...heights);
  }

  /** Turns the page unless this much of it is left, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= this.pdf.page.maxY()) return false;
    this.pdf.addPage();
    this.y = MARGIN;
    return true;
  }

  /** Draws columns side by side, all on one page. */
  row(columns: Column[], padding = 0): void {
    const height = this.heightOf(columns) + 2 * padding;
    this.makeRoom(height);
    this.#write(columns, this.y + padding);
    this.y += height;
  }

  /** Draws rows in a box, on a tint or else outlined, with `aside` beside them. Gives the top of their text. */
  card(rows: Column[][], { tint, aside }: { tint?: Tone; aside?: Column }): number {
    const beside = aside ? [aside] : [];
    const heightOfRows = rows.reduce((sum, columns) => sum + this.heightOf(columns), 0);
    const height = Math.max(heightOfRows, this.heightOf(beside)) + 2 * CARD_PADDING;
    this.makeRoom(height);
    const top = this.y;
    const color = COLORS.light[tint ? (`${tint}Tint` as const) : 'outline'];
    this.pdf.lineWidth(0.75).fillColor(color).strokeColor(color);
    this.pdf.roundedRect(MARGIN, top, this.width, height, CORNER)[tint ? 'fill' : 'stroke']();
    this.y += CARD_PADDING;
    for (const columns of rows) this.row(columns);
    this.#write(beside, top + CARD_PADDING);
    this.y = top + height;
    return top + CARD_PADDING;
  }

  /** Writes across the page, and on to the next ones if need be. */
  flow(text: string, style: Style): void {
    const { width } = this;
    const paragraphs = text.trim().replaceAll(/\n\s*\n/g, '\n\n');
    this.y = this.#ink(style).text(this.#fit(paragraphs, width), MARGIN, this.y, { width }).y;
  }

  rule(color: ColorName, thickness: number, x = 0): void {
    this.pdf.lineWidth(thickness).strokeColor(COLORS.light[color]);
    this.pdf
      .moveTo(MARGIN + x, this.y)
      .lineTo(MARGIN + this.width, this.y)
      .stroke();
  }

  finish(footer: (page: number, pages: number) => Column[]): Promise<Buffer> {
    const { count } = this.pdf.bufferedPageRange();
    for (let index = 0; index < count; index++) {
      this.pdf.switchToPage(index);
      this.#write(footer(index + 1, count), this.pdf.page.maxY() + 1.25 * GAP);
    }
    this.pdf.end();
    return buffer(this.pdf);
  }

  #write(columns: Column[], top: number): void {
    for (const { x, width, align, paragraphs } of columns) {
      let y = top;
      for (const [text, style, spaceAbove = 0] of paragraphs) {
        if (!text) continue;
        // Given a height, pdfkit never turns the page by itself.
        const box = { width, align, height: Infinity, link: style.link };
        y = this.#ink(style).text(this.#fit(text, width), MARGIN + x, y + spaceAbove, box).y;
      }
    }
  }

  #use({ font, size }: Style): PDFKit.PDFDocument {
    return this.pdf.font(font, size);
  }

  #ink(style: Style): PDFKit.PDFDocument {
    return this.#use(style).fillColor(COLORS.light[style.color]);
  }

  /** Breaks the words that are wider than a line, in the style in use. pdfkit would, but in quadratic time. */
  #fit(text: string, width: number): string {
    return printable(text, this.fonts.regular).replaceAll(LONG_WORD, (word) => {
      const room = width - this.pdf.widthOfString(' ');
      let used = 0;
      return word.replaceAll(LETTER, (letter) => {
        const letterWidth = this.pdf.widthOfString(letter) * ROOM_FOR_KERNING;
        const fits = used + letterWidth <= room;
        used = (fits ? used : 0) + letterWidth;
        return fits ? letter : ` ${letter}`;
      });
    });
  }
}
