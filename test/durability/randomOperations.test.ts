import * as fc from 'fast-check';

import { addCalendarDays } from '@/domain/calendarDate';
import { calculateDocumentTotals } from '@/domain/totals';
import { convertEstimate, duplicateDocument } from '@/storage/repositories/documentCopyRepository';
import {
  deleteDocument,
  getDocument,
  saveDocument,
} from '@/storage/repositories/documentRepository';
import { sumOutstandingBalances } from '@/storage/repositories/outstandingRepository';
import { updateProfile } from '@/storage/repositories/profileRepository';
import { buildLine, insertInvoice, insertPayment } from '@test/builders';
import { createTestStorage } from '@test/services/testStorage';

const TODAY = '2027-03-01';

function toLines(prices) {
  return prices.map((price) => buildLine({ unitPrice: String(price), taxRate: '20' }));
}

function sumPricesWithTax(prices) {
  return prices.reduce((total, price) => total + price * 120, 0);
}

/** Each operation changes the database, and changes the in-memory `model` by its own arithmetic. */
const OPERATIONS = {
  async create(storage, model, { kind, currency, prices, ageInDays }) {
    const issueDate = addCalendarDays(TODAY, -ageInDays);
    const { id } = await insertInvoice(storage, {
      kind,
      currency,
      issueDate,
      lines: toLines(prices),
    });
    model.push({
      id,
      kind,
      currency,
      total: sumPricesWithTax(prices),
      paid: 0,
      isPastDue: ageInDays > 30,
    });
  },
  async edit(storage, _model, { prices }, target) {
    await saveDocument(storage, {
      ...(await getDocument(storage.database, target.id)),
      lines: toLines(prices),
    });
    target.total = sumPricesWithTax(prices);
  },
  async pay(storage, _model, { amount }, target) {
    if (target.kind !== 'invoice') return;
    await insertPayment(storage, { invoiceId: target.id, amount });
    target.paid += amount;
  },
  async convert(storage, model, _step, target) {
    if (target.kind !== 'estimate') return;
    const id = await convertEstimate(storage, target.id);
    if (model.some((entry) => entry.estimateId === target.id)) return;
    model.push({ ...target, id, kind: 'invoice', isPastDue: false, estimateId: target.id });
  },
  async duplicate(storage, model, _step, target) {
    const id = await duplicateDocument(storage, target.id);
    model.push({ ...target, id, paid: 0, isPastDue: false, estimateId: null });
  },
  async delete(storage, model, _step, target) {
    await deleteDocument(storage, target.id);
    model.splice(model.indexOf(target), 1);
  },
  async resetSequences(storage) {
    await updateProfile(storage, { nextInvoiceSeq: 1, nextEstimateSeq: 1 });
  },
};

const randomStep = fc.record({
  operation: fc.constantFrom('create', 'pay', ...Object.keys(OPERATIONS)),
  targetIndex: fc.nat(),
  kind: fc.constantFrom('invoice', 'estimate'),
  currency: fc.constantFrom('USD', 'EUR'),
  prices: fc.array(fc.nat(500), { minLength: 1, maxLength: 4 }),
  ageInDays: fc.nat(60),
  amount: fc.integer({ min: 1, max: 60000 }),
});

function sumModelBalances(model) {
  const totals = {};
  for (const { kind, currency, total, paid, isPastDue } of model) {
    if (kind !== 'invoice' || paid >= total) continue;
    totals[currency] ??= { outstanding: 0, overdue: 0 };
    totals[currency].outstanding += total - paid;
    if (isPastDue) totals[currency].overdue += total - paid;
  }
  return totals;
}

async function expectInvariants({ database }, model) {
  const numberRows = await database.getRows('SELECT DISTINCT kind, lower(number) FROM documents');
  expect(numberRows).toHaveLength(model.length);

  for (const { id, total } of model) {
    const document = await getDocument(database, id);
    expect([document.total, calculateDocumentTotals(document).total]).toEqual([total, total]);
  }

  expect(await database.getRows('PRAGMA foreign_key_check')).toEqual([]);

  const balances = await sumOutstandingBalances(database, TODAY);
  const entries = balances.map(({ currency, outstanding, overdue }) => [
    currency,
    { outstanding, overdue },
  ]);
  expect(Object.fromEntries(entries)).toEqual(sumModelBalances(model));
}

it('keeps numbers, totals, references and balances consistent after every random operation', async () => {
  const property = fc.asyncProperty(
    fc.array(randomStep, { minLength: 20, maxLength: 50 }),
    async (steps) => {
      const storage = await createTestStorage({ today: TODAY });
      const model = [];
      for (const step of steps) {
        const target = model[step.targetIndex % model.length];
        await OPERATIONS[target ? step.operation : 'create'](storage, model, step, target);
        await expectInvariants(storage, model);
      }
    },
  );

  await fc.assert(property, { seed: 5, numRuns: 30 });
});
