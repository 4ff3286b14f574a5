import { buildRequest } from '@test/pdf/documentBuilder';

import { ESTIMATE, LONG_INVOICE, SEPA_INVOICE, SHORT_INVOICE } from './everydaySamples';
import { LIMITS_INVOICE, SCRIPTS_INVOICE } from './extremeSamples';
import { SIGNATURE, SQUARE_LOGO, WIDE_LOGO } from './sampleImages';

export const SAMPLE_REQUESTS = {
  short: buildRequest(SHORT_INVOICE, { logoDataUri: WIDE_LOGO }),
  long: buildRequest(LONG_INVOICE, { logoDataUri: SQUARE_LOGO }),
  estimate: buildRequest(ESTIMATE, { signatureDataUri: SIGNATURE, showsBranding: false }),
  scripts: buildRequest(SCRIPTS_INVOICE),
  limits: buildRequest(LIMITS_INVOICE, { logoDataUri: WIDE_LOGO, signatureDataUri: SIGNATURE }),
  sepa: buildRequest(SEPA_INVOICE, { logoDataUri: SQUARE_LOGO, showsBranding: false }),
};
