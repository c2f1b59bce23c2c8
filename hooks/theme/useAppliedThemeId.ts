import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { ThemeId } from '@/models/theme';

/** A dark device emits no event when the dark override ends. */
const APPEARANCE_EVENT_TIMEOUT_MS = 200;

/**
 * Sets the native appearance for `themeId` and returns the theme to display. The dark override of an
 * animated theme also changes `useColorScheme` and ends asynchronously, so the previous theme stays
 * until the device has reported its own appearance. Otherwise Classic flashes dark on a light device.
 */
export function useAppliedThemeId(themeId: ThemeId): ThemeId {
  const { nativeAppearance } = useServices();
  const isReportedLight = useColorScheme() === 'light';
  const isClassic = themeId === 'classic';
  const [appliedThemeId, setAppliedThemeId] = useState(themeId);
  const isPending = appliedThemeId !== themeId;
  if (isPending && (!isClassic || isReportedLight)) setAppliedThemeId(themeId);

  useEffect(() => {
    nativeAppearance.setColorScheme(isClassic ? 'unspecified' : 'dark');
  }, [isClassic, nativeAppearance]);

  useEffect(() => {
    if (!isPending) return undefined;
    const timeout = setTimeout(() => setAppliedThemeId(themeId), APPEARANCE_EVENT_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isPending, themeId]);

  return appliedThemeId;
}
