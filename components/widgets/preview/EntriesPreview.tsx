import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/photos/Thumbnail';
import { ColorDot } from '@/components/ui/ColorDot';
import { spacing } from '@/constants/theme';
import type { WidgetRow } from '@/models/widgetSnapshot';

import { PreviewText } from './PreviewText';

export function EntriesPreview({ rows }: { rows: WidgetRow[] }): ReactNode {
  return (
    <View style={styles.list}>
      {rows.map((row) => (
        <View key={row.url} style={styles.row}>
          <Thumbnail photoId={row.photo?.id} size={38} borderRadius={10} />
          <View style={styles.text}>
            <PreviewText variant="headingSmall">{row.title}</PreviewText>
            <View style={styles.project}>
              {row.storyColor ? <ColorDot color={row.storyColor} size={6} /> : null}
              <PreviewText color="textSecondary">{row.projectName}</PreviewText>
            </View>
          </View>
          <PreviewText
            variant="label"
            color={row.isToday ? 'accent' : 'textSecondary'}
            style={styles.date}
          >
            {row.dateLabel}
          </PreviewText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginVertical: -spacing.xs },
  row: { height: '33.3%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  project: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  date: { letterSpacing: 1 },
});
