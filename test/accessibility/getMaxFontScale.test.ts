import { typography } from '@/constants/theme';
import { getMaxFontScale } from '@/utils/getMaxFontScale';

function getMaxFontSize(variant) {
  return Math.round(typography[variant].fontSize * getMaxFontScale(variant));
}

test('the text of a note scales to 200%', () => {
  expect(getMaxFontScale('bodyLarge')).toBe(2);
});

test('titles grow by 16 pt, which keeps them larger than the text of a note', () => {
  const variants = ['bodyLarge', 'headingSmall', 'title', 'display'];

  expect(variants.map(getMaxFontSize)).toEqual([32, 35, 43, 50]);
});
