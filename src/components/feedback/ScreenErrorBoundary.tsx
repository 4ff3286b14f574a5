import { router } from 'expo-router';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '../Button';
import { StateMessage } from './StateMessage';
import { ScrollContent } from '../layout/ScrollContent';

/** Confines a render failure to one screen, so the screens below it keep their state. */
export class ScreenErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScrollContent>
        <StateMessage
          icon="alert-circle-outline"
          tone="danger"
          title="This screen ran into a problem"
          message="Your saved records and any unsaved invoice or estimate are still on this phone."
        >
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
          <Button label="Back to Documents" variant="ghost" onPress={() => router.dismissTo('/')} />
        </StateMessage>
      </ScrollContent>
    );
  }
}
