import type { Billing, BuyResult, Product, Receipt } from '../../src/services/billing';

/** Labels, and the behaviour of the fake store that each selects. */
export const BILLING_OUTCOMES = {
  Purchased: 'purchased',
  'Pending for 20 seconds': 'pending',
  'Cancelled by the user': 'cancelled',
  'Refused by the store': 'refused',
  'Paid, but the reply is lost': 'interrupted',
  'Invalid receipt': 'invalid',
  'Store unavailable': 'unavailable',
  'Store does not answer': 'unresponsive',
} as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[keyof typeof BILLING_OUTCOMES];

const PAYMENT_SHEET_DURATION_MS = 700;
const PENDING_DURATION_MS = 20_000;

const PRODUCTS: Product[] = [
  { id: 'forwards_10', price: 1.99, formattedPrice: '$1.99' },
  { id: 'forwards_30', price: 4.99, formattedPrice: '$4.99' },
  { id: 'forwards_100', price: 12.99, formattedPrice: '$12.99' },
];

/** A store that charges nothing. Only the dev server's fake store accepts its receipts. */
export class FakeBilling implements Billing {
  private readonly undeliveredReceipts: Receipt[] = [];

  constructor(
    private readonly accountId: string,
    private readonly getOutcome: () => BillingOutcome,
  ) {}

  async products(): Promise<Product[]> {
    this.checkAvailability();
    if (this.getOutcome() === 'unresponsive') return new Promise(() => undefined);
    return PRODUCTS;
  }

  async buy(productId: string): Promise<BuyResult> {
    this.checkAvailability();
    await new Promise((resolve) => setTimeout(resolve, PAYMENT_SHEET_DURATION_MS));
    const outcome = this.getOutcome();
    switch (outcome) {
      case 'cancelled':
      case 'refused':
        return { status: outcome };
      case 'pending':
        return {
          status: 'pending',
          receipt: this.createReceipt(productId, Date.now() + PENDING_DURATION_MS),
        };
      case 'interrupted':
        this.undeliveredReceipts.push(this.createReceipt(productId));
        throw new Error('the connection to the fake store was lost');
      case 'invalid':
        return { status: 'purchased', receipt: { store: 'google_play', receipt: 'invalid' } };
      default:
        return { status: 'purchased', receipt: this.createReceipt(productId) };
    }
  }

  async restore(): Promise<Receipt[]> {
    this.checkAvailability();
    return this.undeliveredReceipts.splice(0);
  }

  private checkAvailability(): void {
    if (this.getOutcome() === 'unavailable') throw new Error('the fake store is unavailable');
  }

  /** `server/dev/src/fake_store.rs` reads this format. `paidAtMs` is Unix time. */
  private createReceipt(productId: string, paidAtMs = 0): Receipt {
    const nonce = Math.random().toString(36).slice(2);
    const receipt = ['fake', productId, this.accountId, paidAtMs, nonce].join(':');
    return { store: 'google_play', receipt };
  }
}
