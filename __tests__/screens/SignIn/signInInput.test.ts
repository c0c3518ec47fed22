import fc from 'fast-check';

import {
  applyCodeInput,
  parseEmail,
} from '../../../src/screens/SignIn/services/signInInput';

test.each([
  [' Alex@Example.com ', 'alex@example.com'],
  ['ａｌｅｘ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'alex@example.com'],
  ['a.b+mail@example.co.jp', 'a.b+mail@example.co.jp'],
])('parses the address %p', (input, expected) => {
  expect(parseEmail(input)).toBe(expected);
});

test.each([
  '',
  'alex',
  'alex@example',
  'alex@example,com',
  'a b@example.com',
  'a@example..com',
])('rejects the address %p', input => {
  expect(parseEmail(input)).toBeNull();
});

test.each([
  ['appends a typed digit', '48', '482', '482'],
  ['deletes one digit', '482', '48', '48'],
  ['ignores a letter', '48', '48a', '48'],
  ['keeps a leading zero', '', '012345', '012345'],
  ['accepts a pasted code with a space', '', '482 719', '482719'],
  ['accepts full-width digits', '', '４８２７１９', '482719'],
  ['accepts a pasted sentence', '', '482719 is valid for 10 minutes', '482719'],
  ['replaces typed digits with a pasted code', '48', '48482 719', '482719'],
  ['accepts autofill over typed digits', '48', '482719', '482719'],
  ['starts again after a failed code', '111111', '1111114', '4'],
  ['clears a failed code on backspace', '111111', '11111', ''],
  [
    'replaces a failed code with a pasted one',
    '111111',
    '111111482719',
    '482719',
  ],
])('code input %s', (_name, previousCode, input, expected) => {
  expect(applyCodeInput(previousCode, input)).toBe(expected);
});

test('any input gives at most six digits', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{0,6}$/),
      fc.string({ size: 'medium' }),
      (previousCode, text) => {
        expect(applyCodeInput(previousCode, previousCode + text)).toMatch(
          /^\d{0,6}$/,
        );
      },
    ),
    { seed: 1 },
  );
});
