import { createFormatter } from '@/models/formatter';

function buildFormatter(options = {}) {
  return createFormatter({
    locale: 'en-US',
    uses24HourClock: null,
    today: '2026-11-14',
    ...options,
  });
}

test('omits the current year', () => {
  expect(buildFormatter().formatDate('2026-03-01', 'short')).toBe('Mar 1');
});

test('includes any other year', () => {
  expect(buildFormatter().formatDate('2025-03-01', 'short')).toBe('Mar 1, 2025');
});

test('formats a date for the locale', () => {
  expect(buildFormatter({ locale: 'de-DE' }).formatDate('2026-03-01', 'long')).toBe('1. März');
});

test('formats a number for the locale', () => {
  expect(buildFormatter({ locale: 'de-DE' }).formatNumber(20_000)).toBe('20.000');
});

test('formats the recorded wall clock with the 24-hour setting', () => {
  const time = { occurredAt: Date.parse('2026-03-01T10:00:00Z'), utcOffsetMinutes: 345 };

  expect(buildFormatter({ uses24HourClock: true }).formatTime(time)).toBe('15:45');
});
