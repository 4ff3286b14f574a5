import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from '../AppText';
import { layoutStyles } from './layoutStyles';
import { Row } from './Row';

interface ValueRowProps {
  label: string;
  value: string;
  isStrong?: boolean;
  color?: AppTextProps['color'];
}

/** A label with its value at the right edge, which a screen reader reads as one element. */
export function ValueRow({ label, value, isStrong, color }: ValueRowProps): ReactNode {
  const variant = isStrong ? 'bodyStrong' : 'body';
  const labelColor = color ?? (isStrong ? 'text' : 'secondaryText');
  return (
    <Row wraps accessible aria-label={`${label} ${value}`} style={styles.row}>
      <AppText variant={variant} color={labelColor} style={layoutStyles.shrink}>
        {label}
      </AppText>
      <AppText variant={variant} color={color} style={[layoutStyles.shrink, layoutStyles.alignEnd]}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 } });
