import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/hooks/theme/createStyleHook';

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook(({ palette }) => ({
  divider: { height: 1, backgroundColor: palette.border },
}));
