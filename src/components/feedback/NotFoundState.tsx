import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../Button';
import { StateMessage } from './StateMessage';
import { ScrollContent } from '../layout/ScrollContent';

export function NotFoundState({ subject }: { subject: string }): ReactNode {
  return (
    <ScrollContent>
      <StateMessage
        icon="help-circle-outline"
        tone="neutral"
        title={`${subject} not found`}
        message="It may have been deleted, or the link may be wrong."
      >
        <Button label="Back to Documents" onPress={() => router.dismissTo('/')} />
      </StateMessage>
    </ScrollContent>
  );
}
