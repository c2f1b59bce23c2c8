import type { NoteMark } from './richText';

const OPENABLE_SCHEME = /^(https?|mailto):/i;

/** Returns the URL of the link in `marks`, or null unless its scheme is http, https or mailto. */
export function findOpenableUrl(marks: readonly NoteMark[]): string | null {
  const url = marks.find((mark) => mark.type === 'link')?.attrs.href?.trim();
  if (!url || !OPENABLE_SCHEME.test(url)) return null;
  // Android matches schemes case-sensitively.
  return url.replace(OPENABLE_SCHEME, (scheme) => scheme.toLowerCase());
}
