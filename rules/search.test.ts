import {aCustomer} from '../dev/testing/builders';
import {BLANK_ADDRESS} from '../models/address';
import {barcodeKey} from './codes';
import {findLookalikes} from './lookalikes';
import {createSearch, sortByText} from './search';

const items = [
  'Côte de Blaye',
  'Røgede sild',
  'Original Frankfurter grüne Soße',
  'Chai',
].map(name => ({name}));
const search = createSearch(item => [item.name]);

test.each([
  ['COTE', 'Côte de Blaye'],
  ['blaye côte', 'Côte de Blaye'],
  ['rogede', 'Røgede sild'],
  ['grune sosse', 'Original Frankfurter grüne Soße'],
])('%p finds %p', (query, name) => {
  expect(search(items, query)).toEqual([{name}]);
});

test('sorting ignores case and accents', () => {
  expect(sortByText(['Zinc', 'éclair', 'apple'], name => name)).toEqual([
    'apple',
    'éclair',
    'Zinc',
  ]);
});

test('a UPC-A and its EAN-13 form are one code', () => {
  expect(barcodeKey('012345678905')).toBe(barcodeKey('0012345678905'));
  expect(barcodeKey('12345678905')).not.toBe(barcodeKey('012345678905'));
});

describe('a new customer looks like an existing one', () => {
  const billAddress = {...BLANK_ADDRESS, line1: '12 Elm St.', city: 'Austin'};
  const known = aCustomer({
    name: 'The Blue Heron, LLC',
    accountNo: 'BH-1',
    billAddress,
  });

  test.each([
    [{name: 'blue heron'}, true],
    [{name: 'Blue Heron Gifts'}, true],
    [{name: 'Other', accountNo: 'bh-1'}, true],
    [{name: 'Other', billAddress: {...billAddress, line1: '12 elm st'}}, true],
    [{name: 'Blue'}, false],
    [{name: 'The Shop'}, false],
  ])('%j: %p', (fields, isAlike) => {
    expect(findLookalikes(aCustomer(fields), [known])).toEqual(
      isAlike ? [known] : [],
    );
  });
});
