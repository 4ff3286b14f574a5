const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}._-]+|\.{2,}/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
const DEFAULT_BASE_NAME = 'document';

/** Returns a name that is valid on the phone and on the recipient's computer. */
export function createPdfFileName(documentNumber: string): string {
  const baseName = documentNumber
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, '-')
    .replace(/-{2,}/g, '-')
    .replace(/^[.-]+|[.-]+$/g, '');
  if (WINDOWS_DEVICE_NAME.test(baseName)) return `${DEFAULT_BASE_NAME}-${baseName}.pdf`;
  return `${baseName || DEFAULT_BASE_NAME}.pdf`;
}
