import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MenuCard, MenuRow } from '@/components/layout/MenuCard';
import { Section } from '@/components/layout/Section';
import type { BusinessProfile } from '@/domain/business';
import { formatCount } from '@/domain/countText';
import { LANGUAGE_NAMES } from '@/domain/language';
import { formatDocumentNumber } from '@/domain/numbering';
import { useFormatters } from '@/hooks/useFormatters';

export function ProfileSections({ profile }: { profile: BusinessProfile }): ReactNode {
  const { formatRate } = useFormatters();
  const paymentSummary =
    profile.paymentInstructions || profile.iban || profile.upiId || profile.paymentLink;
  const taxSummary = profile.chargesTax
    ? `${profile.taxName || 'Default rate'} ${formatRate(profile.defaultTaxRate)}`
    : 'Not charged';
  const defaults = [
    profile.defaultCurrency,
    formatCount(profile.defaultTermsDays, 'day'),
    LANGUAGE_NAMES[profile.defaultLanguage],
  ];
  const nextNumbers = [
    formatDocumentNumber(profile.invoicePrefix, profile.nextInvoiceSeq),
    formatDocumentNumber(profile.estimatePrefix, profile.nextEstimateSeq),
  ];
  return (
    <>
      <Section title="Business">
        <MenuCard>
          <MenuRow
            icon="storefront-outline"
            label="Business profile"
            value={profile.name || 'Add your name and logo'}
            onPress={() => router.navigate('/settings/business')}
          />
          <MenuRow
            icon="card-outline"
            label="Payment details"
            value={paymentSummary || 'Tell clients how to pay you'}
            onPress={() => router.navigate('/settings/payment')}
          />
          <MenuRow
            icon="calculator-outline"
            label="Tax"
            value={taxSummary}
            onPress={() => router.navigate('/settings/tax')}
          />
        </MenuCard>
      </Section>
      <Section title="Invoices and estimates">
        <MenuCard>
          <MenuRow
            icon="options-outline"
            label="Defaults"
            value={defaults.join(' · ')}
            onPress={() => router.navigate('/settings/defaults')}
          />
          <MenuRow
            icon="list-outline"
            label="Numbering"
            value={nextNumbers.join(' · ')}
            onPress={() => router.navigate('/settings/numbering')}
          />
        </MenuCard>
      </Section>
    </>
  );
}
