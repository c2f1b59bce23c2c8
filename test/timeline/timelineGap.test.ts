import { addLocalDays } from '@/models/localDate';
import { calculateGap } from '@/models/timelineGap';

test('13 days are no gap', () => {
  expect(calculateGap('2026-03-01', '2026-03-14')).toBeNull();
});

test.each([
  [14, 2, 'week'],
  [21, 3, 'week'],
  [59, 8, 'week'],
  [60, 2, 'month'],
  [365, 12, 'month'],
  [730, 2, 'year'],
])('%i days are %i %ss', (dayCount, count, unit) => {
  const gap = calculateGap('2026-03-01', addLocalDays('2026-03-01', dayCount));

  expect(gap).toEqual({ direction: 'later', unit, count });
});

test('a gap to an older date is earlier', () => {
  expect(calculateGap('2026-03-22', '2026-03-01').direction).toBe('earlier');
});
