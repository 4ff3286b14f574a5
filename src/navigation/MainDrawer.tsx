import { router } from 'expo-router';
import { Drawer } from 'expo-router/drawer';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { DRAWER_ENTRIES } from './drawerEntries';
import { DrawerMenu } from './DrawerMenu';
import { HEADER_OPTIONS } from './navigationTheme';
import { renderScreenBoundary } from './RootStack';

function renderReportButton(): ReactNode {
  return (
    <Button
      label="Report"
      icon="bar-chart-outline"
      variant="ghost"
      onPress={() => router.navigate('/report')}
    />
  );
}

export function MainDrawer(): ReactNode {
  const { colors } = useTheme();
  return (
    <Drawer
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenLayout={renderScreenBoundary}
      screenOptions={({ navigation }) => ({
        ...HEADER_OPTIONS,
        drawerType: 'front',
        drawerStyle: { width: 280, backgroundColor: colors.card },
        overlayColor: colors.scrim,
        headerLeftContainerStyle: { paddingLeft: spacing.xs },
        headerLeft: () => (
          <IconButton
            icon="menu"
            color="text"
            label="Open menu"
            onPress={() => navigation.openDrawer()}
          />
        ),
      })}
    >
      {DRAWER_ENTRIES.map(({ routeName, title }) => (
        <Drawer.Screen
          key={routeName}
          name={routeName}
          options={{
            title,
            headerRight: routeName === 'payments' ? renderReportButton : undefined,
          }}
        />
      ))}
    </Drawer>
  );
}
