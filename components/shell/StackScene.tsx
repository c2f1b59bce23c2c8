import type { PropsWithChildren, ReactNode } from 'react';

import { VisibilityScope } from '@/components/ui/VisibilityScope';
import { useScreenDepth } from '@/hooks/theme/useScreenDepth';

/** The screen under the focused one counts as visible, because the back gesture reveals it. */
export function StackScene({ children }: PropsWithChildren): ReactNode {
  return <VisibilityScope isVisible={useScreenDepth() <= 1}>{children}</VisibilityScope>;
}
