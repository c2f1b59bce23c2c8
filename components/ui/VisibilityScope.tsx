import type { PropsWithChildren, ReactNode } from 'react';

import { useIsVisible, VisibilityContext } from '@/hooks/useIsVisible';

/** Sets `useIsVisible` for its children. Nothing inside a hidden scope is visible. */
export function VisibilityScope({
  isVisible,
  children,
}: PropsWithChildren<{ isVisible: boolean }>): ReactNode {
  const isParentVisible = useIsVisible();
  return <VisibilityContext value={isParentVisible && isVisible}>{children}</VisibilityContext>;
}
