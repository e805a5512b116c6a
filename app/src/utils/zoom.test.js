import { fitInside, MAX_SCALE, applyGesture, gestureBetween, INITIAL_VIEW } from './zoom';

const frame = { width: 400, height: 800 };
const picture = fitInside(frame, { width: 2000, height: 1000 });
const at = (...xs) => xs.map(x => ({ x, y: 300 }));

test('a pinch scales by how far the fingers part, within limits', () => {
  const pinched = (...fingers) =>
    applyGesture(INITIAL_VIEW, gestureBetween(...fingers), frame, picture).scale;
  expect(pinched(at(150, 250), at(50, 350))).toBe(3);
  expect(pinched(at(150, 250), at(190, 210))).toBe(1);
  expect(pinched(at(200, 200), at(0, 400))).toBe(MAX_SCALE);
});

test('a drag stops at the edge of the picture', () => {
  const { x, y } = applyGesture({ ...INITIAL_VIEW, scale: 2 }, { dx: 999, dy: 50 }, frame, picture);
  expect([x, y]).toEqual([200, 0]);
});

test('a second finger that lands does not make the picture jump', () => {
  const view = { scale: 2, x: 30, y: 0 };
  expect(applyGesture(view, gestureBetween(at(100), at(100, 300)), frame, picture)).toEqual(view);
});
