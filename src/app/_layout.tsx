import type { ReactNode } from 'react';

import { AppProviders } from '@/navigation/AppProviders';
import { RootStack } from '@/navigation/RootStack';

/** Puts the drawer below any screen that a link opens, so that there is always a way back. */
export const unstable_settings = { anchor: '(drawer)' };

export default function AppLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
