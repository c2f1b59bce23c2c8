import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

/** An error screen that needs neither the navigator nor the database. */
export function FatalErrorScreen(props: ComponentProps<typeof ErrorState>): ReactNode {
  return (
    <View style={useStyles().screen}>
      <ErrorState {...props} />
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  screen: { flex: 1, paddingTop: 64, backgroundColor: palette.background },
}));
