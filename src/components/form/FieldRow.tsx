import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { layoutStyles } from '../layout/layoutStyles';

/** Puts fields side by side, or one below the other where a narrow screen or large text needs it. */
export function FieldRow({
  minimumFieldWidth = 110,
  children,
}: PropsWithChildren<{ minimumFieldWidth?: number }>): ReactNode {
  const flexBasis = minimumFieldWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[layoutStyles.grow, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
