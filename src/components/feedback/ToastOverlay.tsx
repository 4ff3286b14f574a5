import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useTheme } from '@/theme/ThemeProvider';
import { floatingShadow, radii, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { layoutStyles } from '../layout/layoutStyles';
import { Row } from '../layout/Row';

const TOAST_DURATION_MS = 2500;
const BOTTOM_BAR_CLEARANCE = 112;

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function SuccessToast({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={[styles.toast, { backgroundColor: colors.text }]}>
      <Icon name="checkmark-circle" color="background" />
      <AppText variant="smallStrong" color="background" style={layoutStyles.shrink}>
        {message}
      </AppText>
    </Row>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => (text1 ? <SuccessToast message={text1} /> : null),
};

export function ToastOverlay(): ReactNode {
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_BAR_CLEARANCE;
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={bottomOffset}
      swipeable={false}
      visibilityTime={TOAST_DURATION_MS}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    pointerEvents: 'none',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    boxShadow: floatingShadow,
  },
});
