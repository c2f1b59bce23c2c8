import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/hooks/theme/createStyleHook';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
}

export function IconTile({ icon, size = 36 }: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name={icon} size={size / 2} color="accent" />
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.accentMuted },
}));
