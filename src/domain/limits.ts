/** Inclusive upper bounds on user input. Lengths count UTF-16 code units. */
export const LIMITS = {
  lineCount: 500,
  nameLength: 200,
  emailLength: 200,
  addressLength: 500,
  descriptionLength: 2000,
  notesLength: 5000,
  /** Payment instructions. */
  instructionsLength: 1000,
  /** A payment's note, the tax exemption sentence and the payment link. */
  sentenceLength: 500,
  /** A phone number, tax ID, UPI ID or client reference. */
  identifierLength: 60,
  /** A unit, the tax name and the tax ID label. */
  labelLength: 30,
  documentNumberLength: 40,
  numberPrefixLength: 30,
  numberSequence: 999_999_999,
  /** In minor units. */
  amount: 10 ** 14 - 1,
  /** Of a quantity, unit price or rate. */
  fractionDigits: 6,
  /** Of a quantity or unit price: the most that a double, and so `Intl`, displays exactly. */
  significantDigits: 15,
  termsDays: 3650,
  imageByteCount: 25_000_000,
  imageSidePixels: 600,
  csvByteCount: 10_000_000,
  csvRowCount: 20_000,
  backupByteCount: 500_000_000,
} as const;
