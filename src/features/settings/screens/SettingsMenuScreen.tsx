import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { QueryContent } from '@/components/feedback/QueryContent';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { MenuCard, MenuRow } from '@/components/layout/MenuCard';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { useLastBackupText } from '@/features/backup/hooks/useLastBackupText';
import { useProfile } from '@/features/business/hooks/useProfile';
import { CsvExportRow } from '@/features/csv/components/CsvExportRow';
import { exportClientsCsv, exportItemsCsv } from '@/features/csv/exportCsv';
import { PremiumCard } from '@/features/subscription/components/PremiumCard';
import { useServices } from '@/services/ServicesContext';

import { ProfileSections } from '../components/ProfileSections';
import { ThemeSection } from '../components/ThemeSection';

export function SettingsMenuScreen(): ReactNode {
  const { appVersion } = useServices();
  const profileQuery = useProfile();
  const lastBackupText = useLastBackupText();
  return (
    <ScrollContent>
      <PremiumCard />
      <QueryContent query={profileQuery}>
        {(profile) => <ProfileSections profile={profile} />}
      </QueryContent>
      <Section title="Your data">
        <MenuCard>
          <MenuRow
            icon="shield-checkmark-outline"
            label="Backup and restore"
            value={lastBackupText}
            onPress={() => router.navigate('/settings/backup')}
          />
          <MenuRow
            icon="download-outline"
            label="Import clients"
            onPress={() => router.navigate('/import/clients')}
          />
          <MenuRow
            icon="download-outline"
            label="Import items"
            onPress={() => router.navigate('/import/items')}
          />
          <CsvExportRow label="Export clients" fileName="clients.csv" buildCsv={exportClientsCsv} />
          <CsvExportRow label="Export items" fileName="items.csv" buildCsv={exportItemsCsv} />
        </MenuCard>
      </Section>
      <ThemeSection />
      <AppText variant="small" color="mutedText" style={layoutStyles.centerText}>
        Billwren {appVersion}
        {'\n'}Your records stay on this phone and in its backups.
      </AppText>
    </ScrollContent>
  );
}
