import {
  getFocusTransform,
  zoomTransform,
} from '../../../src/screens/PageZoom/services/zoomTransform';
import { projectBox } from '../../../src/utils/pageTransform';

const PAGE = { width: 1600, height: 2000 };
const VIEWPORT = { width: 400, height: 600 };
const WHOLE_PAGE = { scale: 0.25, x: 0, y: 50 };
const ZOOMED = { scale: 1, x: -500, y: -500 };
const FOCAL_POINT = { x: 100, y: 200 };

test('fits and centers the whole page when no value is selected', () => {
  expect(getFocusTransform(undefined, PAGE, VIEWPORT)).toEqual(WHOLE_PAGE);
});

test('centers the selected value at a readable size', () => {
  const box = { x: 700, y: 900, width: 240, height: 48 };

  expect(projectBox(box, getFocusTransform(box, PAGE, VIEWPORT))).toEqual({
    x: 140,
    y: 288,
    width: 120,
    height: 24,
  });
});

test('leaves no gap beside a value in the corner of the page', () => {
  expect(
    getFocusTransform({ x: 10, y: 10, width: 240, height: 48 }, PAGE, VIEWPORT),
  ).toMatchObject({ x: 0, y: 0 });
});

test('zooming does not move the pixel at the focal point', () => {
  const pixel = { x: 600, y: 700, width: 0, height: 0 };

  const transform = zoomTransform(ZOOMED, 2, FOCAL_POINT, PAGE, VIEWPORT);

  expect(projectBox(pixel, transform)).toMatchObject(FOCAL_POINT);
});

test('zooming out stops at the whole page', () => {
  expect(zoomTransform(ZOOMED, 0.01, FOCAL_POINT, PAGE, VIEWPORT)).toEqual(
    WHOLE_PAGE,
  );
});

test('zooming in stops at three points per pixel', () => {
  expect(zoomTransform(ZOOMED, 100, FOCAL_POINT, PAGE, VIEWPORT).scale).toBe(3);
});
