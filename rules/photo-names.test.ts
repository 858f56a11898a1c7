import {inViewOrder, matcherOfPhotos} from './photo-names';

// prettier-ignore
const SKUS = [
  'MG40', 'MG40/09', '101.250.07', 'KT-101', 'KT-102', 'A-1', 'A-12',
  'B/7', 'B-7', 'Café-3', '2', '4058',
];
const match = matcherOfPhotos(SKUS.map(sku => ({sku})));

test.each([
  ['MG40-09.jpg', ['MG40/09']],
  ['mg40_09.JPEG', ['MG40/09']],
  ['MG40:09.jpg', ['MG40/09']],
  ['MG40-09_2.jpg', ['MG40/09']],
  ['MG40 (2).png', ['MG40']],
  ['101.250.07.jpg', ['101.250.07']],
  ['101.250.07', ['101.250.07']],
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
