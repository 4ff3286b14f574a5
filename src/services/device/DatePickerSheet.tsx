import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View, type TextStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/ThemeProvider';
import { radii, sizes, spacing, typography } from '@/theme/tokens';

// Beyond this text scale, the title and both buttons no longer fit a 320-point row.
const MAX_FONT_SIZE_MULTIPLIER = 1.4;

interface HeaderButtonProps {
  label: string;
  textStyle: TextStyle;
  onPress: () => void;
}

function HeaderButton({ label, textStyle, onPress }: HeaderButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Text
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
        style={[textStyle, { color: colors.primary }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface DatePickerSheetProps {
  title: string;
  onCancel: () => void;
  onDone: () => void;
  children: ReactNode;
}

export function DatePickerSheet({
  title,
  onCancel,
  onDone,
  children,
}: DatePickerSheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable accessible={false} onPress={onCancel} style={styles.backdrop} />
        <View
          onAccessibilityEscape={onCancel}
          style={[
            styles.sheet,
            { backgroundColor: colors.card, paddingBottom: insets.bottom + spacing.sm },
          ]}
        >
          <View style={[styles.header, { borderBottomColor: colors.divider }]}>
            <HeaderButton label="Cancel" textStyle={typography.body} onPress={onCancel} />
            <Text
              role="heading"
              maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
              style={[styles.title, { color: colors.text }]}
            >
              {title}
            </Text>
            <HeaderButton label="Done" textStyle={typography.bodyStrong} onPress={onDone} />
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  backdrop: { flex: 1 },
  sheet: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  header: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  title: { ...typography.bodyStrong, flex: 1, textAlign: 'center' },
  button: { minHeight: sizes.control, justifyContent: 'center', paddingHorizontal: spacing.lg },
  pressedButton: { opacity: 0.6 },
});
