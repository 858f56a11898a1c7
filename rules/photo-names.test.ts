import {inViewOrder, matcherOfPhotos} from './photo-names';

// prettier-ignore
const SKUS = [
  '4058NB', '4058NB/09', '003.600.02', 'KT-101', 'KT-102', 'A-1', 'A-12',
  'B/7', 'B-7', 'Café-3', '2', '4058',
];
const match = matcherOfPhotos(SKUS.map(sku => ({sku})));

test.each([
  ['4058NB-09.jpg', ['4058NB/09']],
  ['4058nb_09.JPEG', ['4058NB/09']],
  ['4058NB:09.jpg', ['4058NB/09']],
  ['4058NB-09_2.jpg', ['4058NB/09']],
  ['4058NB (2).png', ['4058NB']],
  ['003.600.02.jpg', ['003.600.02']],
  ['003.600.02', ['003.600.02']],
  ['KT101.jpg', ['KT-101']],
  ['Harbor teapot KT-101 back.jpg', ['KT-101']],
  ['Cafe\u0301-3.jpg', ['Café-3']],
  ['A-1_2.jpg', ['A-1']],
  ['2.jpg', ['2']],
  ['B-7.jpg', ['B-7']],
  ['B_7.jpg', ['B/7', 'B-7']],
  ['KT-101 and KT-102.jpg', ['KT-101', 'KT-102']],
  ['KT-1010.jpg', []],
  ['KT-999-2.jpg', []],
  ['IMG_4058.jpg', []],
  ['.jpg', []],
])('%s is for %j', (name, skus) => {
  expect(match(name).map(({sku}) => sku)).toEqual(skus);
});

test('the bare SKU comes first, then its views by number', () => {
  const names = ['A.png', 'a (1).jpg', 'A_2.jpg', 'A-10.jpg', 'A-back.jpg'];
  const files = names.map(name => ({name}));
  expect(inViewOrder([...files].reverse())).toEqual(files);
});
