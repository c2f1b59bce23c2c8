import { colord } from 'colord';

import { getNumeralColor } from '@/components/calendar/getNumeralColor';
import { palettes } from '@/constants/palettes';
import {
  createCalendarMonth,
  createCalendarYear,
  findDefaultDate,
  findNearestDate,
  getShadeLevel,
  isDayShaded,
} from '@/models/calendar';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

function createMarch(entryCounts = {}, firstWeekday = SUNDAY) {
  return createCalendarMonth('2026-03-15', { entryCounts, firstWeekday });
}

test('shades days for 0, 1, 2–3 and 4+ entries', () => {
  expect([0, 1, 2, 3, 4, 50].map(getShadeLevel)).toEqual([0, 1, 2, 2, 3, 3]);
});

test.each([
  { locale: 'en-US', firstWeekday: SUNDAY, expectedIndex: 0 },
  { locale: 'de-DE', firstWeekday: MONDAY, expectedIndex: 6 },
  { locale: 'ar-EG', firstWeekday: SATURDAY, expectedIndex: 1 },
])(
  'puts 1 March 2026 at column index $expectedIndex in $locale',
  ({ firstWeekday, expectedIndex }) => {
    expect(createMarch({}, firstWeekday).days[0].columnIndex).toBe(expectedIndex);
  },
);

test('uses a sixth row when the month needs one', () => {
  expect(createMarch({}, MONDAY).rowCount).toBe(6);
});

test('includes the leap day', () => {
  const months = createCalendarYear(2028, { entryCounts: {}, firstWeekday: SUNDAY });

  expect(months.map((month) => month.days.length)).toEqual([
    31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31,
  ]);
});

test('totals only the entries of the month', () => {
  const month = createMarch({ '2026-02-28': 9, '2026-03-01': 2, '2026-03-31': 1 });

  expect(month).toMatchObject({ entryCount: 3, activeDayCount: 2 });
});

test('shades a future day only when it has entries', () => {
  const { days } = createMarch({ '2026-03-20': 1 });

  const shadedDays = days.filter((day) => isDayShaded(day, '2026-03-02'));

  expect(shadedDays.map((day) => day.dayOfMonth)).toEqual([1, 2, 20]);
});

describe('a touch on 10 March', () => {
  const position = { rowIndex: 1.1, columnIndex: 2.2 };

  test('selects that day when it has entries', () => {
    expect(findNearestDate(createMarch({ '2026-03-10': 1, '2026-03-11': 4 }), position)).toBe(
      '2026-03-10',
    );
  });

  test('selects an adjacent day with entries when it has none', () => {
    expect(findNearestDate(createMarch({ '2026-03-11': 1 }), position)).toBe('2026-03-11');
  });

  test('ignores a distant day with entries', () => {
    expect(findNearestDate(createMarch({ '2026-03-28': 1 }), position)).toBe('2026-03-10');
  });
});

describe('the default date', () => {
  test('is the latest date with entries', () => {
    expect(findDefaultDate(createMarch({ '2026-03-02': 1, '2026-03-09': 1 }), '2026-03-20')).toBe(
      '2026-03-09',
    );
  });

  test('is today in an empty current month', () => {
    expect(findDefaultDate(createMarch(), '2026-03-20')).toBe('2026-03-20');
  });

  test('is the first date of any other empty month', () => {
    expect(findDefaultDate(createMarch(), '2026-08-20')).toBe('2026-03-01');
  });
});

test.each(Object.entries(palettes))(
  'numerals have a contrast of 4.5 on each %s shade',
  (_paletteId, palette) => {
    const contrasts = palette.heatmap.map((shade) =>
      colord(shade).contrast(getNumeralColor(palette, shade)),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);
