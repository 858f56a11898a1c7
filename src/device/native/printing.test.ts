import * as files from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {aCompany, aCustomer, anOrder} from '../../../dev/testing/builders';
import {localFormats, readDocumentFonts} from '../../../documents/stationery';
import {printing} from './printing';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const {readFile} = require('node:fs/promises');
  return {
    MainBundlePath: 'src/assets/fonts',
    readFile: jest.fn(readFile),
    readFileAssets: jest.fn((path, encoding) =>
      readFile(`src/assets/${path}`, encoding),
    ),
  };
});

test('a PDF is made from the fonts in the app’s bundle, with a text decoder that knows only UTF-8', async () => {
  expect(() => new TextDecoder('utf-16be')).toThrow('Unknown encoding');
  const {makeOrderPdfs} = require('../../../documents/order-pdf');

  const [{bytes}] = await makeOrderPdfs(anOrder(aCustomer(), []), {
    company: aCompany(),
    fonts: await readDocumentFonts(printing.readFont),
    say: word => word,
    formats: localFormats('USD'),
  });

  expect(String.fromCharCode(...bytes.slice(0, 5))).toBe('%PDF-');
  expect(
    Platform.OS === 'ios' ? files.readFile : files.readFileAssets,
  ).toHaveBeenCalledTimes(2);
});
