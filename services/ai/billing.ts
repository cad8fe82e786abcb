/** The subscription as the store describes it, in the user's currency and language. */
export interface Offer {
  /** Such as "$4.99". */
  price: string;
  /** Such as "month". */
  period: string;
  terms: string;
}

/**
 * The device's store. An implementation tells the store the signed-in user's id, and the store
 * reports to POST /billing/events. Nothing that the app calls changes the plan itself.
 */
export interface Billing {
  getOffer(): Promise<Offer>;
  /** Rejects when the purchase fails. */
  purchase(): Promise<'purchased' | 'cancelled'>;
  /** Has the store deliver the user's events again. Resolves to whether there were any. */
  restore(): Promise<boolean>;
  /** Returns the function that unsubscribes `callback`. */
  onRenewalOrExpiry(callback: () => void): () => void;
}
