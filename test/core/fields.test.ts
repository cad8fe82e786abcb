import { textSchema, truncateText } from '@letterdone/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const codeUnitText = fc.string({ unit: fc.constantFrom('a', 'é', '\0', '\ud83d', '\ude00', '😀') });

test('textSchema leaves neither NUL nor a lone surrogate', () => {
  fc.assert(
    fc.property(codeUnitText, (text) => {
      const parsed = textSchema.parse(text);
      expect(parsed.isWellFormed() && !parsed.includes('\0')).toBe(true);
    }),
    { seed: 1 },
  );
});

test('truncateText does not split an emoji', () => {
  expect([truncateText('ab😀', 3), truncateText('ab😀', 4)]).toEqual(['ab', 'ab😀']);
});
