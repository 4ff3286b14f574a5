import { Stack, ThemeProvider as RouterThemeProvider } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ScreenErrorBoundary } from '@/components/feedback/ScreenErrorBoundary';
import { IconButton } from '@/components/IconButton';
import { useSubscriptionCheck } from '@/features/subscription/hooks/useSubscriptionCheck';
import { useCloseScreen } from '@/hooks/useCloseScreen';

import { HEADER_OPTIONS, useRouterTheme } from './navigationTheme';

const TITLES_BY_ROUTE = {
  'documents/new': '',
  'documents/[id]': '',
  'preview/[id]': 'Preview',
  templates: 'Template',
  'clients/new': 'New client',
  'clients/[id]': 'Client',
  'items/new': 'New item',
  'items/[id]': 'Item',
  report: 'Report',
  'import/clients': 'Import clients',
  'import/items': 'Import items',
  'settings/business': 'Business profile',
  'settings/payment': 'Payment details',
  'settings/tax': 'Tax',
  'settings/defaults': 'Defaults',
  'settings/numbering': 'Numbering',
  'settings/backup': 'Backup and restore',
  'premium/restore': 'Restore Purchases',
  '[...unmatched]': '',
};

export function renderScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

function CloseButton(): ReactNode {
  const closeScreen = useCloseScreen();
  return <IconButton icon="close" label="Close" onPress={closeScreen} />;
}

/** No screen is a native modal: on iOS that would cover dialogs, toasts and bottom sheets. */
export function RootStack(): ReactNode {
  const routerTheme = useRouterTheme();
  useSubscriptionCheck();
  return (
    <RouterThemeProvider value={routerTheme}>
      <Stack
        screenLayout={renderScreenBoundary}
        screenOptions={{
          ...HEADER_OPTIONS,
          headerBackButtonDisplayMode: 'minimal',
          // The iOS back menu can close several screens, past their unsaved-changes guards.
          headerBackButtonMenuEnabled: false,
        }}
      >
        <Stack.Screen name="(drawer)" options={{ title: 'Billwren', headerShown: false }} />
        {Object.entries(TITLES_BY_ROUTE).map(([name, title]) => (
          <Stack.Screen key={name} name={name} options={{ title }} />
        ))}
        <Stack.Screen
          name="premium/index"
          options={{
            title: 'Billwren Premium',
            animation: 'slide_from_bottom',
            headerBackVisible: false,
            headerLeft: () => null,
            headerRight: () => <CloseButton />,
          }}
        />
      </Stack>
    </RouterThemeProvider>
  );
}
