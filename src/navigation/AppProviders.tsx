import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { DialogProvider } from '@/components/feedback/DialogProvider';
import { SheetProvider } from '@/components/feedback/SheetProvider';
import { ToastOverlay } from '@/components/feedback/ToastOverlay';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { createQueryClient } from '@/hooks/queryClient';
import { TodayProvider } from '@/hooks/TodayProvider';
import { StoresProvider, useStores } from '@/stores/StoresProvider';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { StartupGate } from './StartupGate';

function PreferredThemeProvider({ children }: PropsWithChildren): ReactNode {
  const preference = useStore(useStores().preferenceStore, (state) => state.theme);
  return <ThemeProvider preference={preference}>{children}</ThemeProvider>;
}

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StoresProvider>
            <PreferredThemeProvider>
              <DialogProvider>
                <StartupGate>
                  <TodayProvider>
                    <SheetProvider>{children}</SheetProvider>
                  </TodayProvider>
                </StartupGate>
              </DialogProvider>
              <ToastOverlay />
            </PreferredThemeProvider>
          </StoresProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
