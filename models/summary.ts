import type { Summary } from './records';
import type { SummaryTargetType } from './summaryRequest';

/** A project, or one of its stories when `storyId` is set. */
export interface SummaryTarget {
  projectId: string;
  storyId?: string;
}

export function getTargetKey({ projectId, storyId }: SummaryTarget): {
  targetType: SummaryTargetType;
  targetId: string;
} {
  return storyId
    ? { targetType: 'story', targetId: storyId }
    : { targetType: 'project', targetId: projectId };
}

export interface SummaryOverview {
  summary: Summary | null;
  /** The uncapped count, which includes entries without a note. */
  entryCount: number;
  /** The number of notes that a request would hold now. */
  noteCount: number;
}

export function isSummaryStale(summary: Summary, entryCount: number): boolean {
  return summary.sourceEntryCount !== entryCount;
}
