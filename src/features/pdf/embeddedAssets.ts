import type { BusinessSnapshot } from '@/domain/business';
import type { Services } from '@/services/services';

import type { DocumentHtmlRequest } from './html/buildDocumentHtml';

type EmbeddedAssets = Pick<DocumentHtmlRequest, 'logoDataUri' | 'signatureDataUri' | 'fonts'>;

export async function loadEmbeddedAssets(
  { imageStore, printer }: Services,
  { logoPath, signaturePath }: BusinessSnapshot,
): Promise<EmbeddedAssets> {
  return {
    logoDataUri: logoPath && (await imageStore.readDataUri(logoPath)),
    signatureDataUri: signaturePath && (await imageStore.readDataUri(signaturePath)),
    fonts: await printer.loadFonts(),
  };
}
