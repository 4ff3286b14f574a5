import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { showSuccessToast } from '@/components/feedback/ToastOverlay';
import { BottomBar } from '@/components/layout/BottomBar';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { DOCUMENT_KIND_NAMES, type DocumentKind } from '@/domain/document';
import { useFormatters } from '@/hooks/useFormatters';

import { useDraftTotals } from './DraftTotalsProvider';
import type { EditorActions } from './editorActions';

function LiveTotal({ kind }: { kind: DocumentKind }): ReactNode {
  const { total, currency } = useDraftTotals();
  const amount = useFormatters().formatAmount(total, currency);
  return (
    <View
      accessible
      aria-label={`${DOCUMENT_KIND_NAMES[kind]} total ${amount}`}
      style={layoutStyles.grow}
    >
      <AppText variant="caption" color="secondaryText">
        Total
      </AppText>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </AppText>
    </View>
  );
}

interface EditorBottomBarProps extends EditorActions {
  documentId: string;
  kind: DocumentKind;
}

export function EditorBottomBar({
  documentId,
  kind,
  saveDraft,
  leaveScreen,
}: EditorBottomBarProps): ReactNode {
  async function saveAndPreview(): Promise<void> {
    Keyboard.dismiss();
    if (await saveDraft()) router.navigate(`/preview/${documentId}`);
  }

  async function saveAndClose(): Promise<void> {
    if (!(await saveDraft())) return;
    showSuccessToast(`${DOCUMENT_KIND_NAMES[kind]} saved`);
    leaveScreen();
  }

  return (
    <BottomBar>
      <Row wraps gap="sm">
        <LiveTotal kind={kind} />
        <Row gap="sm" style={layoutStyles.alignEnd}>
          <Button
            label="Preview"
            variant="tinted"
            failureTitle="Couldn’t save"
            onPress={saveAndPreview}
          />
          <Button label="Save" failureTitle="Couldn’t save" onPress={saveAndClose} />
        </Row>
      </Row>
    </BottomBar>
  );
}
