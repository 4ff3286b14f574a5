import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { layoutStyles } from '../layout/layoutStyles';
import { Touchable } from '../Touchable';
import type { FieldProps } from './fieldProps';

/** The whole row is the control, since the native switch alone is too small a target. */
export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={layoutStyles.fill}>
        <AppText>{label}</AppText>
        {hint ? (
          <AppText variant="small" color="mutedText">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.fieldBorder, true: colors.primary }}
          ios_backgroundColor={colors.fieldBorder}
          thumbColor={colors.paper}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  indicator: { pointerEvents: 'none' },
});
