import { createObstacle } from '@/services/journal/obstacles';
import { PRO_TIER } from '@/test/support/journalBuilders';

export function buildObstacleInput(fields = {}) {
  return { title: 'Arm sags', detail: '', entryIds: [], ...fields };
}

export function insertObstacle(database, { projectId, ...fields }) {
  return createObstacle(database, PRO_TIER, projectId, buildObstacleInput(fields));
}
