/** A subquery: every document with `paid` and `balance`. */
export const DOCUMENTS_WITH_BALANCE = `(
  SELECT *, total - paid AS balance FROM (
    SELECT *, (SELECT coalesce(sum(amount), 0) FROM payments WHERE invoiceId = documents.id) AS paid
    FROM documents
  )
)`;

/** A subquery: every document with `paid`, `balance` and its `status` on the date `:today`. */
export const DOCUMENTS_WITH_STATUS = `(
  SELECT *, CASE
    WHEN kind = 'estimate' THEN CASE
      WHEN EXISTS (SELECT 1 FROM documents WHERE sourceEstimateId = document.id) THEN 'converted'
      WHEN :today > validUntil THEN 'expired'
      ELSE 'open'
    END
    WHEN balance <= 0 THEN 'paid'
    WHEN :today > dueDate THEN 'overdue'
    WHEN paid > 0 THEN 'partPaid'
    ELSE 'unpaid'
  END AS status
  FROM ${DOCUMENTS_WITH_BALANCE} AS document
)`;

/** The columns of a `DocumentSummary` in `DOCUMENTS_WITH_STATUS`. */
export const SUMMARY_COLUMNS =
  'id, kind, number, clientName, issueDate, dueDate, currency, total, paid, balance, status';
