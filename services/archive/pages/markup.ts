import { escape } from 'es-toolkit';

/** HTML in which every interpolated string has been escaped. */
export interface Markup {
  html: string;
}

type Content = Markup | Markup[] | string | number | null | false;

function serializeContent(content: Content): string {
  if (content === null || content === false) return '';
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return typeof content === 'object' ? content.html : escape(String(content));
}

/** A template tag that escapes strings, so that users' text stays text, in attributes too. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeContent(contents[index] ?? ''));
  return { html: parts.join('') };
}
