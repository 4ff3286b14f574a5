import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { LoadingState } from '@/components/feedback/LoadingState';
import { openStorage } from '@/features/backup/openStorage';
import { StartupFailureScreen } from '@/features/backup/screens/StartupFailureScreen';
import { OpenStorageContext, useServices } from '@/services/ServicesContext';
import { fontAssets } from '@/theme/fonts';

/** Renders `children` once the fonts are loaded and the database is open. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const {
    data: storage,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['storage'],
    queryFn: () => openStorage(services),
    // No invalidation may open the database a second time.
    staleTime: 'static',
  });
  // Without its fonts the app still works, in the system font.
  const isStarting = isPending || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isStarting) hideSplashScreen();
  }, [isStarting]);

  if (isStarting) return <LoadingState />;
  if (!storage) return <StartupFailureScreen error={error} onRetry={() => refetch()} />;
  return <OpenStorageContext value={storage}>{children}</OpenStorageContext>;
}
