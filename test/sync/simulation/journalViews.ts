const PROJECT_IDS = 'select id from projects where not deleted';
const IS_IN_PROJECT = `not deleted and project_id in (${PROJECT_IDS})`;
const IS_IN_ENTRY = `not deleted and entry_id in (select id from entries where ${IS_IN_PROJECT})`;

const VISIBILITY_CONDITIONS = {
  projects: 'not deleted',
  stories: IS_IN_PROJECT,
  obstacles: IS_IN_PROJECT,
  entries: IS_IN_PROJECT,
  photos: IS_IN_ENTRY,
  entry_conflicts: IS_IN_ENTRY,
  entry_stories: `${IS_IN_ENTRY} and story_id in (select id from stories where not deleted)`,
  entry_obstacles: `${IS_IN_ENTRY} and obstacle_id in (select id from obstacles where not deleted)`,
};

/** Returns the rows of `tableName` that are neither deleted nor under a deleted parent. */
export function selectVisibleRows(device, tableName) {
  return device.selectRows(
    `select * from ${tableName} where ${VISIBILITY_CONDITIONS[tableName]} order by id`,
  );
}

export function selectVisibleJournal(device) {
  const tableNames = Object.keys(VISIBILITY_CONDITIONS);
  return Object.fromEntries(tableNames.map((name) => [name, selectVisibleRows(device, name)]));
}

/** Returns every note that the user can reach, in Recently Deleted too. */
export function selectHeldNotes(device) {
  return device.selectRows(`
    select body_plain as text, id as entryId, project_id as projectId from entries
    union all
    select conflict.body_plain, entry_id, project_id from entry_conflicts as conflict
      join entries on entries.id = entry_id where not conflict.deleted`);
}
