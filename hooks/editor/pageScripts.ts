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

// CSS cannot select a paragraph by its text, and ProseMirror reverts a class that is added to one.
// A node view owns its element, so it can mark the paragraphs that Entry View shows as a listing.
const MARK_CODE_PARAGRAPHS = `
  function createParagraphView(initialNode) {
    const dom = document.createElement('p');
    function update(node) {
      if (node.type !== initialNode.type) return false;
      const texts = node.children.filter((child) => child.isText);
      const isCode = (text) => text.marks.some((mark) => mark.type.name === 'code');
      dom.toggleAttribute('data-listing', texts.length > 0 && texts.every(isCode));
      return true;
    }
    update(initialNode);
    const ignoreMutation = ({ attributeName }) => attributeName === 'data-listing';
    return { dom, contentDOM: dom, update, ignoreMutation };
  }
  note.editor.view.setProps({ nodeViews: { paragraph: createParagraphView } });`;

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
    ${MARK_CODE_PARAGRAPHS}
    ${CONVERT_PASTED_TABLES}`);
}

export function createInsertionScript(node: InlineNode): string {
  return createScript(`note.editor.chain().focus().insertContent(${JSON.stringify(node)}).run();`);
}
