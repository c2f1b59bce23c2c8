import { lightFormat } from 'date-fns';

import { findSuggestedTime } from '@/models/draft';
import { linkInputSchema } from '@/models/linkInput';
import { createEntryTime } from '@/models/localDate';
import { changeWallClock, getWallClockDate } from '@/models/wallClock';
import { parseExifDate } from '@/services/photos/parseExifDate';

describe('an entry written in Auckland', () => {
  const time = {
    occurredAt: Date.parse('2026-01-01T00:30:20+13:00'),
    utcOffsetMinutes: 780,
    localDate: '2026-01-01',
  };

  test('shows its own wall clock in the picker', () => {
    expect(lightFormat(getWallClockDate(time), 'yyyy-MM-dd HH:mm')).toBe('2026-01-01 00:30');
  });

  test('is unchanged when the picker confirms the same minute', () => {
    expect(changeWallClock(time, new Date(2026, 0, 1, 0, 30))).toBe(time);
  });

  test('keeps its offset when its time changes', () => {
    expect(changeWallClock(time, new Date(2026, 0, 2, 9, 15))).toEqual({
      occurredAt: Date.parse('2026-01-02T09:15:00+13:00'),
      utcOffsetMinutes: 780,
      localDate: '2026-01-02',
    });
  });
});

describe('a photo’s date', () => {
  const entryTime = createEntryTime(new Date(2026, 4, 5, 12));

  test('is read from EXIF as local time', () => {
    expect(parseExifDate('2025:07:12 19:54:03')).toBe(new Date(2025, 6, 12, 19, 54, 3).getTime());
  });

  test.each([undefined, '', '0000:00:00 00:00:00', '1970:01:01 00:00:00'])(
    'is null for %p',
    (value) => {
      expect(parseExifDate(value)).toBeNull();
    },
  );

  test('is suggested when it is far from the entry’s time', () => {
    const photos = [{ takenAt: null }, { takenAt: new Date(2026, 4, 1, 9).getTime() }];

    expect(findSuggestedTime(photos, entryTime).localDate).toBe('2026-05-01');
  });

  test('is not suggested for a photo taken while writing', () => {
    expect(
      findSuggestedTime([{ takenAt: new Date(2026, 4, 5, 12, 10).getTime() }], entryTime),
    ).toBeNull();
  });
});

describe('a link address', () => {
  test.each([
    [' example.com/lamp ', 'https://example.com/lamp'],
    ['printer.local:8080', 'https://printer.local:8080'],
    ['http://example.com', 'http://example.com'],
    ['maker@example.com', 'mailto:maker@example.com'],
  ])('%p becomes %p', (address, expectedAddress) => {
    expect(linkInputSchema.parse({ address, text: '' }).address).toBe(expectedAddress);
  });

  test.each(['', 'walnut', 'two words.com', 'javascript:void(0)', 'file:///notes.txt'])(
    '%p is rejected',
    (address) => {
      expect(linkInputSchema.safeParse({ address, text: '' }).success).toBe(false);
    },
  );
});
