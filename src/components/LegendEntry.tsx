import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme/tokens';

import { AppText } from './AppText';
import { Row } from './layout/Row';

/** Names one colour of a chart. */
export function LegendEntry({ label, color }: { label: string; color: string }): ReactNode {
  return (
    <Row gap="sm">
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="small" color="secondaryText">
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
