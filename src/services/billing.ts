import type { Schemas } from '../api';

/** Proof of a purchase, in the form that `POST /purchases` takes. */
export type Receipt = Schemas['Receipt'];

export interface Product {
  id: string;
  /** The amount in the store's currency, for comparing products. */
  price: number;
  /** The price as the store displays it, e.g. `₪14.90`. */
  formattedPrice: string;
}

export type BuyResult =
  | { status: 'purchased'; receipt: Receipt }
  /** Awaits approval or a cash payment. Google Play issues its token early; the App Store does not. */
  | { status: 'pending'; receipt?: Receipt }
  | { status: 'cancelled' }
  | { status: 'refused' };

/**
 * The app store's billing, for one account. A method rejects when the store cannot be reached.
 * An implementation never finishes or consumes a purchase: the server does, after it grants it.
 */
export interface Billing {
  /** The packs that the store sells to this user. */
  products(): Promise<Product[]>;
  /** Shows the store's payment sheet. */
  buy(productId: string): Promise<BuyResult>;
  /** The receipts of unfinished purchases. It runs at launch, so it must show no prompt. */
  restore(): Promise<Receipt[]>;
}
