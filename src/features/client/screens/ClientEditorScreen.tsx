import type { ReactNode } from 'react';

import { QueryContent } from '@/components/feedback/QueryContent';

import { ClientForm } from '../components/ClientForm';
import { useClient } from '../hooks/useClient';

interface ClientEditorScreenProps {
  clientId: string;
  documentList: ReactNode;
}

export function ClientEditorScreen({ clientId, documentList }: ClientEditorScreenProps): ReactNode {
  const clientQuery = useClient(clientId);
  return (
    <QueryContent query={clientQuery} subject="Client">
      {(client) => (
        <ClientForm key={client.id} client={client}>
          {documentList}
        </ClientForm>
      )}
    </QueryContent>
  );
}

export function NewClientScreen(): ReactNode {
  return <ClientForm />;
}
