import { buildPacks } from './packs';

function buildProducts(prices: Record<string, number>) {
  return Object.entries(prices).map(([id, price]) => ({ id, price, formattedPrice: `${price}` }));
}

test('orders packs by size and ignores other products', () => {
  const packs = buildPacks(buildProducts({ forwards_100: 13, stickers: 1, forwards_10: 2 }));

  expect(packs.map((pack) => pack.credits)).toEqual([10, 100]);
});

test('computes each saving against the smallest pack, rounded down', () => {
  const packs = buildPacks(buildProducts({ forwards_10: 2, forwards_30: 5, forwards_100: 12.5 }));

  expect(packs.map((pack) => [pack.savingPercent, pack.isBestValue])).toEqual([
    [0, false],
    [16, false],
    [37, true],
  ]);
});

test('claims no saving when larger packs cost as much or more per forward', () => {
  const packs = buildPacks(buildProducts({ forwards_10: 2, forwards_30: 6, forwards_100: 25 }));

  expect(packs.filter((pack) => pack.savingPercent !== 0 || pack.isBestValue)).toEqual([]);
});
