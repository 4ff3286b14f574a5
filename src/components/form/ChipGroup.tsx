import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import type { ChoiceProps } from './fieldProps';

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.primaryTint, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.card, borderColor: colors.cardBorder };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected ? selectedStyle : unselectedStyle]}>
              <AppText variant="smallStrong" color={isSelected ? 'primary' : 'secondaryText'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  target: { justifyContent: 'center', paddingVertical: 2 },
  chip: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
