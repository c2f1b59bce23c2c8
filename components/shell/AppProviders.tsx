import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeProvider } from '@/components/themes/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { i18n } from '@/locales/i18n';

import { FormatterProvider } from './FormatterProvider';
import { QueryProvider } from './QueryProvider';
import { StartupGate } from './StartupGate';

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <QueryProvider>
            <ThemeProvider>
              <FormatterProvider>
                <StartupGate>
                  <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                  <ToastHost />
                </StartupGate>
              </FormatterProvider>
            </ThemeProvider>
          </QueryProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
