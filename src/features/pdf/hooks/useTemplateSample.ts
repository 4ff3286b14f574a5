import type { UseQueryResult } from '@tanstack/react-query';

import { useToday } from '@/hooks/TodayProvider';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { useServices } from '@/services/ServicesContext';
import { getProfile } from '@/storage/repositories/profileRepository';

import { loadEmbeddedAssets } from '../embeddedAssets';
import type { DocumentHtmlRequest } from '../html/buildDocumentHtml';
import { createSampleDocument } from '../sampleDocument';

/** Loads the invoice that the thumbnails show, with the user's own name and logo. */
export function useTemplateSample(): UseQueryResult<Omit<DocumentHtmlRequest, 'templateId'>> {
  const services = useServices();
  const today = useToday();
  return useStorageQuery(['templateSample', today], async (database) => {
    const profile = await getProfile(database);
    const document = createSampleDocument(profile, today);
    const assets = await loadEmbeddedAssets(services, document.businessSnapshot);
    return { ...assets, document, paperSize: profile.paperSize, showsBranding: false };
  });
}
