import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Dialog } from './Dialog';
import { DialogContext, type ShowDialog } from './dialogContext';
import { layoutStyles } from '../layout/layoutStyles';

/**
 * Shows dialogs one at a time, as an overlay. React Native's `Modal` is a view controller on iOS,
 * where nothing else, such as a picker or the share sheet, can open until it has closed.
 */
export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [dialogQueue, setDialogQueue] = useState<ReactNode[]>([]);

  const showDialog: ShowDialog = (request) =>
    new Promise((resolve) => {
      const dialog: ReactNode = (
        <Dialog
          request={request}
          onClose={(value) => {
            setDialogQueue((queue) => queue.filter((queuedDialog) => queuedDialog !== dialog));
            resolve(value);
          }}
        />
      );
      Keyboard.dismiss();
      setDialogQueue((queue) => [...queue, dialog]);
    });

  return (
    <DialogContext value={showDialog}>
      <View aria-hidden={dialogQueue.length > 0} collapsable={false} style={layoutStyles.fill}>
        {children}
      </View>
      {dialogQueue[0]}
    </DialogContext>
  );
}
