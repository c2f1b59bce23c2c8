// Lengths count graphemes.
export const MAX_PROJECT_NAME_LENGTH = 60;
export const MAX_PROJECT_DESCRIPTION_LENGTH = 500;
export const MAX_STORY_NAME_LENGTH = 40;
export const MAX_OBSTACLE_TITLE_LENGTH = 80;
export const MAX_OBSTACLE_DETAIL_LENGTH = 2000;
export const MAX_NOTE_LENGTH = 100_000;

export const MAX_PHOTOS_PER_ENTRY = 10;

// Longest edge in pixels.
export const MAX_PHOTO_EDGE = 2048;
export const MAX_THUMBNAIL_EDGE = 800;

export const DELETION_RETENTION_DAYS = 30;
