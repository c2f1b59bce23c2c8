import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, View, type ViewStyle } from 'react-native';

import { Thumbnail } from '@/components/photos/Thumbnail';
import { spacing } from '@/constants/theme';
import { getEntryLabel } from '@/locales/getEntryLabel';
import type { EntryListItem } from '@/models/entry';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { UserText } from './UserText';

interface EntryRowProps {
  entry: EntryListItem;
  /** The last line, such as "Wiring · Nov 7". */
  caption: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function EntryRow({ entry, caption, onPress, style }: EntryRowProps): ReactNode {
  const [firstStory] = entry.stories;
  const label = getEntryLabel(entry);
  return (
    <AppPressable aria-label={`${label}, ${caption}`} onPress={onPress} style={[styles.row, style]}>
      <Thumbnail photoId={entry.photoIds[0]} size={56} />
      <View style={styles.text}>
        <UserText
          variant={entry.title ? 'headingSmall' : 'bodySmall'}
          numberOfLines={entry.title ? 1 : 2}
        >
          {label}
        </UserText>
        {entry.title && entry.preview ? (
          <UserText variant="bodySmall" color="textSecondary" numberOfLines={1}>
            {entry.preview}
          </UserText>
        ) : null}
        <View style={styles.captionRow}>
          {firstStory && <ColorDot color={firstStory.color} size={6} />}
          <AppText variant="caption" color="textTertiary" numberOfLines={1} style={styles.text}>
            {caption}
          </AppText>
        </View>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 74,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 9,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
});
