import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

/** A virtualized sheet body. Its height is fixed, so the sheet stays still when `data` changes. */
export function SheetList<Item>(listProps: FlashListProps<Item>): ReactNode {
  return (
    <View style={styles.viewport}>
      <FlashList
        // Gesture Handler's scroll view takes the drag before the sheet's own pan gesture does.
        renderScrollComponent={ScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { height: 680, flexShrink: 1 } });
