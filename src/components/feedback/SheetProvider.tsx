import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRequiredContext } from '@/services/ServicesContext';

import { layoutStyles } from '../layout/layoutStyles';

const SheetContext = createContext<((hasOpenSheet: boolean) => void) | null>(null);

export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [hasOpenSheet, setHasOpenSheet] = useState(false);
  return (
    <SheetContext value={setHasOpenSheet}>
      <BottomSheetModalProvider>
        <View aria-hidden={hasOpenSheet} collapsable={false} style={layoutStyles.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetContext>
  );
}

/** While the calling sheet is mounted, hides the screen behind it from screen readers. */
export function useModalSheetAccessibility(): void {
  const setHasOpenSheet = useRequiredContext(SheetContext, 'SheetContext');
  useEffect(() => {
    setHasOpenSheet(true);
    return () => setHasOpenSheet(false);
  }, [setHasOpenSheet]);
}
