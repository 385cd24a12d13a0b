export interface Offer {
  /** The plan as the store words it, such as "Monthly subscription". */
  plan: string;
  /** The store's localized price. */
  price: string;
}

export interface StoreEntitlement {
  pro: boolean;
  /** Empty when nothing was ever bought. */
  productId: string;
  /** ISO 8601. */
  expiresAt: string | null;
}

/** The app store. A call rejects when the store refuses or can't be reached. */
export interface Billing {
  getOffer(): Promise<Offer>;
  /** Resolves with `pro: false` when the buyer cancels. */
  purchase(): Promise<StoreEntitlement>;
  /** Resolves with `pro: false` when there is nothing to restore. */
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}
