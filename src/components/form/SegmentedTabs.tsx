import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import type { ChoiceProps } from './fieldProps';

export function SegmentedTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.tabs, { backgroundColor: colors.neutralTint }]}
    >
      {options.map((option) => (
        <Touchable
          key={option.value}
          // iOS has no trait for a tab, so VoiceOver would read it as plain text.
          role={Platform.OS === 'ios' ? 'button' : 'tab'}
          aria-label={option.label}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tab, option.value === value && { backgroundColor: colors.primary }]}
        >
          <AppText
            variant="smallStrong"
            color={option.value === value ? 'inverseText' : 'secondaryText'}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: radii.control + 2 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
});
