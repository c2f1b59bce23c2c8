import { z } from 'zod';

import { MAX_OBSTACLE_DETAIL_LENGTH, MAX_OBSTACLE_TITLE_LENGTH } from './limits';
import { countDaysBetween, type LocalDate, toLocalDate } from './localDate';
import { idSchema, type Obstacle } from './records';
import { createLineSchema, createMultilineSchema } from './textSchemas';

export const obstacleInputSchema = z.object({
  title: createLineSchema(
    MAX_OBSTACLE_TITLE_LENGTH,
    'obstacleTitleRequired',
    'obstacleTitleTooLong',
  ),
  detail: createMultilineSchema(MAX_OBSTACLE_DETAIL_LENGTH, 'obstacleDetailTooLong'),
  entryIds: z.array(idSchema),
});

export type ObstacleInput = z.infer<typeof obstacleInputSchema>;

export interface LinkedEntry {
  id: string;
  firstPhotoId: string | null;
}

export interface ObstacleOverview extends Obstacle {
  /** Newest first, without deleted entries. */
  linkedEntries: LinkedEntry[];
}

/** Returns the form values of `obstacle`, or empty values when it is omitted. */
export function getObstacleInput(obstacle?: ObstacleOverview): ObstacleInput {
  return {
    title: obstacle?.title ?? '',
    detail: obstacle?.detail ?? '',
    entryIds: obstacle?.linkedEntries.map(({ id }) => id) ?? [],
  };
}

/** Returns the calendar days from `openedAt` to `resolvedAt`, or to `today` while it is null. */
export function countOpenDays(
  { openedAt, resolvedAt }: Pick<Obstacle, 'openedAt' | 'resolvedAt'>,
  today: LocalDate,
): number {
  const endDate = resolvedAt === null ? today : toLocalDate(resolvedAt);
  // The clock of the device that set `openedAt` may be ahead of this one.
  return Math.max(0, countDaysBetween(toLocalDate(openedAt), endDate));
}
