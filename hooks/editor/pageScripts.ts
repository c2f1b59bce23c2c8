import type { InlineNode } from '@/models/richText';

// These scripts run in the editor's page, where `note` is the editable element. They use its
// Tiptap instance, `note.editor`, only for what tentap's messages cannot do.

const REPORT_HEIGHT = `
  new ResizeObserver(() => {
    const message = { type: 'content-height', payload: note.offsetHeight };
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
  }).observe(note);`;

const MARK_OVERFLOW = `
  new IntersectionObserver(
    (entries) => document.body.classList.toggle('has-text-below', entries.pop().isIntersecting),
    // Observes the area under the scroll container.
    { root: note.parentElement, rootMargin: '-102% 0px 100% 0px' },
  ).observe(note);`;

const REVEAL_CARET_ON_RESIZE = `
  window.addEventListener('resize', () => {
    if (note.editor.isFocused) note.editor.commands.scrollIntoView();
  });`;

// The schema has no table, and ProseMirror would join the cells of a pasted one without a space.
const CONVERT_PASTED_TABLES = `
  note.editor.view.setProps({
    transformPastedHTML: (html) => {
      const page = new DOMParser().parseFromString(html, 'text/html');
      for (const row of page.querySelectorAll('tr')) {
        const line = page.createElement('div');
        line.append(...[...row.cells].flatMap((cell) => [' | ', ...cell.childNodes]).slice(1));
        row.closest('table').before(line);
      }
      return page.body.innerHTML;
    },
  });`;

function createScript(statements: string): string {
  return `(() => { const note = document.querySelector('.ProseMirror'); ${statements} })(); true;`;
}

export function createSetupScript(accessibilityLabel: string): string {
  return createScript(`
    note.setAttribute('aria-label', ${JSON.stringify(accessibilityLabel)});
    note.setAttribute('aria-multiline', 'true');
    ${REPORT_HEIGHT}
    ${MARK_OVERFLOW}
    ${REVEAL_CARET_ON_RESIZE}
    ${CONVERT_PASTED_TABLES}`);
}

export function createInsertionScript(node: InlineNode): string {
  return createScript(`note.editor.chain().focus().insertContent(${JSON.stringify(node)}).run();`);
}
