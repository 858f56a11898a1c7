import fc from 'fast-check';
import {distanceKm} from '../../rules/locations';
import {openGeocoder} from './geocoder';

let geocode;
beforeAll(async () => {
  geocode = await openGeocoder();
});

function locate(written) {
  const [city, region, postalCode, country] = written.split('|');
  return geocode({line1: '', city, region, postalCode, country});
}

const isFoundAt = (written, lat, lng, withinKm = 12) =>
  expect(distanceKm(locate(written) ?? {}, {lat, lng})).toBeLessThan(withinKm);

test.each([
  ['Austin|TX|78759|USA', 30.4, -97.75, 3],
  ['austin|Texas|78759-1234|United States of America', 30.4, -97.75, 3],
  ['Austin|TX|78759|', 30.4, -97.75, 3],
  ['Austin||78759|', 30.4, -97.75, 3],
  ['||78759|U.S.', 30.4, -97.75, 3],
  ['Great Hills|TX|78759|US', 30.4, -97.75, 3],
  ['Boston|MA|2132|US', 42.28, -71.16, 3],
  ['Boston|Mass.|21321234|US', 42.28, -71.16, 3],
  ['Springfield||65806|US', 37.2, -93.3],
  ['Toronto|ON|m1b 3c3|Canada', 43.81, -79.2, 4],
])('finds %s by its postal code', isFoundAt);

test.each([
  ['Portland|Maine||USA', 43.66, -70.26],
  ['Portland, ME|||', 43.66, -70.26],
  ['Paris|TX||', 33.66, -95.56],
  ['Paris|||', 48.86, 2.35],
  ['Ft. Worth|TX||America', 32.75, -97.33],
  ['New York|NY||USA', 40.71, -74],
  ['Washington|D.C.||USA', 38.9, -77.04],
  ['Tallahasee|FL||USA', 30.44, -84.28],
  ['San Juan|PR|00901|USA', 18.47, -66.11],
  ['London|Ontario||CA', 42.98, -81.25],
  ['Perth|WA|6000|Australia', -31.95, 115.86],
  ['Perth|||Scotland', 56.4, -3.43],
  ['Stockport|Cheshire||UK', 53.41, -2.16],
  ['Stratford on Avon|Warks||England', 52.19, -1.71],
  ['Dublin 2|Co. Dublin||Éire', 53.34, -6.26],
  ['Muenchen|Bayern|80331|Deutschland', 48.14, 11.58],
  ['Cologne|NRW||DEU', 50.94, 6.96],
  ['Weiden in der Oberpfalz||92637|Germany', 49.68, 12.16],
  ['Lyon Cedex 03||69003|France', 45.76, 4.84],
  ['Firenze|FI|50122|Italia', 43.77, 11.25],
  ['Den Haag||2511 BT|The Netherlands', 52.08, 4.31],
  ['København K||1050|Danmark', 55.68, 12.57],
  ['Praha 1||110 00|Czech Republic', 50.08, 14.42],
  ['Lodz|||Polska', 51.76, 19.46],
  ['Córdoba|||España', 37.88, -4.78],
  ['Córdoba|||Argentina', -31.42, -64.18],
  ['Guadalajara|Jal.|44100|México', 20.67, -103.35],
  ['Belo Horizonte|MG||Brasil', -19.92, -43.94],
  ['Bangalore|Karnataka|560001|India', 12.97, 77.59],
  ['大阪市|||日本', 34.69, 135.5],
  ['Αθήνα|||Greece', 37.98, 23.73],
  ['Dubai|||UAE', 25.2, 55.27, 25],
  ['Cape Town|Western Cape|8001|South Africa', -33.92, 18.42],
  ['Singapore||238801|Singapore', 1.29, 103.85],
])('finds %s by its town', isFoundAt);

test.each([
  ['Newport||PO30 1AA|UK', 50.7, -1.29],
  ['Newport||NP20 1AA|UK', 51.59, -3],
  ['Frankfurt||15230|Germany', 52.35, 14.55],
  ['Frankfurt||D-60311|Germany', 50.11, 8.68],
  ['Valence||82400|France', 44.11, 0.89],
])('tells %s from its namesakes by the start of the code', isFoundAt);

test.each([
  ['Austin|TX|10001|USA', 30.27, -97.74],
  ['Austin|TX|79901|USA', 30.27, -97.74],
  ['Calgary|AB|V6B 1A1|Canada', 51.05, -114.07],
  ['Berlin||10115|', 52.52, 13.4],
  ['Leeds||TR1 1AA|UK', 53.8, -1.55],
])('believes the town of %s, not its postal code', isFoundAt);

test.each([
  '|||',
  '|Texas||USA',
  'Nowhereville|||USA',
  'Nowhereville|TX|00000|USA',
  'Nowhereville|TX|10001|USA',
  'Nowhereville||10115|Germany',
  'Springfield|||USA',
  'Seattle|Florida||USA',
  'Paris|||Atlantis',
  '||10115|',
])('makes no guess at %s', written => {
  expect(locate(written)).toBeUndefined();
});

test('takes any text', () => {
  const text = fc.string({unit: 'binary', maxLength: 200});
  const country = fc.oneof(text, fc.constant('USA'));
  const address = {
    line1: text,
    city: text,
    region: text,
    postalCode: text,
    country,
  };
  fc.assert(
    fc.property(fc.record(address), sent => {
      expect(() => geocode(sent)).not.toThrow();
    }),
    {seed: 5},
  );
});
