type RouteParameters = Record<string, string | undefined>;

function appendQuery(path: string, parameters: RouteParameters): string {
  const query = Object.entries(parameters)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return query ? `${path}?${query}` : path;
}

export type ProjectTab = 'timeline' | 'cards' | 'stories' | 'obstacles';

export type NewEntryParameters = {
  /** Defaults to the last-used project. */
  projectId?: string;
  /** A story of the project to tag the entry with. */
  storyId?: string;
  /** Opens that photo source as soon as the editor appears. */
  source?: 'camera';
};

/** Every path is also a deep link under the app's URL scheme. */
export const paths = {
  projects: '/',
  stories: '/stories',
  calendar: '/calendar',
  newProject: '/project/new',
  settings: '/settings',
  themes: '/settings/themes',
  widgets: '/settings/widgets',
  recentlyDeleted: '/settings/recently-deleted',
  privacy: '/settings/privacy',
} as const;

export function getProjectPath(projectId: string, tab?: ProjectTab): string {
  return appendQuery(`/project/${projectId}`, { tab });
}

export function getProjectEditorPath(projectId: string): string {
  return `/project/${projectId}/edit`;
}

export function getNewEntryPath(parameters: NewEntryParameters = {}): string {
  return appendQuery('/entry/new', parameters);
}

export function getEntryPath(entryId: string): string {
  return `/entry/${entryId}`;
}

export function getEntryEditorPath(entryId: string): string {
  return `/entry/${entryId}/edit`;
}

export function getPhotoViewerPath(entryId: string, photoId: string): string {
  return appendQuery(`/entry/${entryId}/photos`, { photoId });
}

export function getDraftPath(draftId: string): string {
  return `/draft/${draftId}`;
}

export function getStoryPath(storyId: string): string {
  return `/story/${storyId}`;
}

export function getSearchPath(projectId?: string): string {
  return appendQuery('/search', { projectId });
}

export function getUpgradePath(themeId?: string): string {
  return appendQuery('/upgrade', { themeId });
}
