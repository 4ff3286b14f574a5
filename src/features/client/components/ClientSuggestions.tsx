import type { ReactNode } from 'react';

import { Suggestion } from '@/components/form/TypeAheadField';
import type { Client } from '@/domain/client';
import { normalizeSearchText } from '@/domain/searchText';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { suggestClients } from '@/storage/repositories/clientRepository';

interface ClientSuggestionsProps {
  text: string;
  onPick: (client: Client) => void;
  onCreate: () => void;
}

export function ClientSuggestions({ text, onPick, onCreate }: ClientSuggestionsProps): ReactNode {
  const { data: clients = [] } = useStorageQuery(
    ['clientSuggestions', text],
    (database) => suggestClients(database, text),
    {
      keepsPreviousData: true,
    },
  );
  const typedName = normalizeSearchText(text);
  const isNewName =
    typedName !== '' && clients.every((client) => normalizeSearchText(client.name) !== typedName);
  return (
    <>
      {clients.map((client) => (
        <Suggestion
          key={client.id}
          icon="person-outline"
          label={client.name}
          detail={client.email ?? client.address}
          onPress={() => onPick(client)}
        />
      ))}
      {isNewName && (
        <Suggestion
          icon="person-add-outline"
          label={`Add “${text.trim()}” as a new client`}
          onPress={onCreate}
        />
      )}
    </>
  );
}
