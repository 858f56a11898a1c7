import {type PDFDocument, type RGB, rgb} from '@cantoo/pdf-lib';
import type {DocumentFonts} from './stationery';
import {Typeface} from './typeface';

const ink = (red: number, green: number, blue: number): RGB =>
  rgb(red / 255, green / 255, blue / 255);

/** The light theme's colours. */
export const INKS = {
  text: ink(15, 23, 42),
  muted: ink(100, 116, 139),
  primary: ink(79, 70, 229),
  danger: ink(190, 18, 60),
  rule: ink(226, 232, 240),
  band: ink(241, 245, 249),
};

export interface TextStyle {
  face: Typeface;
  size: number;
  color: RGB;
}

export type Styles = Record<
  | 'title'
  | 'heading'
  | 'strong'
  | 'body'
  | 'figure'
  | 'small'
  | 'label'
  | 'warning',
  TextStyle
>;

export async function embedStyles(
  pdf: PDFDocument,
  fonts: DocumentFonts,
): Promise<Styles> {
  const regular = await Typeface.embed(pdf, fonts.regular, {name: 'Text'});
  const bold = await Typeface.embed(pdf, fonts.bold, {name: 'Text-Bold'});
  const tabular = await Typeface.embed(pdf, fonts.regular, {
    name: 'Figures',
    isTabular: true,
  });
  return {
    title: {face: bold, size: 22, color: INKS.primary},
    heading: {face: bold, size: 13, color: INKS.text},
    strong: {face: bold, size: 9.5, color: INKS.text},
    body: {face: regular, size: 9, color: INKS.text},
    figure: {face: tabular, size: 9, color: INKS.text},
    small: {face: regular, size: 8, color: INKS.muted},
    label: {face: bold, size: 7.5, color: INKS.muted},
    warning: {face: bold, size: 9.5, color: INKS.danger},
  };
}
