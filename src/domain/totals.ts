import { getOrCreate } from './cache';
import { getCurrency, type CurrencyCode } from './currency';
import { countFractionDigits, type DecimalString } from './decimal';
import type { MinorUnits } from './money';

export type Discount =
  { type: 'fixed'; amount: MinorUnits } | { type: 'percent'; rate: DecimalString };

export type Deposit = { type: 'none' } | Discount;

export interface PricedLine {
  quantity: DecimalString;
  unitPrice: DecimalString;
  taxRate: DecimalString;
  discount: Discount;
}

export interface Pricing {
  currency: CurrencyCode;
  pricesIncludeTax: boolean;
}

export interface LineTotals {
  taxRate: DecimalString;
  discount: MinorUnits;
  /** Quantity × unit price − discount: gross when prices include tax, otherwise equal to `net`. */
  amount: MinorUnits;
  net: MinorUnits;
  tax: MinorUnits;
}

export interface TaxGroup {
  taxRate: DecimalString;
  net: MinorUnits;
  tax: MinorUnits;
}

export interface DocumentTotals {
  lines: LineTotals[];
  /** One group for each distinct rate, the highest rate first. */
  taxGroups: TaxGroup[];
  /** The sum of the line nets. */
  subtotal: MinorUnits;
  tax: MinorUnits;
  total: MinorUnits;
}

function getPowerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(exponent)}`);
}

/** Returns `value` as an exact fraction: `9.975` is 9975 / 1000. */
function toFraction(value: DecimalString): { numerator: bigint; denominator: bigint } {
  return {
    numerator: BigInt(value.replace('.', '')),
    denominator: getPowerOfTen(countFractionDigits(value)),
  };
}

/** Returns `numerator / denominator`, rounded half up. */
function divideAndRound(numerator: bigint, denominator: bigint): MinorUnits {
  return Number((2n * numerator + denominator) / (2n * denominator));
}

/** Returns quantity × unit price, rounded half up to a minor unit. */
function calculateUndiscountedAmount(line: PricedLine, currency: CurrencyCode): MinorUnits {
  const quantity = toFraction(line.quantity);
  const price = toFraction(line.unitPrice);
  const minorUnitsPerUnit = getPowerOfTen(getCurrency(currency).fractionDigits);
  return divideAndRound(
    quantity.numerator * price.numerator * minorUnitsPerUnit,
    quantity.denominator * price.denominator,
  );
}

/** Returns `rate` percent of `amount`, rounded half up to a minor unit. */
function calculatePercentage(amount: MinorUnits, rate: DecimalString): MinorUnits {
  const { numerator, denominator } = toFraction(rate);
  return divideAndRound(BigInt(amount) * numerator, 100n * denominator);
}

/** Returns the tax that `grossAmount` contains at `taxRate`, rounded half up to a minor unit. */
function calculateIncludedTax(grossAmount: MinorUnits, taxRate: DecimalString): MinorUnits {
  const { numerator, denominator } = toFraction(taxRate);
  return divideAndRound(BigInt(grossAmount) * numerator, 100n * denominator + numerator);
}

/** Returns the part of `baseAmount` that a discount or a deposit stands for. */
export function calculatePortion(baseAmount: MinorUnits, portion: Discount | Deposit): MinorUnits {
  switch (portion.type) {
    case 'none':
      return 0;
    case 'fixed':
      return portion.amount;
    case 'percent':
      return calculatePercentage(baseAmount, portion.rate);
  }
}

/** A fixed discount above quantity × unit price gives a negative `amount`, which is invalid. */
export function calculateLineTotals(line: PricedLine, pricing: Pricing): LineTotals {
  const undiscountedAmount = calculateUndiscountedAmount(line, pricing.currency);
  const discount = calculatePortion(undiscountedAmount, line.discount);
  const amount = undiscountedAmount - discount;

  const { taxRate } = line;
  if (pricing.pricesIncludeTax) {
    const tax = calculateIncludedTax(amount, taxRate);
    return { taxRate, discount, amount, net: amount - tax, tax };
  }
  return { taxRate, discount, amount, net: amount, tax: calculatePercentage(amount, taxRate) };
}

export function sumLineTotals(lines: LineTotals[]): DocumentTotals {
  const groupsByRate = new Map<number, TaxGroup>();
  let subtotal = 0;
  let tax = 0;
  for (const line of lines) {
    const { taxRate } = line;
    // The numeric key puts `20` and `20.0` in one group.
    const group = getOrCreate(groupsByRate, Number(taxRate), () => ({ taxRate, net: 0, tax: 0 }));
    group.net += line.net;
    group.tax += line.tax;
    subtotal += line.net;
    tax += line.tax;
  }
  const taxGroups = [...groupsByRate.values()].sort(
    (first, second) => Number(second.taxRate) - Number(first.taxRate),
  );
  return { lines, taxGroups, subtotal, tax, total: subtotal + tax };
}

/** Rounds each line's net and tax to minor units, then sums them. */
export function calculateDocumentTotals(
  document: Pricing & { lines: readonly PricedLine[] },
): DocumentTotals {
  return sumLineTotals(document.lines.map((line) => calculateLineTotals(line, document)));
}
