import type { PremiumAccess, SubscriptionPlan } from '@/domain/entitlement';
import { PurchasesUnavailableError, type PlanOffer } from '@/services/subscriptionService';
import { TimeoutError } from '@/services/timeout';

import { FREE_EXPORT_COUNT } from './premiumGates';

export const PLAN_NAMES: Record<SubscriptionPlan, string> = { weekly: 'Weekly', annual: 'Annual' };

export function describeTerms({ plan, formattedPrice, trialDayCount }: PlanOffer): string {
  const price = `${formattedPrice} a ${plan === 'weekly' ? 'week' : 'year'}`;
  return trialDayCount > 0 ? `${trialDayCount}-day free trial, then ${price}` : price;
}

export function describeExportsLeft({ isPremium, freeExportsLeft }: PremiumAccess): string {
  if (isPremium) return 'Unlimited exports';
  if (freeExportsLeft === 0) return 'No free exports left';
  return `${freeExportsLeft} of ${FREE_EXPORT_COUNT} free exports left`;
}

export function describeStoreError(error: unknown): string {
  if (error instanceof PurchasesUnavailableError) {
    return 'Purchases are unavailable in this version of Billwren.';
  }
  if (error instanceof TimeoutError) {
    return 'The store took too long to answer. Check your connection and try again.';
  }
  return 'Couldn’t reach the store. Check your connection and try again.';
}
