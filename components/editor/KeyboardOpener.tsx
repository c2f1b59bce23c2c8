import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

/**
 * Android shows no keyboard when a script focuses a WebView. Focusing this invisible input shows
 * it, and it stays open when the focus moves on to the page.
 */
export function KeyboardOpener({ ref }: { ref: Ref<TextInput> }): ReactNode {
  if (Platform.OS !== 'android') return null;
  return <TextInput ref={ref} importantForAccessibility="no" caretHidden style={styles.input} />;
}

const styles = StyleSheet.create({
  input: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
