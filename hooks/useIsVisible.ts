import { createContext, use } from 'react';

export const VisibilityContext = createContext(true);

/** False inside a mounted screen or tab that the user cannot see. */
export function useIsVisible(): boolean {
  return use(VisibilityContext);
}
