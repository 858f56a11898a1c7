import {type PDFDocument, type RGB, rgb} from '@cantoo/pdf-lib';
import {PALETTES} from '../models/palette';
import type {DocumentFonts} from './stationery';
import {Typeface} from './typeface';

function ink(hex: string): RGB {
  const channel = (at: number): number =>
    Number((parseInt(hex.slice(at, at + 2), 16) / 255).toFixed(3));
  return rgb(channel(1), channel(3), channel(5));
}

const {light} = PALETTES;

export const INKS = {
  text: ink(light.text),
  muted: ink(light.muted),
  primary: ink(light.ink.primary),
  danger: ink(light.ink.danger),
  rule: ink(light.divider),
  band: ink(light.raised),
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
