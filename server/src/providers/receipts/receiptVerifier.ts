export type VerifiedPurchase = {
  /** The store's identifier of the original purchase, which a renewal and a restore both keep. */
  transactionId: string;
} & ({ productId: 'adRemoval'; expiresAt: null } | { productId: 'forecastPlan'; expiresAt: Date });

export interface ReceiptVerifier {
  /**
   * Returns null for a receipt that the store refuses. Rejects with a 503 `receipts_unavailable`
   * error when the store cannot be asked.
   */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
