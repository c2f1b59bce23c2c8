import { range, windowed } from 'es-toolkit';

import { createDateAxis } from '@/models/dateAxis';
import { calculateBarGeometry } from '@/models/durationBar';
import { addLocalDays } from '@/models/localDate';

const LAYOUT = { today: '2026-11-14', width: 324, labelWidth: 40 };

function createAxis(firstDate, lastDate = LAYOUT.today) {
  return createDateAxis([{ firstDate, lastDate }], LAYOUT);
}

function getMinSpacing(offsets) {
  const sortedOffsets = [...offsets].sort((first, second) => first - second);
  return Math.min(...windowed(sortedOffsets, 2).map(([left, right]) => right - left));
}

describe('createDateAxis', () => {
  const dateRanges = [
    ['2026-11-14', '2026-11-14'],
    ['2026-05-20', '2026-11-14'],
    ['2023-11-14', '2026-11-14'],
    ['2026-09-06', '2027-06-01'],
    ['1900-01-01', '2100-01-01'],
  ];

  test('runs from the earliest month to today', () => {
    expect(createAxis('2026-09-06', '2026-09-26').scale).toMatchObject({
      firstDate: '2026-09-01',
      lastDate: '2026-11-14',
    });
  });

  test('includes today when every entry is in the future', () => {
    expect(createAxis('2027-01-05', '2027-02-10').scale).toMatchObject({
      firstDate: '2026-11-01',
      lastDate: '2027-02-10',
    });
  });

  test('centers an axis of one day', () => {
    expect(createDateAxis([], { ...LAYOUT, today: '2026-11-01' }).todayOffset).toBe(162);
  });

  test('labels each year of a three-year range', () => {
    const yearTicks = createAxis('2023-11-14').majorTicks.filter(
      ({ labelStyle }) => labelStyle === 'year',
    );

    expect(yearTicks.map(({ date }) => date)).toEqual(['2024-01-01', '2025-01-01', '2026-01-01']);
  });

  test.each(dateRanges)('has no overlapping labels from %s to %s', (firstDate, lastDate) => {
    const { majorTicks, todayOffset } = createAxis(firstDate, lastDate);
    const offsets = majorTicks.filter(({ labelStyle }) => labelStyle).map(({ offset }) => offset);

    expect(getMinSpacing([...offsets, todayOffset])).toBeGreaterThanOrEqual(LAYOUT.labelWidth);
  });

  test.each(dateRanges)('bounds the tick count from %s to %s', (firstDate, lastDate) => {
    expect(createAxis(firstDate, lastDate).minorTickOffsets.length).toBeLessThan(LAYOUT.width / 3);
  });
});

describe('calculateBarGeometry', () => {
  // Ten points per day.
  const scale = { firstDate: '2026-05-01', lastDate: '2026-05-11', width: 120, inset: 10 };

  test('centers the caps on the first and last dates', () => {
    expect(calculateBarGeometry(scale, ['2026-05-02', '2026-05-10'], 20)).toEqual({
      left: 10,
      width: 100,
      tickOffsets: [10, 90],
    });
  });

  test('returns a circle for a single date', () => {
    expect(calculateBarGeometry(scale, ['2026-05-11'], 20)).toMatchObject({ left: 100, width: 20 });
  });

  test('returns no width without dates', () => {
    expect(calculateBarGeometry(scale, [], 20).width).toBe(0);
  });

  test('omits ticks that would overlap', () => {
    const dates = range(1000).map((dayIndex) => addLocalDays(scale.firstDate, dayIndex));

    const { tickOffsets } = calculateBarGeometry({ ...scale, lastDate: dates.at(-1) }, dates, 20);

    expect(getMinSpacing(tickOffsets)).toBeCloseTo(4, 1);
  });
});
