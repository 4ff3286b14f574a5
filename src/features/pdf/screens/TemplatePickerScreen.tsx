import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { QueryContent } from '@/components/feedback/QueryContent';
import { BottomBar } from '@/components/layout/BottomBar';
import { Row } from '@/components/layout/Row';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TEMPLATE_IDS, type TemplateId } from '@/domain/document';
import { usePremiumAccess } from '@/features/subscription/hooks/usePremiumAccess';
import { canUseTemplate } from '@/features/subscription/premiumGates';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useStores } from '@/stores/StoresProvider';

import { TemplateOption } from '../components/TemplateOption';
import { useTemplateSample } from '../hooks/useTemplateSample';

export function TemplatePickerScreen(): ReactNode {
  const { draftTemplateStore, preferenceStore } = useStores();
  const { templateId: selectedId } = useStore(draftTemplateStore);
  const { data: access } = usePremiumAccess();
  const closeScreen = useCloseScreen();
  const sampleQuery = useTemplateSample();
  /** The locked template that opened the Paywall. */
  const requestedIdRef = useRef<TemplateId | null>(null);

  function isLocked(templateId: TemplateId): boolean {
    return access !== undefined && !canUseTemplate(access, templateId);
  }

  function selectTemplate(templateId: TemplateId): void {
    if (isLocked(templateId)) {
      requestedIdRef.current = templateId;
      router.navigate('/premium');
      return;
    }
    requestedIdRef.current = null;
    draftTemplateStore.setState({ templateId });
    preferenceStore.setState({ lastTemplateId: templateId });
  }

  const applyRequestedTemplate = useEffectEvent(() => {
    const requestedId = requestedIdRef.current;
    if (requestedId !== null && !isLocked(requestedId)) selectTemplate(requestedId);
  });
  useEffect(() => applyRequestedTemplate(), [access]);

  return (
    <QueryContent query={sampleQuery}>
      {(sample) => (
        <>
          <ScrollContent>
            <Row wraps gap="sm" role="radiogroup" aria-label="Template">
              {TEMPLATE_IDS.map((templateId) => (
                <TemplateOption
                  key={templateId}
                  templateId={templateId}
                  sample={sample}
                  isSelected={templateId === selectedId}
                  isLocked={isLocked(templateId)}
                  onPress={() => selectTemplate(templateId)}
                />
              ))}
            </Row>
          </ScrollContent>
          <BottomBar>
            <Button label="Done" onPress={closeScreen} />
          </BottomBar>
        </>
      )}
    </QueryContent>
  );
}
