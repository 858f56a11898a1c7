/** How one product line looks and is introduced in print. */
export interface Chapter {
  lineCode: string;
  deep: string;
  tints: [string, string];
  introduction: string;
}

export const INK = {text: '#23201C', soft: '#6B645A', paper: '#FCF9F3'};

// prettier-ignore
export const HOME_CHAPTERS: Chapter[] = [
  {lineCode: 'KT', deep: '#1F4A4D', tints: ['#DCE8E3', '#EFE6D6'], introduction: 'Stoneware, crystal and cast iron, made for every day and good enough for company.'},
  {lineCode: 'EH', deep: '#8E4128', tints: ['#F4DFCF', '#E9E3D8'], introduction: 'Candlelight, clocks and small comforts that make a room feel lived in.'},
  {lineCode: 'PS', deep: '#44552F', tints: ['#E4E9D1', '#F5E8D0'], introduction: 'Stems that never wilt, and honest tools for the ones that might.'},
];

// prettier-ignore
export const GIFT_CHAPTERS: Chapter[] = [
  {lineCode: 'LA', deep: '#23418C', tints: ['#FFE7A3', '#D5E8FA'], introduction: 'Wood, tin and plush. Toys with no screens, built to be handed down.'},
  {lineCode: 'QR', deep: '#8F2447', tints: ['#FBDCDD', '#D8EEE3'], introduction: 'Paper, pens and the finishing touches that sell themselves at the counter.'},
];
