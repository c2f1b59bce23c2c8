import type { ReactNode } from 'react';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen>
      <ScreenHeader />
      <NotFoundState />
    </Screen>
  );
}
