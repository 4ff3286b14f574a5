import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { LoadingState } from '@/components/feedback/LoadingState';
import { BottomBar } from '@/components/layout/BottomBar';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import type { SubscriptionPlan } from '@/domain/entitlement';

import { describeTerms } from '../subscriptionText';
import { PlanCard } from './PlanCard';
import { PremiumBenefits } from './PremiumBenefits';
import { StoreErrorNotice } from './StoreErrorNotice';
import { usePlanOffers } from '../hooks/usePlanOffers';

interface PlanChooserProps {
  plan: SubscriptionPlan;
  onPlanChange: (plan: SubscriptionPlan) => void;
  onContinue: () => Promise<void>;
}

export function PlanChooser({ plan, onPlanChange, onContinue }: PlanChooserProps): ReactNode {
  const { data: offers, error, isPending, refetch } = usePlanOffers();
  const selectedOffer = offers?.find((offer) => offer.plan === plan);
  return (
    <>
      <ScrollContent>
        <PremiumBenefits />
        {isPending && <LoadingState />}
        {error && <StoreErrorNotice error={error} onRetry={() => refetch()} />}
        {offers && (
          <Section title="Choose a plan">
            {offers.map((offer) => (
              <PlanCard
                key={offer.plan}
                offer={offer}
                isSelected={offer === selectedOffer}
                onPress={() => onPlanChange(offer.plan)}
              />
            ))}
            <AppText variant="small" color="mutedText">
              Renews until you cancel. Your records stay yours to view, edit and back up, with or
              without Premium.
            </AppText>
          </Section>
        )}
      </ScrollContent>
      <BottomBar>
        {selectedOffer && (
          <>
            <AppText variant="small" color="secondaryText" style={layoutStyles.centerText}>
              {describeTerms(selectedOffer)}
            </AppText>
            <Button
              label={selectedOffer.trialDayCount > 0 ? 'Start free trial' : 'Subscribe'}
              tone="premium"
              onPress={onContinue}
            />
          </>
        )}
        <Button
          label="Restore Purchases"
          variant="ghost"
          tone="premium"
          onPress={() => router.navigate('/premium/restore')}
        />
      </BottomBar>
    </>
  );
}
