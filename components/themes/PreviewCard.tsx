import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/photos/Thumbnail';
import { Card } from '@/components/ui/Card';
import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

/** A miniature entry card that shows a palette's surface, text and accent colors. */
export function PreviewCard({ photoId }: { photoId: string | undefined }): ReactNode {
  const styles = useStyles();
  return (
    <Card aria-hidden style={styles.card}>
      <Thumbnail photoId={photoId} size={26} />
      <View style={styles.lines}>
        <View style={[styles.line, styles.textLine]} />
        <View style={[styles.line, styles.accentLine]} />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, borderRadius: 11 },
  lines: { flex: 1, gap: 5, paddingLeft: 6, paddingRight: spacing.xs },
  line: { height: 4, borderRadius: radii.round },
  textLine: { width: '90%', backgroundColor: palette.textPrimary },
  accentLine: { width: '55%', backgroundColor: palette.accent },
}));
