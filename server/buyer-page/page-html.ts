import type {Offer} from '../../models/offer';
import {PALETTES} from '../../models/palette';
import {Html, html} from '../http/html';

export const BUYER_ASSETS = '/buyer/';

const asVariables = (colors: object, prefix: string): string[] =>
  Object.entries(colors).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string'
      ? `${prefix}-${name}:${value}`
      : asVariables(value, `${prefix}-${name}`),
  );

const THEME = asVariables(PALETTES.light, '-').join(';');

const page = (title: string, body: Html): string =>
  html`<!doctype html>
    <html lang="en" style="${THEME}">
      <head>
        <meta charset="utf-8" />
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="theme-color" content="${PALETTES.light.primaryFill}" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="${BUYER_ASSETS}page.css" />
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;

/** The offer travels in the page, which saves a phone a round trip. */
export function offerPage(offer: Offer): string {
  // With no "<" in it, no text can end the element early.
  const json = JSON.stringify(offer).replaceAll('<', '\\u003c');
  return page(
    [offer.title, offer.company.name].filter(Boolean).join(' · '),
    html`<div id="root"></div>
      <noscript
        ><p class="empty">Turn on JavaScript to see this catalog.</p></noscript
      >
      ${new Html(`<script id="offer" type="application/json">${json}</script>`)}
      <script type="module" src="${BUYER_ASSETS}page.js"></script>`,
  );
}

/** It names nobody: a closed link tells nothing of what it once opened. */
export const closedPage = (title: string, advice: string): string =>
  page(
    title,
    html`<main class="card empty closed">
      <span class="tile" aria-hidden="true">!</span>
      <h1>${title}</h1>
      <p>${advice}</p>
    </main>`,
  );
