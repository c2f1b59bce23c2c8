import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ThemeProvider } from '@/components/themes/ThemeProvider';
import { i18n } from '@/locales/i18n';

import { FatalErrorScreen } from './FatalErrorScreen';

/** Replaces the root layout, and therefore its providers, after a rendering error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>
        <FatalErrorScreen kind="crash" onRetry={retry} />
      </ThemeProvider>
    </I18nextProvider>
  );
}
