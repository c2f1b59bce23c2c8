const MAX_TITLE_SIZE = 27;
/** An upper bound for the serif font's average character width, in em. */
const CHARACTER_WIDTH = 0.46;

/** Returns a font size at which `title` fits `width` on one line, for layouts that cannot measure. */
export function calculateTitleSize(title: string, width: number): number {
  return Math.min(MAX_TITLE_SIZE, Math.floor(width / (title.length * CHARACTER_WIDTH)));
}
