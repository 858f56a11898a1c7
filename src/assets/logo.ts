/** The Linefolio mark on a 96-point square: an open folio whose right page lists an order's lines. */
export const LOGO = {
  size: 96,
  ground: '#5B5EE9',
  shapes: [
    {fill: '#C7D2FE', d: 'M17 28a4 4 0 0 1 4.8-3.9L45 29v45l-24.8-5.2A4 4 0 0 1 17 64.9Z'},
    {fill: '#FFFFFF', d: 'M79 28a4 4 0 0 0-4.8-3.9L49 29v45l26.8-5.2A4 4 0 0 0 79 64.9Z'},
    {fill: '#5B5EE9', d: 'M55 38l18-3.5v4.5l-18 3.5ZM55 47.5l18-3.5v4.5L55 52Z'},
    {fill: '#10B981', d: 'M55 57l11-2.1v4.5l-11 2.1Z'},
  ],
} as const;
