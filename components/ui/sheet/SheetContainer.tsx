import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { useOpenSheetCount } from '@/hooks/useSheetPresentation';

interface SheetContainerProps extends PropsWithChildren {
  isOpenStore: StoreApi<boolean>;
}

/** Blocks touches on a closing sheet. A press would repeat its action, and a drag would reopen it. */
export function SheetContainer({ isOpenStore, children }: SheetContainerProps): ReactNode {
  const isOpen = useStore(isOpenStore);
  const openSheetCount = useOpenSheetCount();
  const [initialSheetCount] = useState(openSheetCount);
  const isBelowAnotherSheet = openSheetCount > initialSheetCount;

  return (
    <View
      collapsable={false}
      aria-hidden={isBelowAnotherSheet}
      style={[StyleSheet.absoluteFill, isOpen ? styles.open : styles.closing]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  open: { pointerEvents: 'box-none' },
  closing: { pointerEvents: 'box-only' },
});
