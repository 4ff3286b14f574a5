import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useDialogs } from '@/components/feedback/dialogContext';
import { Notice } from '@/components/feedback/Notice';
import { TypeAheadField } from '@/components/form/TypeAheadField';
import { IconButton } from '@/components/IconButton';
import { Card } from '@/components/layout/Card';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { ValueRow } from '@/components/layout/ValueRow';
import type { Item } from '@/domain/item';
import { LIMITS } from '@/domain/limits';
import { ItemSuggestions } from '@/features/item/components/ItemSuggestions';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/services/ServicesContext';

import { LineNumberFields } from './LineNumberFields';
import { SaveAsItemButton } from './SaveAsItemButton';
import { isBlankLine, toItemFields } from '../../documentDraft';
import type { DocumentForm } from '../../hooks/useDocumentForm';
import { useDraftLine } from '../../hooks/useDraftLine';

interface LineEditorProps {
  form: DocumentForm;
  index: number;
  lineCount: number;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
  onCollapse: () => void;
}

export function LineEditor({
  form,
  index,
  lineCount,
  onMove,
  onRemove,
  onCollapse,
}: LineEditorProps): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const { formatAmount } = useFormatters();
  const { requestConfirmation } = useDialogs();
  const [pickedItem, setPickedItem] = useState<Item | null>(null);
  const draftLine = useDraftLine(form, index);
  if (!draftLine) return null;

  const { line, numbers, pricing } = draftLine;
  const needsPrice =
    pickedItem && pickedItem.currency !== pricing.currency && line.unitPrice === '';

  function pickItem(item: Item): void {
    form.setValue(`lines.${index}`, { ...line, ...toItemFields(item, pricing, decimalSeparator) });
    setPickedItem(item);
  }

  async function confirmRemoval(): Promise<void> {
    const title = `Remove line ${index + 1}?`;
    if (
      isBlankLine(line) ||
      (await requestConfirmation({ title, confirmLabel: 'Remove', tone: 'danger' }))
    )
      onRemove();
  }

  return (
    <Card>
      <Row gap="xs">
        <AppText role="heading" variant="bodyStrong" style={layoutStyles.fill}>
          Line {index + 1}
        </AppText>
        {lineCount > 1 && (
          <>
            <IconButton
              icon="arrow-up"
              label="Move line up"
              isDisabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label="Move line down"
              isDisabled={index === lineCount - 1}
              onPress={() => onMove(index + 1)}
            />
          </>
        )}
        <IconButton
          icon="trash-outline"
          color="danger"
          label="Remove line"
          onPress={confirmRemoval}
        />
      </Row>
      <TypeAheadField
        control={form.control}
        name={`lines.${index}.description`}
        label="Description"
        content="paragraph"
        autoFocus={index > 0 && isBlankLine(line)}
        placeholder="Pick an item or describe the work"
        lengthLimit={LIMITS.descriptionLength}
        renderSuggestions={(text) => <ItemSuggestions text={text} onPick={pickItem} />}
      />
      {needsPrice && (
        <Notice
          tone="warning"
          message={`This item is priced in ${pickedItem.currency}. Enter its price in ${pricing.currency}.`}
        />
      )}
      <LineNumberFields form={form} index={index} pricing={pricing} />
      <ValueRow
        isStrong
        label="Amount"
        value={numbers ? formatAmount(numbers.totals.amount, pricing.currency) : '–'}
      />
      <Row wraps gap="sm">
        <SaveAsItemButton
          draftLine={draftLine}
          onSave={(itemId) => form.setValue(`lines.${index}.itemId`, itemId)}
        />
        <Button label="Done" variant="tinted" onPress={onCollapse} style={layoutStyles.grow} />
      </Row>
    </Card>
  );
}
