import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { QueryContent } from '@/components/feedback/QueryContent';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { BusinessDetailsFields } from '@/features/business/components/BusinessDetailsFields';
import { PaymentInstructionsCard } from '@/features/business/components/PaymentInstructionsCard';
import { ProfileForm } from '@/features/business/components/ProfileForm';
import { createBusinessDetailsSchema } from '@/features/business/validation/profileSchemas';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { saveDocument } from '@/storage/repositories/documentRepository';
import { useTheme } from '@/theme/ThemeProvider';

import { DocumentHtmlView } from '../components/DocumentHtmlView';
import { ExportBar } from '../components/ExportBar';
import { usePreview } from '../hooks/usePreview';
import type { Preview } from '../loadPreview';

export function PreviewScreen({ documentId }: { documentId: string }): ReactNode {
  const previewQuery = usePreview(documentId);
  return (
    <QueryContent query={previewQuery} subject="Document">
      {(preview) =>
        preview.document.businessSnapshot.name === '' ? (
          <BusinessSetup preview={preview} />
        ) : (
          <Pages preview={preview} />
        )
      }
    </QueryContent>
  );
}

/** Saving the document again gives its nameless business snapshot the new profile. */
function BusinessSetup({ preview }: { preview: Preview }): ReactNode {
  const saveRecord = useStorageMutation(saveDocument);
  return (
    <ProfileForm
      subject="Business profile"
      createSchema={createBusinessDetailsSchema}
      afterSave={() => saveRecord(preview.document)}
    >
      {(control) => (
        <>
          <Notice message="First, tell your client who this is from. You only need to do this once." />
          <BusinessDetailsFields control={control} />
          <PaymentInstructionsCard control={control} />
        </>
      )}
    </ProfileForm>
  );
}

function Pages({ preview }: { preview: Preview }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <View style={[layoutStyles.fill, { backgroundColor: colors.neutralTint }]}>
        <DocumentHtmlView html={preview.html} label="PDF preview" isInteractive />
      </View>
      <ExportBar preview={preview} />
    </>
  );
}
