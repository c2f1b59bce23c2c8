import { RichText } from '@10play/tentap-editor';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { EditorViewProps } from '@/hooks/platformComponents/editorViewProps';

// The WebView opens a URL outside this list in the browser, without calling the request handler.
const ALL_ORIGINS = ['*'];

export function NativeEditorView({
  editor,
  isScrollable,
  onMessage,
  onTerminate,
}: EditorViewProps): ReactNode {
  return (
    <RichText
      editor={editor}
      exclusivelyUseCustomOnMessage={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      nestedScrollEnabled={isScrollable}
      overScrollMode="never"
      // The style sheet applies the font scale, which Android would otherwise apply again.
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { flex: 1, backgroundColor: 'transparent' } });
