import { useQueryClient } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useRef } from 'react';

import { showSuccessToast } from '@/components/feedback/ToastOverlay';
import { useShareSheetWait } from '@/components/feedback/useShareSheetWait';
import { createPdfFileName } from '@/domain/fileName';
import { canExport } from '@/features/subscription/premiumGates';
import type { FileExportMethod } from '@/services/fileExporter';
import { useServices, useStorage } from '@/services/ServicesContext';
import { incrementExportCount } from '@/storage/repositories/entitlementRepository';
import { RecordNotFoundError } from '@/storage/rows';

import { loadPreview } from '../loadPreview';

/** Returns the function that prints the document and shares or saves it, within the export limit. */
export function usePdfExport(documentId: string): (method: FileExportMethod) => Promise<void> {
  const services = useServices();
  const storage = useStorage();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const waitForShareSheet = useShareSheetWait();
  // Each button ignores a second tap on itself. This also covers one tap on each of the two.
  const isExportingRef = useRef(false);

  async function deliverPdf(method: FileExportMethod, uri: string): Promise<void> {
    const outcome = await services.fileExporter[method]({ uri, mimeType: 'application/pdf' });
    if (outcome === 'cancelled') return;
    await incrementExportCount(storage);
    if (outcome === 'completed')
      showSuccessToast(method === 'saveFile' ? 'PDF saved' : 'PDF shared');
    await queryClient.invalidateQueries();
  }

  async function exportPdf(method: FileExportMethod): Promise<void> {
    // Read again: premium may have ended since the screen rendered.
    const preview = await loadPreview(storage, services, documentId);
    if (!preview) throw new RecordNotFoundError('documents', documentId);
    if (!canExport(preview.access)) return router.navigate('/premium');

    const { html, paperSize, document } = preview;
    const fileName = createPdfFileName(document.number);
    const uri = await services.printer.printToFile({ html, paperSize, fileName });
    // The user may have left during a long print, and be looking at another client's document.
    if (navigation.isFocused()) await waitForShareSheet(deliverPdf(method, uri));
  }

  return async (method) => {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    await exportPdf(method).finally(() => {
      isExportingRef.current = false;
    });
  };
}
