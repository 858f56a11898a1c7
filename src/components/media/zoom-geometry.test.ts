import {
  fitted,
  keptInFrame,
  LARGEST_SCALE,
  WHOLE,
  zoomedAt,
} from './zoom-geometry';

const frame = {width: 1000, height: 600};

test('content of any proportions fits its frame', () => {
  expect(fitted(frame, 0.5)).toEqual({width: 300, height: 600});
  expect(fitted(frame, 4)).toEqual({width: 1000, height: 250});
});

test('what is under the fingers stays there, up to the largest scale', () => {
  const focus = {x: 100, y: -50};
  const twice = zoomedAt(WHOLE, 2, focus);
  expect(twice).toEqual({scale: 2, x: -100, y: 50});
  expect(zoomedAt(twice, 99, focus)).toEqual({
    scale: LARGEST_SCALE,
    x: -400,
    y: 200,
  });
});

test('content cannot be dragged out of its frame', () => {
  const dragged = {scale: 2, x: 900, y: -900};
  expect(keptInFrame(dragged, fitted(frame, 0.5), frame)).toEqual({
    scale: 2,
    x: 0,
    y: -300,
  });
});
