import type { TemplateId } from '@/domain/document';
import type { Entitlement, PremiumAccess } from '@/domain/entitlement';
import { getEntitlement } from '@/storage/repositories/entitlementRepository';
import type { StorageContext } from '@/storage/storageContext';

export const FREE_EXPORT_COUNT = 3;
const FREE_TEMPLATE_IDS: TemplateId[] = [1, 2];
const FALLBACK_TEMPLATE_ID = 1;
const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

/** Premium holds until `expiresAt`, or until 3 days after `lastCheckedAt` if that is later. */
export function getPremiumAccess(entitlement: Entitlement, currentTime: Date): PremiumAccess {
  const { premium, plan, expiresAt, lastCheckedAt, exportsUsed } = entitlement;
  const nowMs = currentTime.getTime();
  const isBeforeExpiry = expiresAt !== null && nowMs < Date.parse(expiresAt);
  const isRecentlyChecked =
    lastCheckedAt !== null && nowMs < Date.parse(lastCheckedAt) + GRACE_PERIOD_MS;
  const isPremium = premium && (isBeforeExpiry || isRecentlyChecked);
  return {
    isPremium,
    isInGracePeriod: isPremium && !isBeforeExpiry,
    plan,
    expiresAt,
    freeExportsLeft: Math.max(0, FREE_EXPORT_COUNT - exportsUsed),
  };
}

/** Reads the stored entitlement. A gated action calls this, since query data can be outdated. */
export async function readPremiumAccess({
  database,
  clock,
}: StorageContext): Promise<PremiumAccess> {
  return getPremiumAccess(await getEntitlement(database), clock.getCurrentTime());
}

export function canExport(access: PremiumAccess): boolean {
  return access.isPremium || access.freeExportsLeft > 0;
}

export function canDuplicate(access: PremiumAccess): boolean {
  return access.isPremium;
}

export function canUseTemplate(access: PremiumAccess, templateId: TemplateId): boolean {
  return access.isPremium || FREE_TEMPLATE_IDS.includes(templateId);
}

export function resolveTemplateId(access: PremiumAccess, templateId: TemplateId): TemplateId {
  return canUseTemplate(access, templateId) ? templateId : FALLBACK_TEMPLATE_ID;
}

export function requiresBranding(access: PremiumAccess): boolean {
  return !access.isPremium;
}
