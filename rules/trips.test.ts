import {aCustomer} from '../dev/testing/builders';
import {planTrip} from './trips';

const LONDON = {lat: 51.507, lng: -0.128};
const PARIS = {lat: 48.857, lng: 2.352};
const ROME = {lat: 41.903, lng: 12.496};

const visits = [
  ['Zinc', PARIS],
  ['Unplaced', undefined],
  ['Bottega', ROME],
  ['Atelier', undefined],
  ['Épicerie', PARIS],
].map(([name, coordinates]) => ({
  customer: aCustomer({name}),
  coordinates,
  isDone: false,
}));

const planFrom = position =>
  planTrip(visits, position).map(({number, customer, distanceKm}) => [
    number,
    customer.name,
    distanceKm && Math.round(distanceKm),
  ]);

test('stops go nearest first, then by name, and those with no location last', () => {
  expect(planFrom(LONDON)).toEqual([
    [1, 'Épicerie', 343],
    [2, 'Zinc', 343],
    [3, 'Bottega', 1434],
    [4, 'Atelier', undefined],
    [5, 'Unplaced', undefined],
  ]);
});

test('without a position they go by name', () => {
  expect(planFrom(undefined).map(([, name]) => name)).toEqual([
    'Atelier',
    'Bottega',
    'Épicerie',
    'Unplaced',
    'Zinc',
  ]);
});
