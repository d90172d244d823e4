export type ProductId = 'adRemoval' | 'forecastPlan';

export type PurchaseResult =
  { status: 'purchased'; receipt: string } | { status: 'pending' | 'cancelled' | 'failed' };

export interface Billing {
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Returns the receipts of the store account's earlier purchases. */
  restore(): Promise<string[]>;
}
