import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { spacing } from '@/theme/tokens';

const BENEFITS = [
  {
    icon: 'infinite-outline',
    title: 'Unlimited PDF exports',
    detail: 'Send every invoice and estimate.',
  },
  {
    icon: 'color-palette-outline',
    title: 'All 8 templates',
    detail: 'Pick the look that suits your trade.',
  },
  { icon: 'ribbon-outline', title: 'No Billwren footer', detail: 'Only your name on the page.' },
  { icon: 'copy-outline', title: 'Duplicate invoices', detail: 'Bill repeat work in seconds.' },
] as const;

export function PremiumBenefits(): ReactNode {
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="amount">
        Bill without limits
      </AppText>
      {BENEFITS.map(({ icon, title, detail }) => (
        <Row key={title} accessible>
          <IconTile name={icon} tone="premium" size={44} />
          <View style={layoutStyles.fill}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="small" color="secondaryText">
              {detail}
            </AppText>
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.lg } });
