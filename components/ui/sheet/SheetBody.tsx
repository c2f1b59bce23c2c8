import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from '@/constants/theme';

interface SheetBodyProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** Scrolls once the sheet reaches its maximum height. Until then, dragging it moves the sheet. */
export function SheetBody({ style, children }: SheetBodyProps): ReactNode {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > Math.ceil(viewportHeight);

  return (
    <ScrollView
      scrollEnabled={isScrollable}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      contentContainerStyle={[styles.content, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
