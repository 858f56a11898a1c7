import {PALETTES} from '../../models/palette';
import type {User} from '../../models/user';
import {type Html, html} from '../http/html';
import type {Mail} from './mailer';

/** What a mail says. Its text and HTML parts are both made from this. */
export interface Letter {
  companyName: string;
  author: User;
  title: string;
  paragraphs: string[];
  facts: {label: string; value: string}[];
  link?: {label: string; url: string};
  footnote: string;
}

const colors = PALETTES.light;

// Mail programs drop style sheets, so every style is written where it is used.
const STYLES = {
  page: `margin:0;padding:24px 12px;background:${colors.page};color:${colors.text};font:16px/1.5 Inter,system-ui,Arial,sans-serif`,
  card: `max-width:560px;margin:0 auto;background:${colors.card};border:1px solid ${colors.border};border-radius:24px;overflow:hidden;word-break:break-word`,
  band: `padding:18px 24px;background:${colors.primaryFill};color:${colors.onFill};font-weight:800;letter-spacing:1px;text-transform:uppercase`,
  title: 'margin:0 0 16px;font-size:24px;line-height:1.25;font-weight:900',
  fact: `margin:8px 0;padding:12px 16px;background:${colors.raised};border-radius:12px;font-weight:700`,
  label: `color:${colors.soft};font-size:12px;font-weight:800;letter-spacing:1px;text-transform:uppercase`,
  button: `display:block;margin:20px 0;padding:16px;background:${colors.primaryFill};color:${colors.onFill};border-radius:12px;font-weight:700;text-align:center;text-decoration:none`,
  small: `margin:16px 0 0;color:${colors.muted};font-size:13px`,
};

const signatureOf = ({author, companyName}: Letter): string =>
  [author.name, companyName].filter(Boolean).join('\n');

const asText = (letter: Letter): string =>
  [
    letter.title,
    ...letter.paragraphs,
    letter.facts.map(({label, value}) => `${label}: ${value}`).join('\n'),
    letter.link && `${letter.link.label}:\n${letter.link.url}`,
    signatureOf(letter),
    letter.footnote,
  ]
    .filter(Boolean)
    .join('\n\n');

const paragraph = (text: string): Html =>
  html`<p>
    ${text.split(/\r\n?|\n/).map((line, at) => [at > 0 && html`<br />`, line])}
  </p>`;

function asHtml(letter: Letter): Html {
  const {companyName, title, link} = letter;
  const facts = letter.facts.map(
    ({label, value}) =>
      html`<div style="${STYLES.fact}">
        <div style="${STYLES.label}">${label}</div>
        ${value}
      </div>`,
  );
  const button =
    link &&
    html`<a href="${link.url}" style="${STYLES.button}">${link.label}</a>`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
      </head>
      <body style="${STYLES.page}">
        <div style="${STYLES.card}">
          <div style="${STYLES.band}">${companyName}</div>
          <div style="padding:24px">
            <h1 style="${STYLES.title}">${title}</h1>
            ${letter.paragraphs.map(paragraph)} ${facts} ${button}
            ${paragraph(signatureOf(letter))}
            <p style="${STYLES.small}">${letter.footnote}</p>
          </div>
        </div>
      </body>
    </html>`;
}

export const fromLetter = (letter: Letter): Omit<Mail, 'to'> => ({
  author: {name: letter.author.name, address: letter.author.email},
  subject: `${letter.title} from ${letter.companyName || letter.author.name}`,
  text: asText(letter),
  html: asHtml(letter).markup,
});
