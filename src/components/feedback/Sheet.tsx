import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useModalSheetAccessibility } from './SheetProvider';
import { layoutStyles } from '../layout/layoutStyles';
import { Row } from '../layout/Row';

interface SheetProps {
  /** `dismiss()` closes the sheet, after which `onDismiss` must unmount it. */
  sheetRef: RefObject<BottomSheetModal | null>;
  title: string;
  /** When false, as with unsaved input, a swipe down does not close the sheet. */
  closesOnSwipe: boolean;
  onRequestClose: () => void;
  onDismiss: () => void;
  children: ReactNode;
}

/** A bottom sheet that opens when it mounts. Mount a new one for each opening. */
export function Sheet({
  sheetRef,
  title,
  closesOnSwipe,
  onRequestClose,
  onDismiss,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    sheetRef.current?.present();
  }, [sheetRef]);
  useAndroidBack(onRequestClose);
  useModalSheetAccessibility();

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={onDismiss}
      enablePanDownToClose={closesOnSwipe}
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      // By default the sheet is one accessibility element, which hides its fields from VoiceOver.
      accessible={false}
      // The default background is a screen reader stop that does nothing.
      backgroundComponent={({ style }) => (
        <View style={[style, styles.background, { backgroundColor: colors.card }]} />
      )}
      handleIndicatorStyle={{ backgroundColor: colors.fieldBorder }}
      backdropComponent={(backdropProps) => (
        <BottomSheetBackdrop
          {...backdropProps}
          appearsOnIndex={0}
          disappearsOnIndex={-1}
          accessible={false}
          // Snapping to index 0 keeps the sheet open, so `onRequestClose` decides.
          pressBehavior={0}
          onPress={onRequestClose}
        />
      )}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          onAccessibilityEscape={onRequestClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Row>
            <AppText role="heading" variant="title" style={layoutStyles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onRequestClose} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
