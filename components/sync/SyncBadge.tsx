import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/theme/useTheme';

import type { SyncBadgeKind } from './getSyncAppearance';

/** Decorative: the adjacent text gives the state. */
export function SyncBadge({ kind }: { kind: SyncBadgeKind }): ReactNode {
  const { palette } = useTheme();
  if (kind === 'progress') return <ActivityIndicator aria-hidden color={palette.accent} />;
  if (kind === 'success') return <Icon name="checkmark-circle" size={22} color="success" />;
  return <Icon name="alert-circle" size={22} color="danger" />;
}
