import { insertEstimate, insertInvoice, insertPayment } from '@test/builders';
import { createTestStorage } from '@test/services/testStorage';

import { listPayments, savePayment } from './paymentRepository';

it('stores a payment once when it is saved twice', async () => {
  const storage = await createTestStorage();
  const invoice = await insertInvoice(storage);
  const payment = await insertPayment(storage, { invoiceId: invoice.id, amount: 100 });

  await savePayment(storage, payment);

  expect(await listPayments(storage.database, invoice.id)).toEqual([payment]);
});

it('rejects a payment of 0', async () => {
  const storage = await createTestStorage();
  const invoice = await insertInvoice(storage);

  await expect(insertPayment(storage, { invoiceId: invoice.id, amount: 0 })).rejects.toThrow(
    'CHECK',
  );
});

it('rejects a payment on an estimate', async () => {
  const storage = await createTestStorage();
  const estimate = await insertEstimate(storage);

  await expect(insertPayment(storage, { invoiceId: estimate.id, amount: 100 })).rejects.toThrow(
    'has no row',
  );
});
