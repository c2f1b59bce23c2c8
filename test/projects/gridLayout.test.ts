import { calculateColumnCount } from '@/components/projects/gridLayout';

test.each([
  { gridWidth: 288, fontScale: 1, expectedCount: 1 },
  { gridWidth: 328, fontScale: 1, expectedCount: 2 },
  { gridWidth: 343, fontScale: 1, expectedCount: 2 },
  { gridWidth: 358, fontScale: 1.3, expectedCount: 1 },
  { gridWidth: 288, fontScale: 3, expectedCount: 1 },
  { gridWidth: 788, fontScale: 1, expectedCount: 3 },
  { gridWidth: 788, fontScale: 2, expectedCount: 2 },
  { gridWidth: 1100, fontScale: 1, expectedCount: 4 },
])(
  'has $expectedCount columns at width $gridWidth and font scale $fontScale',
  ({ gridWidth, fontScale, expectedCount }) => {
    expect(calculateColumnCount(gridWidth, fontScale)).toBe(expectedCount);
  },
);
