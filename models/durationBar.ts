import { countDaysBetween, type LocalDate } from './localDate';
import type { DateRange } from './story';

const MIN_TICK_SPACING = 4;

/** Maps a date range onto `width` points, leaving `inset` at each end for a bar's rounded cap. */
export interface DateScale extends DateRange {
  width: number;
  inset: number;
}

interface BarGeometry {
  left: number;
  width: number;
  /** The center of each tick, measured from `left`. */
  tickOffsets: number[];
}

/** Returns the x coordinate of `date`. A scale of one day has that day at its center. */
export function getDateOffset(scale: DateScale, date: LocalDate): number {
  const dayCount = countDaysBetween(scale.firstDate, scale.lastDate);
  const ratio = dayCount === 0 ? 0.5 : countDaysBetween(scale.firstDate, date) / dayCount;
  return scale.inset + ratio * (scale.width - 2 * scale.inset);
}

/** Omits each tick that would touch the previous one, which bounds the count by the width. */
function removeOverlappingTicks(sortedOffsets: number[]): number[] {
  const offsets: number[] = [];
  for (const offset of sortedOffsets) {
    if (offset - (offsets.at(-1) ?? -Infinity) >= MIN_TICK_SPACING) offsets.push(offset);
  }
  return offsets;
}

/** The caps are centered on the first and last dates, so the bar of a single date is a circle. */
export function calculateBarGeometry(
  scale: DateScale,
  sortedEntryDates: LocalDate[],
  barHeight: number,
): BarGeometry {
  const offsets = sortedEntryDates.map((date) => getDateOffset(scale, date));
  const firstOffset = offsets.at(0);
  const lastOffset = offsets.at(-1);
  if (firstOffset === undefined || lastOffset === undefined) {
    return { left: 0, width: 0, tickOffsets: [] };
  }

  const left = firstOffset - barHeight / 2;
  return {
    left,
    width: lastOffset - firstOffset + barHeight,
    tickOffsets: removeOverlappingTicks(offsets).map((offset) => offset - left),
  };
}
