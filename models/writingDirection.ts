export type WritingDirection = 'ltr' | 'rtl';

const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_BLOCKS =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** Returns the direction of the first letter of `text`, as `dir="auto"` does in the editor. */
export function getWritingDirection(text: string): WritingDirection {
  const [firstLetter = ''] = LETTER.exec(text) ?? [];
  return RIGHT_TO_LEFT_BLOCKS.test(firstLetter) ? 'rtl' : 'ltr';
}
