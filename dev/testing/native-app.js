/* global afterEach, beforeEach, expect */
import './native-modules';
import {
  BaseNavigationContainer,
  getStateFromPath,
} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {App} from '../../App';
import {nativeDevice} from '../../src/device/native';
import {linking} from '../../src/navigations/linking';

export const TABLET = {width: 1180, height: 820, scale: 2, fontScale: 1};
export const PHONE = {width: 390, height: 844, scale: 3, fontScale: 2};

const laidOut = new WeakSet();

export const hostViews = (isWanted = () => true) =>
  screen.UNSAFE_root.findAll(it => typeof it.type === 'string' && isWanted(it));

const textOf = view => view.children.filter(it => typeof it === 'string');

const placeOf = ({type, parent}) =>
  [type.name, parent && placeOf(parent)].filter(Boolean).join(' < ');

export const shownText = () => hostViews().flatMap(textOf).join(' ');

// With a cold cache, much of React Native is compiled during the first test.
jest.setTimeout(180_000);
jest.useFakeTimers();
beforeEach(() => jest.spyOn(console, 'error').mockClear());
afterEach(() => expect(console.error).not.toHaveBeenCalled());

/** Lets the app finish what it began, and gives a size to each view that waits for one. */
export async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(100));
  const waiting = hostViews(view => view.props.onLayout && !laidOut.has(view));
  if (waiting.length > 0) {
    const layout = {x: 0, y: 0, ...Dimensions.get('window')};
    await act(async () => {
      for (const view of waiting) {
        laidOut.add(view);
        view.props.onLayout({nativeEvent: {layout}, persist() {}});
      }
    });
    await settle();
  }
  // A browser draws text outside a `Text`, where a tablet cannot.
  const astray = hostViews(it => it.type !== 'Text' && textOf(it).length > 0);
  expect(astray.map(view => `"${textOf(view)}" in ${placeOf(view)}`)).toEqual(
    [],
  );
}

/** The whole app with its native views, on the storage and network of a `MemoryDevice`. */
export async function launch(memory, window = TABLET) {
  Dimensions.set({window, screen: window});
  const findPosition = async () => ({lat: 30.3, lng: -97.7});
  render(<App device={{...nativeDevice, ...memory, findPosition}} />);
  await settle();
}

export const navigation = () =>
  screen.UNSAFE_getByType(BaseNavigationContainer).props.ref.current;

/** Without the screens that a link puts underneath, whose text would pass for the top one's. */
function topOf({routes}) {
  const {state, ...route} = routes.at(-1);
  return {routes: [{...route, state: state && topOf(state)}]};
}

export async function visit(path) {
  const state = getStateFromPath(`/app/${path}`, linking.config);
  act(() => navigation().resetRoot(topOf(state)));
  await settle();
}

/** Presses the topmost control with this name. */
export async function press(name) {
  const [control] = [
    ...screen.queryAllByText(name),
    ...screen.queryAllByLabelText(name),
  ].reverse();
  await act(async () => {
    fireEvent.press(control ?? screen.getByText(name));
  });
  await settle();
}
