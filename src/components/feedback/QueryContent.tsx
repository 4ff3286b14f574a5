import type { ReactNode } from 'react';

import { Button } from '../Button';
import { LoadingState } from './LoadingState';
import { NotFoundState } from './NotFoundState';
import { StateMessage } from './StateMessage';

interface QueryContentProps<Data> {
  query: { data: Data | null | undefined; isError: boolean; refetch: () => Promise<unknown> };
  /** Names the record in the not-found state, which shows when the data is null. */
  subject?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or not-found state of `query`, or else its data. */
export function QueryContent<Data>({
  query,
  subject = 'Record',
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data === null) return <NotFoundState subject={subject} />;
  // Data comes before an error, so that a failed refetch never unmounts a form.
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingState />;
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="danger"
      title="Couldn’t load this"
      message="Your records haven’t been changed. Please try again."
    >
      <Button label="Retry" onPress={() => query.refetch()} />
    </StateMessage>
  );
}
