import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { QueryContent } from '@/components/feedback/QueryContent';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { useToday } from '@/hooks/TodayProvider';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listClientDocuments } from '@/storage/repositories/documentListRepository';

import { DocumentRow } from './DocumentRow';
import { useDocumentMenu } from '../hooks/useDocumentMenu';

export function ClientDocuments({ clientId }: { clientId: string }): ReactNode {
  const today = useToday();
  const showMenu = useDocumentMenu();
  const documentQuery = usePagedQuery(['clientDocuments', clientId, today], (database, page) =>
    listClientDocuments(database, { clientId, today }, page),
  );
  return (
    <Section title="Invoices and estimates">
      <QueryContent query={documentQuery}>
        {(documents) =>
          documents.map((document) => (
            <DocumentRow key={document.id} document={document} onShowMenu={showMenu} />
          ))
        }
      </QueryContent>
      {documentQuery.data?.length === 0 && (
        <Card>
          <AppText color="secondaryText">
            Invoices and estimates for this client will show here.
          </AppText>
        </Card>
      )}
      {documentQuery.hasNextPage && (
        <Button label="Show more" variant="ghost" onPress={() => documentQuery.fetchNextPage()} />
      )}
    </Section>
  );
}
