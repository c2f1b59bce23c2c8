import type { EditorBridge } from '@10play/tentap-editor';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type { EditorViewProps } from '@/hooks/platformComponents/editorViewProps';

/** Returns the page that phones load, with the globals that their WebView would inject. */
function createPageHtml(editor: EditorBridge): string | undefined {
  const configs = editor.bridgeExtensions?.map(({ name, config, extendConfig }) => [
    name,
    { optionsConfig: config, extendConfig },
  ]);
  const globals = JSON.stringify({
    bridgeExtensionConfigMap: JSON.stringify(Object.fromEntries(configs ?? [])),
    initialContent: editor.initialContent,
    editable: editor.editable,
    disableColorHighlight: editor.disableColorHighlight,
    contentInjected: true,
  });
  const script = `<script>
    Object.assign(window, ${globals.replaceAll('<', '\\u003c')});
    window.ReactNativeWebView = { postMessage: (json) => parent.postMessage(json, '*') };
  </script>`;
  return editor.customSource?.replace('<head>', () => `<head>${script}`);
}

export function BrowserEditorView({ editor, onMessage }: EditorViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html] = useState(() => createPageHtml(editor));

  useImperativeHandle<unknown, unknown>(
    editor.webviewRef,
    () => ({
      postMessage: (json: string) => frameRef.current?.contentWindow?.postMessage(json, '*'),
      requestFocus: () => frameRef.current?.focus(),
      injectJavaScript: (source: string) => {
        const page = frameRef.current?.contentDocument;
        page?.head.append(Object.assign(page.createElement('script'), { text: source }));
      },
    }),
    [],
  );

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (source !== frameRef.current?.contentWindow) return;
    onMessage(data);
    const message = JSON.parse(data);
    editor.bridgeExtensions?.forEach((bridge) => bridge.onEditorMessage?.(message, editor));
  });

  useEffect(() => {
    // On a phone, pressing a native control leaves the focus in the WebView.
    function retainFocus(event: MouseEvent): void {
      const activeElement = frameRef.current?.contentDocument?.activeElement;
      if (activeElement?.matches('[contenteditable]:focus')) event.preventDefault();
    }
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    window.addEventListener('message', (event) => handleMessage(event), options);
    window.addEventListener('mousedown', retainFocus, options);
    return () => controller.abort();
  }, []);

  return (
    <iframe
      ref={frameRef}
      title="Note editor"
      srcDoc={html}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
