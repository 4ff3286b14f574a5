import type { BillingDocument, TemplateId } from '@/domain/document';
import type { PremiumAccess } from '@/domain/entitlement';
import type { PaperSize } from '@/domain/paperSize';
import {
  readPremiumAccess,
  requiresBranding,
  resolveTemplateId,
} from '@/features/subscription/premiumGates';
import type { Services } from '@/services/services';
import { getDocument } from '@/storage/repositories/documentRepository';
import { getProfile } from '@/storage/repositories/profileRepository';
import type { StorageContext } from '@/storage/storageContext';

import { loadEmbeddedAssets } from './embeddedAssets';
import { buildDocumentHtml } from './html/buildDocumentHtml';

export interface Preview {
  document: BillingDocument;
  access: PremiumAccess;
  /** The template in `html`, which differs from the document's once premium has ended. */
  templateId: TemplateId;
  paperSize: PaperSize;
  html: string;
}

export async function loadPreview(
  storage: StorageContext,
  services: Services,
  documentId: string,
): Promise<Preview | null> {
  const document = await getDocument(storage.database, documentId);
  if (!document) return null;

  const { paperSize } = await getProfile(storage.database);
  const access = await readPremiumAccess(storage);
  const templateId = resolveTemplateId(access, document.templateId);
  const html = buildDocumentHtml({
    document,
    templateId,
    paperSize,
    showsBranding: requiresBranding(access),
    ...(await loadEmbeddedAssets(services, document.businessSnapshot)),
  });
  return { document, access, templateId, paperSize, html };
}
