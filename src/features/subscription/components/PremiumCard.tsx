import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useDialogs } from '@/components/feedback/dialogContext';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import type { PremiumAccess } from '@/domain/entitlement';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/services/ServicesContext';
import { applyTimeout } from '@/services/timeout';
import { useTheme } from '@/theme/ThemeProvider';

import { usePremiumAccess } from '../hooks/usePremiumAccess';
import { STORE_TIMEOUT_MS } from '../hooks/useSubscriptionActions';
import { describeExportsLeft, describeStoreError, PLAN_NAMES } from '../subscriptionText';

function PlanExpiry({ access }: { access: PremiumAccess }): ReactNode {
  const { formatTimestamp } = useFormatters();
  if (!access.isPremium || !access.plan || !access.expiresAt) return null;
  const expiryDate = formatTimestamp(access.expiresAt);
  const expiry = access.isInGracePeriod
    ? `ended ${expiryDate}. Go online to confirm your renewal.`
    : `active until ${expiryDate}`;
  return (
    <AppText variant="small" color="secondaryText">
      {PLAN_NAMES[access.plan]} plan, {expiry}
    </AppText>
  );
}

export function PremiumCard(): ReactNode {
  const { data: access } = usePremiumAccess();
  const { subscription, systemLinks } = useServices();
  const { showMessage } = useDialogs();
  const { colors } = useTheme();
  if (!access) return null;

  function openManagePage(): Promise<void> {
    return applyTimeout(subscription.manageUrl(), STORE_TIMEOUT_MS).then(
      systemLinks.openUrl,
      (error: unknown) =>
        showMessage({
          title: 'Couldn’t open your subscription',
          message: describeStoreError(error),
        }),
    );
  }

  return (
    <Card style={{ backgroundColor: colors.premiumTint, borderColor: colors.premium }}>
      <Row>
        <Icon name="diamond-outline" color="premium" size={32} />
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong">
            {access.isPremium ? 'Premium is active' : 'Free plan'}
          </AppText>
          <PlanExpiry access={access} />
          <AppText variant="small" color="secondaryText">
            {describeExportsLeft(access)}
          </AppText>
        </View>
      </Row>
      {!access.isPremium && (
        <Button label="Get Premium" tone="premium" onPress={() => router.navigate('/premium')} />
      )}
      <Row wraps gap="sm">
        <Button
          label="Restore Purchases"
          variant="outline"
          tone="premium"
          onPress={() => router.navigate('/premium/restore')}
          style={layoutStyles.grow}
        />
        <Button
          label="Manage"
          variant="outline"
          tone="premium"
          onPress={openManagePage}
          style={layoutStyles.grow}
        />
      </Row>
    </Card>
  );
}
