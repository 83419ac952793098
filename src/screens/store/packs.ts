import type { Product } from '../../services/billing';

/** The server has the same table, and its copy decides what a purchase grants. */
const CREDITS_BY_PRODUCT_ID: Record<string, number> = {
  forwards_10: 10,
  forwards_30: 30,
  forwards_100: 100,
};

export interface Pack extends Product {
  credits: number;
  /** How much less a forward costs than in the smallest pack, rounded down; never negative. */
  savingPercent: number;
  isBestValue: boolean;
}

/** The products that are packs, smallest first. */
export function buildPacks(products: Product[]): Pack[] {
  const packs = products
    .flatMap((product) => {
      const credits = CREDITS_BY_PRODUCT_ID[product.id];
      return credits ? [{ ...product, credits, unitPrice: product.price / credits }] : [];
    })
    .sort((first, second) => first.credits - second.credits);
  const baseUnitPrice = packs[0]?.unitPrice ?? 0;
  const lowestUnitPrice = Math.min(...packs.map((pack) => pack.unitPrice));

  return packs.map(({ unitPrice, ...pack }) => {
    const savingPercent =
      unitPrice < baseUnitPrice ? Math.floor(100 - (100 * unitPrice) / baseUnitPrice) : 0;
    return {
      ...pack,
      savingPercent,
      isBestValue: savingPercent > 0 && unitPrice === lowestUnitPrice,
    };
  });
}
