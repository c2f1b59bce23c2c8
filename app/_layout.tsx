import type { ReactNode } from 'react';

import { DraftRecovery } from '@/components/editor/DraftRecovery';
import { AppProviders } from '@/components/shell/AppProviders';
import { BackgroundTasks } from '@/components/shell/BackgroundTasks';
import { RootStack } from '@/components/shell/RootStack';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** Puts Projects under any screen that a deep link opens, so that Back leads home. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
      <DraftRecovery />
      <BackgroundTasks />
    </AppProviders>
  );
}
