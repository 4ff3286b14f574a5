import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { InitialsAvatar } from '@/components/InitialsAvatar';
import { CatalogCard } from '@/components/layout/CatalogCard';
import { CatalogList } from '@/components/layout/CatalogList';
import { searchClients } from '@/storage/repositories/clientRepository';

export function ClientListScreen(): ReactNode {
  return (
    <CatalogList
      noun="client"
      icon="people-outline"
      emptyMessage="Save their details once, then pick them on any invoice or estimate."
      searchRows={searchClients}
      renderRow={({ id, name, email, address }) => (
        <CatalogCard
          graphic={<InitialsAvatar name={name} />}
          name={name}
          detail={email ?? address}
          onPress={() => router.navigate(`/clients/${id}`)}
        />
      )}
      onAdd={() => router.navigate('/clients/new')}
      onImport={() => router.navigate('/import/clients')}
    />
  );
}
