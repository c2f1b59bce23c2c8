import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { radii } from '@/constants/theme';

import { OverflowBadge } from './OverflowBadge';

/** By the count of visible photos. A ratio, unlike a height, also suits a tablet's wide column. */
const ASPECT_RATIOS = [2.3, 2.7, 2.25];
const MAX_VISIBLE_COUNT = ASPECT_RATIOS.length;
const GAP = 3;

export function PhotoGrid({ photoIds }: { photoIds: string[] }): ReactNode {
  const visibleIds = photoIds.slice(0, MAX_VISIBLE_COUNT);
  const [firstId, secondId, thirdId] = visibleIds;
  if (!firstId) return null;

  return (
    <View style={[styles.grid, { aspectRatio: ASPECT_RATIOS[visibleIds.length - 1] }]}>
      <PhotoImage photoId={firstId} style={thirdId ? styles.widePhoto : styles.photo} />
      {secondId ? (
        <View style={styles.column}>
          <PhotoImage photoId={secondId} style={styles.photo} />
          {thirdId ? <PhotoImage photoId={thirdId} style={styles.photo} /> : null}
        </View>
      ) : null}
      <OverflowBadge count={photoIds.length - MAX_VISIBLE_COUNT} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: '100%',
    flexDirection: 'row',
    gap: GAP,
    overflow: 'hidden',
    borderRadius: radii.container,
  },
  column: { flex: 1, gap: GAP },
  photo: { flex: 1 },
  widePhoto: { flex: 2 },
});
