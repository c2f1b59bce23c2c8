import { createContext, use } from 'react';

interface SheetControls {
  requestClose: () => void;
}

export const SheetContext = createContext<SheetControls | null>(null);

export function useSheetControls(): SheetControls {
  const controls = use(SheetContext);
  if (!controls) throw new Error('useSheetControls requires an enclosing Sheet');
  return controls;
}
