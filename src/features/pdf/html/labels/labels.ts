/** The fixed words of a document in one language. */
export interface Labels {
  invoice: string;
  /** Equal to `invoice` in a language that has no such title. */
  taxInvoice: string;
  estimate: string;
  sender: string;
  invoiceRecipient: string;
  estimateRecipient: string;
  issueDate: string;
  dueDate: string;
  validUntil: string;
  supplyDate: string;
  clientReference: string;
  description: string;
  quantity: string;
  unitPrice: string;
  discount: string;
  amount: string;
  tax: string;
  taxId: string;
  subtotal: string;
  /** Replaces `subtotal` when prices include tax. */
  netAmount: string;
  total: string;
  deposit: string;
  amountDue: string;
  amountPaid: string;
  balanceDue: string;
  overpayment: string;
  paid: string;
  paymentDetails: string;
  accountHolder: string;
  scanToPay: string;
  notes: string;
  signature: string;
  formatTaxBase: (tax: string, taxableAmount: string) => string;
  formatTaxIncluded: (taxName: string) => string;
  formatCurrencyNote: (currency: string) => string;
  formatPageNumber: (pageNumber: number, pageCount: number) => string;
}
