import { formatDecimal } from './money';

/** Returns English text such as "1 payment" or "2,000 characters". `noun` has a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatDecimal(String(count), 'en')} ${noun}${count === 1 ? '' : 's'}`;
}
