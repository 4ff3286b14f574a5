import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/feedback/Notice';
import { InitialsAvatar } from '@/components/InitialsAvatar';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import type { Client } from '@/domain/client';

import { toClientFields } from '../../documentDraft';
import { setDraftFields, type DocumentForm } from '../../hooks/useDocumentForm';

interface ClientSummaryProps {
  form: DocumentForm;
  currentClient: Client | null;
}

/** Shows the draft's client fields, and offers to update them when `currentClient` differs. */
export function ClientSummary({ form, currentClient }: ClientSummaryProps): ReactNode {
  const [clientId, clientName, clientEmail, clientAddress, clientTaxId] = useWatch({
    control: form.control,
    name: ['clientId', 'clientName', 'clientEmail', 'clientAddress', 'clientTaxId'],
  });
  const details = [clientAddress, clientEmail, clientTaxId].filter(Boolean).join('\n');
  const currentFields = toClientFields(currentClient);
  const isOutdated =
    currentClient?.id === clientId &&
    !shallow(currentFields, { clientName, clientEmail, clientAddress, clientTaxId });

  return (
    <>
      <Row accessible>
        <InitialsAvatar name={clientName} />
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong">{clientName}</AppText>
          {details ? (
            <AppText variant="small" color="secondaryText">
              {details}
            </AppText>
          ) : null}
        </View>
      </Row>
      {isOutdated && (
        <Notice
          message="This client’s saved details are different now."
          actions={[
            { label: 'Use current details', onPress: () => setDraftFields(form, currentFields) },
          ]}
        />
      )}
    </>
  );
}
