import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

/** Fills the frame of a photo whose file is not on this device. */
export function PhotoPlaceholder(): ReactNode {
  return (
    <View style={styles.placeholder}>
      <Icon name="image-outline" color="textTertiary" />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
