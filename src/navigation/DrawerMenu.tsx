import { Image } from 'expo-image';
import { DrawerContentScrollView, type DrawerContentComponentProps } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { Touchable } from '@/components/Touchable';
import { useProfile } from '@/features/business/hooks/useProfile';
import { useOutstandingTotals } from '@/features/payment/hooks/useOutstandingTotals';
import { lightColors } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/theme/tokens';

import { DRAWER_ENTRIES } from './drawerEntries';

function DrawerHeader(): ReactNode {
  const businessName = useProfile().data?.name;
  return (
    <Row accessible style={styles.header}>
      <View style={styles.markTile}>
        <Image
          source={require('../../assets/mark.png')}
          contentFit="contain"
          style={layoutStyles.fill}
        />
      </View>
      <View style={layoutStyles.fill}>
        <AppText variant="title">Billwren</AppText>
        {businessName ? (
          <AppText variant="small" color="secondaryText" numberOfLines={2}>
            {businessName}
          </AppText>
        ) : null}
      </View>
    </Row>
  );
}

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactNode {
  const { colors } = useTheme();
  const { data: currencyTotals = [] } = useOutstandingTotals();
  const overdueCount = currencyTotals.reduce((count, totals) => count + totals.overdueCount, 0);

  function openEntry(routeName: string): void {
    navigation.navigate(routeName);
    navigation.closeDrawer();
  }

  return (
    <DrawerContentScrollView>
      <DrawerHeader />
      {DRAWER_ENTRIES.map(({ routeName, title, icon }) => {
        const isActive = state.routes[state.index]?.name === routeName;
        const badgeLabel =
          routeName === 'payments' && overdueCount > 0 ? `${overdueCount} overdue` : null;
        return (
          <Touchable
            key={routeName}
            aria-label={badgeLabel ? `${title}, ${badgeLabel}` : title}
            aria-selected={isActive}
            onPress={() => openEntry(routeName)}
            style={[styles.entry, isActive && { backgroundColor: colors.primaryTint }]}
          >
            <Row wraps>
              <Icon name={icon} color={isActive ? 'primary' : 'secondaryText'} size={22} />
              <AppText
                variant="bodyStrong"
                color={isActive ? 'primary' : 'text'}
                style={layoutStyles.grow}
              >
                {title}
              </AppText>
              {badgeLabel && <Badge label={badgeLabel} tone="danger" />}
            </Row>
          </Touchable>
        );
      })}
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xxl },
  markTile: {
    width: sizes.control,
    height: sizes.control,
    padding: 6,
    borderRadius: radii.control,
    backgroundColor: lightColors.primary,
  },
  entry: {
    minHeight: 52,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.control,
  },
});
