import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';

const routeContext = require.context('./app');

// StartupGate hides the splash screen.
preventAutoHideAsync().catch(console.warn);

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
