import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { LockBadge } from '@/components/ui/LockBadge';
import { radii } from '@/constants/theme';
import { useSummaryControl } from '@/hooks/summaries/useSummaryControl';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import type { ProjectOverview } from '@/models/project';

import { SummarySheet } from './SummarySheet';

/** The summary control of the collapsed project header. */
export function SummaryIconButton({ project }: { project: ProjectOverview }): ReactNode {
  const styles = useStyles();
  const { isLocked, accessibilityLabel, openSheet, sheetProps } = useSummaryControl();
  return (
    <View>
      <IconButton icon="sparkles" color="accent" label={accessibilityLabel} onPress={openSheet} />
      {isLocked && (
        <View style={styles.lock}>
          <LockBadge />
        </View>
      )}
      <SummarySheet target={{ projectId: project.id }} title={project.name} {...sheetProps} />
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  lock: {
    position: 'absolute',
    right: -2,
    bottom: 0,
    borderRadius: radii.round,
    backgroundColor: palette.surfaceRaised,
    transform: [{ scale: 0.85 }],
    pointerEvents: 'none',
  },
}));
