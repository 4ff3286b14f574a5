import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { SegmentedTabs } from '@/components/form/SegmentedTabs';
import { Section } from '@/components/layout/Section';
import { useStores } from '@/stores/StoresProvider';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeSection(): ReactNode {
  const { preferenceStore } = useStores();
  const selectedTheme = useStore(preferenceStore, (state) => state.theme);
  return (
    <Section title="Theme">
      <SegmentedTabs
        label="Theme"
        options={THEME_OPTIONS}
        value={selectedTheme}
        onChange={(theme) => preferenceStore.setState({ theme })}
      />
    </Section>
  );
}
