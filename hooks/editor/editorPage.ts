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

/** The messages that the app's page scripts add to tentap's. */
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
