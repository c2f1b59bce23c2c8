import {
  BoldBridge,
  BulletListBridge,
  CodeBridge,
  CoreBridge,
  editorHtml,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  OrderedListBridge,
  PlaceholderBridge,
} from '@10play/tentap-editor';

import type { InlineNode } from '@/models/richText';

/** The messages that the scripts in this file add to tentap's. */
export type PageMessage = { type: 'page-loading' } | { type: 'content-height'; payload: number };

const LIST_OPTIONS = { HTMLAttributes: { dir: 'auto' } };

/** These define the editor's schema, which must equal `noteDocumentSchema`. Paste drops the rest. */
export const BRIDGE_EXTENSIONS = [
  CoreBridge,
  BoldBridge,
  ItalicBridge,
  HeadingBridge,
  BulletListBridge.configureExtension(LIST_OPTIONS),
  OrderedListBridge.configureExtension(LIST_OPTIONS),
  CodeBridge.configureCSS(''),
  // Text typed after a link is not part of it.
  LinkBridge.extendExtension({ inclusive: false }),
  HistoryBridge,
  PlaceholderBridge.configureCSS(''),
  HardBreakBridge,
];

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

// The page reads the extension names as it loads, and Android can inject tentap's copy too late.
export const PAGE_HTML = editorHtml.replace(
  '<title>',
  `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
  <meta http-equiv="x-dns-prefetch-control" content="off" />
  <script>
    window.whiteListBridgeExtensions = ${JSON.stringify(BRIDGE_EXTENSIONS.map(({ name }) => name))};
    window.ReactNativeWebView?.postMessage('{"type":"page-loading"}');
  </script>
  <title>`,
);

/** Labels the note, reports its height, and keeps the caret visible when the view shrinks. */
export function createSetupScript(label: string): string {
  return `(() => {
    const CARET_MARGIN = 16;
    const note = document.querySelector('.ProseMirror');
    note.setAttribute('aria-label', ${JSON.stringify(label)});
    note.setAttribute('aria-multiline', 'true');

    new ResizeObserver(() => {
      const message = { type: 'content-height', payload: note.offsetHeight };
      window.ReactNativeWebView.postMessage(JSON.stringify(message));
    }).observe(note);

    window.addEventListener('resize', () => {
      const { focusNode, focusOffset } = getSelection();
      if (document.activeElement !== note || !focusNode) return;
      const range = new Range();
      range.setStart(focusNode, focusOffset);
      const caret = focusNode instanceof Element ? focusNode : range;
      const overflow = caret.getBoundingClientRect().bottom + CARET_MARGIN - innerHeight;
      if (overflow > 0) note.parentElement.scrollTop += overflow;
    });
  })(); true;`;
}

/** tentap has no message that inserts content, so this calls the page's Tiptap instance. */
export function createInsertionScript(node: InlineNode): string {
  return `document.querySelector('.ProseMirror').editor
    .chain().focus().insertContent(${JSON.stringify(node)}).run(); true;`;
}
