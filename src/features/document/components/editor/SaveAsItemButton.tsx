import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useDialogs } from '@/components/feedback/dialogContext';
import { showSuccessToast } from '@/components/feedback/ToastOverlay';
import { describeLengthLimit } from '@/components/form/textSchemas';
import { splitLineDescription, type Item } from '@/domain/item';
import { LIMITS } from '@/domain/limits';
import { normalizeSearchText } from '@/domain/searchText';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { useStorage } from '@/services/ServicesContext';
import { saveItem, suggestItems } from '@/storage/repositories/itemRepository';

import type { DraftLine } from '../../hooks/useDraftLine';
import { lineTextSchema } from '../../validation/documentSchema';

interface SaveAsItemButtonProps {
  draftLine: DraftLine;
  onSave: (itemId: string) => void;
}

/** Shows once a typed line is complete. */
export function SaveAsItemButton({
  draftLine: { line, numbers, pricing },
  onSave,
}: SaveAsItemButtonProps): ReactNode {
  const { database, generateId } = useStorage();
  const { showMessage, requestConfirmation } = useDialogs();
  const saveRecord = useStorageMutation(saveItem);
  const lineText = lineTextSchema.safeParse(line).data;
  if (line.itemId !== null || !lineText || !numbers) return null;

  const item: Omit<Item, 'id'> = {
    ...splitLineDescription(lineText.description),
    unit: lineText.unit,
    unitPrice: numbers.unitPrice,
    priceIncludesTax: pricing.chargesTax && pricing.pricesIncludeTax,
    taxRate: numbers.taxRate,
    currency: pricing.currency,
  };

  async function saveAsItem(): Promise<void> {
    if (item.name.length > LIMITS.nameLength) {
      const message = `The first line of the description becomes the item’s name. ${describeLengthLimit(LIMITS.nameLength)}`;
      return showMessage({ title: 'This name is too long', message });
    }
    const [bestMatch] = await suggestItems(database, item.name);
    if (bestMatch && normalizeSearchText(bestMatch.name) === normalizeSearchText(item.name)) {
      const title = `You already have an item called ${bestMatch.name}`;
      if (!(await requestConfirmation({ title, confirmLabel: 'Add another' }))) return;
    }
    const id = generateId();
    await saveRecord({ ...item, id });
    onSave(id);
    showSuccessToast('Saved to your items');
  }

  return (
    <Button
      label="Save as item"
      icon="bookmark-outline"
      variant="ghost"
      failureTitle="Couldn’t save"
      onPress={saveAsItem}
    />
  );
}
