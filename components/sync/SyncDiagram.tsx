import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import type { SyncStatus } from '@/models/sync';

import { getSyncAppearance } from './getSyncAppearance';
import { SyncBadge } from './SyncBadge';

const DOT_COUNT = 6;
const BADGE_SIZE = 28;

function Connection({ isConnected }: { isConnected: boolean }): ReactNode {
  const styles = useStyles();
  if (isConnected) return <View style={[styles.connection, styles.line]} />;
  return (
    <View style={styles.connection}>
      {range(DOT_COUNT).map((index) => (
        <View key={index} style={styles.dot} />
      ))}
    </View>
  );
}

/** Decorative: a phone and a tablet, with the cloud between them. */
export function SyncDiagram({ status }: { status: SyncStatus }): ReactNode {
  const styles = useStyles();
  const { icon, isConnected, badge } = getSyncAppearance(status);
  const deviceColor = isConnected ? 'textPrimary' : 'textTertiary';

  return (
    <View aria-hidden style={styles.diagram}>
      <Icon name="phone-portrait-outline" size={32} color={deviceColor} />
      <Connection isConnected={isConnected} />
      <View>
        <IconTile icon={icon} size={68} />
        {badge && (
          <View style={styles.badge}>
            <SyncBadge kind={badge} />
          </View>
        )}
      </View>
      <Connection isConnected={isConnected} />
      <Icon name="tablet-landscape-outline" size={32} color={deviceColor} />
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  diagram: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  connection: { width: 44, flexDirection: 'row', justifyContent: 'space-between' },
  line: { height: 2, borderRadius: radii.round, backgroundColor: palette.accent },
  dot: { width: 3, height: 3, borderRadius: radii.round, backgroundColor: palette.textTertiary },
  badge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.sm,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.surfaceRaised,
  },
}));
