import fc from 'fast-check';

import { parseAmountInput } from '../../../src/screens/EditFields/services/amountInput';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };
const MAX_AMOUNT_YEN = 99_999_999;

function convertToFullWidth(text) {
  return text
    .replace(/[!-~]/g, character =>
      String.fromCharCode(character.charCodeAt(0) + 0xfee0),
    )
    .replace('¥', '￥');
}

test.each([
  '12000',
  '１２，０００',
  '¥12,000',
  '12000円',
  '\u3000￥ 12 000 ',
  '12,000 Yen',
  '012000',
])('reads %p as 12000', text => {
  expect(parseAmountInput(text)).toBe(12000);
});

test.each([
  '',
  '¥',
  '12,a00',
  '12.5',
  '12.000',
  '120,50',
  '-1',
  '1e3',
  '0x10',
  '12²',
  '①',
  '100000000',
])('rejects %p', text => {
  expect(parseAmountInput(text)).toBeNull();
});

test('reads any amount in any supported notation', () => {
  const notationArbitrary = fc.record({
    prefix: fc.constantFrom('', '¥', ' ¥ '),
    suffix: fc.constantFrom('', '円', ' yen '),
    useGrouping: fc.boolean(),
    isFullWidth: fc.boolean(),
  });

  fc.assert(
    fc.property(
      fc.nat(MAX_AMOUNT_YEN),
      notationArbitrary,
      (amountYen, { prefix, suffix, useGrouping, isFullWidth }) => {
        const text =
          prefix + amountYen.toLocaleString('en', { useGrouping }) + suffix;

        expect(
          parseAmountInput(isFullWidth ? convertToFullWidth(text) : text),
        ).toBe(amountYen);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('rejects any amount over the limit instead of truncating it', () => {
  fc.assert(
    fc.property(fc.bigInt({ min: BigInt(MAX_AMOUNT_YEN + 1) }), amountYen => {
      expect(parseAmountInput(amountYen.toString())).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

test('rejects any stray character between digits instead of dropping it', () => {
  const strayArbitrary = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 1 })
    .filter(character => !/[0-9０-９]/.test(character));

  fc.assert(
    fc.property(
      fc.oneof(strayArbitrary, fc.constantFrom(...'.-+e, ')),
      character => {
        expect(parseAmountInput(`12${character}00`)).toBeNull();
      },
    ),
    PROPERTY_OPTIONS,
  );
});
