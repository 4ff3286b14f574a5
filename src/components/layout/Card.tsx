import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

import { Touchable, type TouchableProps } from '../Touchable';

function useCardStyle(): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  return [styles.card, { backgroundColor: colors.card, borderColor: colors.cardBorder }];
}

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const cardStyle = useCardStyle();
  return <View {...viewProps} style={[cardStyle, style]} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactNode {
  const cardStyle = useCardStyle();
  return <Touchable {...touchableProps} style={[cardStyle, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radii.card },
});
