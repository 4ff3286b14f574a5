import { convertItemPrice, splitLineDescription } from './item';

it.each([
  [{ unitPrice: '100', taxRate: '20', priceIncludesTax: false }, true, '120'],
  [{ unitPrice: '120', taxRate: '20', priceIncludesTax: true }, false, '100'],
  [{ unitPrice: '100', taxRate: '18', priceIncludesTax: true }, false, '84.745763'],
  [{ unitPrice: '100', taxRate: '18', priceIncludesTax: true }, true, '100'],
])('converts %j where pricesIncludeTax is %s', (item, pricesIncludeTax, expectedPrice) => {
  expect(convertItemPrice(item, pricesIncludeTax)).toBe(expectedPrice);
});

it('takes the first line of a description as the name', () => {
  expect(splitLineDescription('Shelf\nOak\n30 mm')).toEqual({
    name: 'Shelf',
    description: 'Oak\n30 mm',
  });
});
