import fc from 'fast-check';

import {
  getCropHeight,
  getCropTransform,
} from '../../src/components/services/cropLayout';
import { projectBox } from '../../src/utils/pageTransform';

const PAGE = { width: 1400, height: 2000 };
const VIEWPORT = { width: 324, height: 48 };
const VALUE_BOX = { x: 1000, y: 900, width: 200, height: 30 };

function isInside(box, viewport) {
  return (
    box.x >= 0 &&
    box.y >= 0 &&
    box.x + box.width <= viewport.width &&
    box.y + box.height <= viewport.height
  );
}

test('shows the whole value wherever it and its label are', () => {
  const boxArbitrary = fc.record({
    x: fc.integer({ min: 1, max: 799 }),
    y: fc.integer({ min: 1, max: 1399 }),
    width: fc.integer({ min: 1, max: 600 }),
    height: fc.integer({ min: 1, max: 600 }),
  });

  fc.assert(
    fc.property(
      boxArbitrary,
      fc.option(boxArbitrary),
      fc.integer({ min: 250, max: 700 }),
      (box, labelBox, width) => {
        const viewport = { width, height: getCropHeight({ box, labelBox }) };

        const transform = getCropTransform({ box, labelBox }, PAGE, viewport);

        expect(isInside(projectBox(box, transform), viewport)).toBe(true);
      },
    ),
    { seed: 20270108 },
  );
});

test('includes a label that is near the value', () => {
  const labelBox = { ...VALUE_BOX, x: 720 };

  const transform = getCropTransform(
    { box: VALUE_BOX, labelBox },
    PAGE,
    VIEWPORT,
  );

  expect(isInside(projectBox(labelBox, transform), VIEWPORT)).toBe(true);
});

test('does not shrink the value to include a distant label', () => {
  const labelBox = { ...VALUE_BOX, x: 50 };

  const transform = getCropTransform(
    { box: VALUE_BOX, labelBox },
    PAGE,
    VIEWPORT,
  );

  expect(projectBox(VALUE_BOX, transform).height).toBeCloseTo(26);
});

test.each([
  ['a label in the same row', VALUE_BOX, { ...VALUE_BOX, x: 720 }, 48],
  ['a label directly above', VALUE_BOX, { ...VALUE_BOX, y: 860 }, 64],
  ['a label far above', VALUE_BOX, { ...VALUE_BOX, y: 500 }, 48],
  ['vertical text', { ...VALUE_BOX, width: 30, height: 200 }, null, 176],
])(
  'sets the crop height for %s',
  (_description, box, labelBox, expectedHeight) => {
    expect(getCropHeight({ box, labelBox })).toBe(expectedHeight);
  },
);
