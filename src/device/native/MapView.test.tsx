import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {project} from '../../features/map/camera';
import {sceneAround} from '../../features/map/scene';
import {HerePicture} from '../../screens/map/components/PinPicture';
import {loadTiles} from './map-tiles';
import {MapView} from './MapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  if (require('react-native').Platform.OS === 'android') {
    throw new Error('react-native-maps is not linked on Android.');
  }
  const react = require('react');
  const host = 'MKMapView';
  return {
    __esModule: true,
    default: function Map({ref, ...props}) {
      react.useImperativeHandle(ref, () => ({
        animateToRegion: mockAnimateToRegion,
      }));
      return require('react/jsx-runtime').jsxs(host, props);
    },
    LocalTile: 'LocalTile',
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
  };
});

const size = {width: 760, height: 690};
const destination = {...project({lat: 41.85, lng: -87.65}), zoom: 10};
const onPress = jest.fn();
const onMove = jest.fn();
const markers = [
  {...destination, key: 'a', label: 'Pin', picture: <HerePicture />, onPress},
];
const props = {size, destination, markers, onMove};

const all = type => screen.UNSAFE_queryAllByType(type).map(node => node.props);

beforeEach(async () => {
  props.scene = sceneAround(await loadTiles(), destination, size);
  render(<MapView {...props} />);
});

test('a pin can be pressed', () => {
  fireEvent.press(screen.getByRole('button', {name: 'Pin'}));
  expect(onPress).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('SVG draws the tiles', () => {
    expect(all('RNSVGPath').length).toBeGreaterThanOrEqual(
      props.scene.tiles.length,
    );
    expect(all('RNSVGTSpan').map(span => span.content)).toContain('Chicago');
  });
} else {
  test('our tiles replace Apple’s', () => {
    // The library makes its layer only once it has both.
    expect(all('LocalTile')).toEqual([
      {pathTemplate: expect.stringMatching(/^\//), tileSize: 256},
    ]);
    const latitudes = all('Polygon')
      .flatMap(({coordinates, holes = []}) => [coordinates, ...holes].flat())
      .map(it => it.latitude);
    expect(latitudes.length).toBeGreaterThan(100);
    expect(
      latitudes.filter(latitude => !(Math.abs(latitude - 41.85) < 2)),
    ).toEqual([]);
    expect(
      screen.getByText('Chicago', {includeHiddenElements: true}),
    ).toBeTruthy();
  });

  test('it travels to a new destination, and reports the same camera back', () => {
    const next = {...project({lat: -33.87, lng: 151.21}), zoom: 7.5};
    screen.rerender(<MapView {...props} destination={next} />);
    const [[region]] = mockAnimateToRegion.mock.calls;
    all('MKMapView')[0].onRegionChangeComplete(region);
    expect(onMove).toHaveBeenLastCalledWith({
      x: expect.closeTo(next.x, 6),
      y: expect.closeTo(next.y, 6),
      zoom: 7.5,
    });
  });
}
